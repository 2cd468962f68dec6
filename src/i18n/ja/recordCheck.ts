import type { Catalog } from '../Catalog';
import type { recordCheck as english } from '../en/recordCheck';

export const recordCheck: Catalog<typeof english> = {
  title: '記録もれ確認',
  subtitle: '法令で必要な記録の抜けを確認',
  incomplete_one: '{{count}}日分に記録もれがあります',
  incomplete_other: '{{count}}日分に記録もれがあります',
  progress: '記録のある{{dayCount}}日のうち{{completeCount}}日が完了',
  hint: '項目をタップすると入力できます。実際に行った内容だけを記録してください。',
  underWay: '業務中の日は、業務が終わってから確認の対象になります。',
  complete: {
    title: '記録もれはありません',
    message_one: '記録のある{{count}}日について、必要な記録と項目がそろっています。',
    message_other: '記録のある{{count}}日すべてで、必要な記録と項目がそろっています。',
  },
  empty: {
    title: '確認する日がありません',
    message: 'この月には、業務を終えた日の記録がありません。',
  },
  unfinished: '未完了：終了メーターが未入力です',
  emptyFields: '未記入：{{fields}}',
  fieldSeparator: '、',
  restLocation: '休憩地点',
};
