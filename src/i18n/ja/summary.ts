import type { Catalog } from '../Catalog';
import type { summary as english } from '../en/summary';

export const summary: Catalog<typeof english> = {
  period: '期間',
  month: '月別',
  year: '年別',
  yearTitle: '{{year}}年',
  previousYear: '前の年',
  nextYear: '次の年',
  workingDays_one: '稼働 {{count}}日',
  workingDays_other: '稼働 {{count}}日',
  deliveryCount_one: '{{count}}件',
  deliveryCount_other: '{{count}}件',
  netIncome: '手取り（概算）',
  sales: '売上',
  expenses: '経費',
  distance: '走行距離',
  deliveries: '配達件数',
  byCategory: '経費の内訳',
  byDay: '日ごとの実績',
  byMonth: '月ごとの実績',
  netIncomeColumn: '手取り',
  change: '{{period}}比 {{percent}}',
  partialChange: '{{period}}の同時期比 {{percent}}',
  monthDetail: '売上 {{sales}}\n経費 {{expenses}}',
  dailyChart: '日ごとの手取りのグラフ。数値は下の一覧にあります。',
  monthlyChart: '月ごとの手取りのグラフ。数値は下の一覧にあります。',
  empty: {
    title: 'この月の業務記録はありません',
    message: '業務記録をつけると、売上・経費・走行距離がここに集計されます。',
    action: '業務記録を追加',
  },
  taxNote:
    '業務記録だけの集計です。保険料・修理費・減価償却費などは、記録していなければ含まれません。',
};
