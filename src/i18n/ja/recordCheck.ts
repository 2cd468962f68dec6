import type { Catalog } from '../Catalog';
import type { recordCheck as english } from '../en/recordCheck';

export const recordCheck: Catalog<typeof english> = {
  title: '記録もれ確認',
  subtitle: '法令で必要な記録の抜けを確認',
  incomplete_one: '{{count}}日分に記録もれがあります',
  incomplete_other: '{{count}}日分に記録もれがあります',
  progress: '{{dayCount}}日分のうち{{completeCount}}日分が完了',
  hint: '項目をタップすると入力できます。実際に行った内容だけを記録してください。',
  underWay: '業務中の日は、終了後に確認します。',
  complete: {
    title: '記録もれはありません',
    message_one: '{{count}}日分の記録がそろっています。',
    message_other: '{{count}}日分の記録がすべてそろっています。',
  },
  empty: {
    title: '確認する日がありません',
    message: '業務を終えた日の記録がない月です。',
  },
  unfinished: '未完了：終了メーターが未入力です',
  emptyFields: '未記入：{{fields}}',
  fieldSeparator: '、',
  restLocation: '休憩地点',
};
