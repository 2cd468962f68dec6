import type { Catalog } from '../Catalog';
import type { workReport as english } from '../en/workReport';

export const workReport: Catalog<typeof english> = {
  save: '業務記録を保存',
  endsTimer: '保存するとタイマーも止まります',
  emptyRequiredFields: '法令で必要な項目が未記入',
  draftRestored: '入力途中の内容を復元しました',
  sections: {
    earnings: '配達と売上',
    route: 'ルート（主な経過地点）',
    expenses: '経費',
    driving: '運転と休憩',
    details: '業務の開始と終了',
  },
  meter: {
    start: '開始メーター',
    end: '終了メーター',
    distance: '走行距離',
    enterStart: '出発時のメーターを入力してください',
    carriedOver: '{{date}}から引き継ぎ',
    initial: '車両登録時のメーターから',
    gap: '記録のない走行が{{distance}}あります',
    overlap: '{{distance}}が重複しています',
    previousEnd: '{{date}}の終了メーターは{{meter}} kmです。',
    nextStart: '{{date}}の開始メーターは{{meter}} kmです。',
    usePreviousEnd: '{{meter}} kmから開始する',
  },
  deliveries: '配達件数',
  sales: '売上',
  units: { deliveries: '件', yen: '円' },
  expenses: {
    category: '経費の種類',
    total: '合計 {{amount}}',
    add: '{{category}}を追加',
    remove: '{{category}}を削除',
  },
  route: { name: 'ルート', showMore: 'ほか{{hiddenCount}}件' },
  startedAt: '開始日時',
  endedAt: '終了日時',
  endedAtHint: '当日に終了メーターを保存すると自動で入ります。',
  startLocation: '開始地点',
  endLocation: '終了地点',
  longDistance: {
    title: '走行距離は{{distance}}で合っていますか？',
    message:
      'メーターが{{startMeter}}から{{endMeter}}になっています。桁の間違いがないか確認してください。',
    confirm: 'このまま保存',
    cancel: 'メーターを直す',
  },
  duplicate: {
    title: 'その日の業務記録はすでにあります',
    message: 'この車両には{{date}}の業務記録があります。追加すると、両方が集計されます。',
    confirm: '別の記録として追加',
  },
  missing: {
    title: 'この業務記録は見つかりません',
    message: 'ほかの端末などで削除された可能性があります。',
  },
  errors: {
    outsideWorkDate: '業務日かその翌日の時刻を指定してください',
    segmentsOutsideWorkDate: 'この記録の運転・休憩は別の日のものです',
  },
};
