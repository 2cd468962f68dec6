import type { Catalog } from '../Catalog';
import type { records as english } from '../en/records';

export const records: Catalog<typeof english> = {
  title: '記録',
  count_one: '{{total}}件',
  count_other: '{{total}}件',
  export: '書き出し',
  view: '表示方法',
  views: { list: 'リスト', calendar: 'カレンダー' },
  typeFilter: '記録の種類',
  types: { inspection: '点検', roll_call: '点呼', work_report: '業務', accident: '事故' },
  allVehicles: 'すべての車両',
  serious: '重大',
  hasWarning: '要注意・運行不可の記録あり',
  showToday: '今日に戻る',
  add: { title: '記録を追加', onDate: 'この日の記録を追加' },
  empty: {
    title: 'まだ記録がありません',
    message: '日常点検・点呼・業務記録・事故記録が、日付ごとにここに並びます。',
  },
  noMatches: {
    title: '該当する記録がありません',
    message: '種類や車両を選び直してください。',
  },
  emptyDay: 'この日の記録はありません。',
  emptyFilteredDay: 'この日には、条件に合う記録がありません。',
};
