import type { Catalog } from '../Catalog';
import type { inspection as english } from '../en/inspection';

export const inspection: Catalog<typeof english> = {
  title: '日常点検',
  save: '点検を保存',
  allOk: 'すべて良好',
  itemNote: '{{item}}のメモ',
  addNote: '{{item}}にメモを追加',
  notePlaceholder: '状態や処置の内容',
  unanswered: '法定項目です。結果を選んでください',
  groups: { legal: '法定項目', recommended: '推奨項目' },
  locations: { engine_bay: 'エンジンルーム', exterior: '車のまわり', driver_seat: '運転席' },
  results: { ok: '良', ng: '否', na: '対象外' },
  verdicts: { permitted: '運行可', caution: '注意して運行可', not_permitted: '運行不可' },
  verdictMessages: {
    permitted: '不良の項目はありません',
    caution_one: '推奨項目に不良が{{count}}件あります',
    caution_other: '推奨項目に不良が{{count}}件あります',
    not_permitted_one: '法定項目{{count}}件の整備が運行前に必要です',
    not_permitted_other: '法定項目{{count}}件の整備が運行前に必要です',
  },
  remaining_one: '法定項目があと{{count}}件あります',
  remaining_other: '法定項目があと{{count}}件あります',
  previousDefects: '前回（{{date}}）の不良箇所を先に確認',
  notApplicable: {
    title: '法定項目を対象外で保存しますか？',
    message: '次の項目は、通常は毎日の点検が必要です。\n{{items}}',
    confirm: '対象外で保存',
  },
};
