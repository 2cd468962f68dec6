import type { Catalog } from '../Catalog';
import type { history as english } from '../en/history';

export const history: Catalog<typeof english> = {
  title: '変更履歴',
  loadFailed: '履歴を読み込めませんでした',
  empty: { title: '履歴はまだありません', message: 'この記録は、まだサーバーに届いていません。' },
  events: {
    created: '作成',
    edited: '編集',
    resaved: '変更なしで保存',
    deleted: '削除',
    restored: '再作成',
  },
  current: '現在の内容',
  change: '{{label}}：{{before}}から{{after}}に変更',
  blank: '（未記入）',
  showContent: '記録した内容を表示',
  hideContent: '記録した内容を閉じる',
  photos: '添付した写真',
  photo: '写真{{number}}',
  fields: {
    deletedAt: '削除日時',
    routeName: 'ルート名',
    routeText: 'ルート',
    useCount: '使用回数',
  },
  conflict: {
    title: '内容を比べる',
    badge: '内容の確認待ち',
    changed: '2台の端末で別々に変更されました',
    deleted: '削除した記録が、別の端末で変更されています',
    formMessage: '表示中の内容は、あとから保存されたほうです。比べて正しいほうを残してください。',
    compare: '内容を比べる',
    more_one: 'ほかに{{count}}件、確認が必要な記録があります。',
    more_other: 'ほかに{{count}}件、確認が必要な記録があります。',
    explanation: '正しいほうを残してください。もう一方も変更履歴には残ります。',
    loadFailed: '内容を読み込めませんでした',
    otherVersions: '比べる内容',
    version: '内容{{letter}}',
    inUse: '現在の記録',
    hidden: '未反映',
    differences: '異なる項目',
    shared: '同じ項目',
    showShared_one: '同じ項目を表示（{{count}}件）',
    showShared_other: '同じ項目を表示（{{count}}件）',
    comparison: '{{label}}：{{firstName}}は{{first}}、{{secondName}}は{{second}}',
    keep: '{{letter}}を残す',
    kept: '選んだ内容を残しました',
    identical: {
      title: '内容はどちらも同じです',
      message: '2台の端末で同じ内容が保存されたため、選ぶ必要はありません。',
      action: '確認済みにする',
    },
    confirm: {
      title: '内容{{letter}}を残しますか？',
      message: 'すべての端末で、この内容が記録になります。',
      inspection:
        'もう一方の点検結果は「運行不可」です。入力の誤りか、整備が済んでいる場合にだけ、こちらを残してください。',
      roll_call:
        'もう一方の点呼は、酒気帯び・体調・疲労のいずれかで「要注意」です。入力の誤りである場合にだけ、こちらを残してください。',
      action: 'この内容を残す',
    },
    settled: {
      title: '確認済みです',
      message: 'この記録は、残す内容がすでに選ばれています。',
    },
  },
};
