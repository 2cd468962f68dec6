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
  email: 'name@example.com の形式で入力してください',
  passwordLength: '{{min}}〜{{max}}文字で入力してください',
  legalItems: '法定項目をすべて点検してください',
  alcoholReading: '検知器の測定値を入力してください',
  startMeterRequired: '開始メーターも入力してください',
  endMeterBelowStart: '終了メーターは開始メーター（{{min}} km）以上で入力してください',
  endBeforeStart: '終了は開始より後の時刻にしてください',
  segmentsOverlap: '運転・休憩の時間が重なっています',
  requiredWhenSerious: '重大事故では入力が必要です',
  weekdays: '曜日を1つ以上選択してください',
};
