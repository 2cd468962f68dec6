import type { Catalog } from '../Catalog';
import type { validation as english } from '../en/validation';

export const validation: Catalog<typeof english> = {
  required: '入力してください',
  choose: '選択してください',
  invalid: 'この値は使えません',
  integer: '0以上の整数を数字で入力してください',
  decimal: '0.15 のように数字で入力してください',
  min: '{{min}}以上で入力してください',
  max: '{{max}}以下で入力してください',
  maxLength: '{{max}}文字以内で入力してください',
  maxItems: '追加できるのは{{max}}件までです',
  characters: '保存できない文字が含まれています',
  future: '未来の日時は指定できません',
};
