import type { Catalog } from '../Catalog';
import type { vehicles as english } from '../en/vehicles';

export const vehicles: Catalog<typeof english> = {
  title: '車両',
  add: '車両を追加',
  edit: '車両の編集',
  save: '車両を保存',
  plate: 'ナンバー',
  platePlaceholder: '例：品川 480 り 12-34',
  name: '車両の呼び名',
  namePlaceholder: '例：エブリイ',
  initialOdometer: '現在のメーター',
  initialOdometerHint: '最初の業務記録の開始メーターになります',
  default: 'メイン',
  makeDefault: 'メインの車両にする',
  defaultHint: 'ホームと新しい記録で最初に選ばれます',
  empty: { title: '車両がありません', message: '業務で使う車両を追加すると、記録を始められます。' },
  setup: {
    title: '車両の登録',
    subtitle: '一度の入力で、すべての記録に反映されます',
    driver: '運転者',
    vehicle: '車両',
    submit: '記録をはじめる',
  },
  delete: {
    action: 'この車両を削除',
    title: '「{{name}}」を削除しますか？',
    message:
      'これまでの記録は残り、閲覧も書き出しもできます。この車両の期限のお知らせは止まります。',
  },
};
