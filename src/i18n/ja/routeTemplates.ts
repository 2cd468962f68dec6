import type { Catalog } from '../Catalog';
import type { routeTemplates as english } from '../en/routeTemplates';

export const routeTemplates: Catalog<typeof english> = {
  title: 'よく使うルート',
  order: '使った回数の多い順',
  add: 'ルートを追加',
  edit: 'ルートを編集',
  save: 'ルートを保存',
  saveAs: 'よく使うルートに登録',
  saved: 'ルートを保存しました',
  name: 'ルート名',
  namePlaceholder: '例：大田区 宅配',
  route: '主な経過地点',
  routePlaceholder: '例：平和島 → 蒲田 → 大森',
  empty: {
    title: 'ルートはまだありません',
    message: 'よく走るルートを登録すると、業務記録にワンタップで入力できます。',
  },
  delete: {
    action: 'このルートを削除',
    title: '「{{name}}」を削除しますか？',
    message: '保存済みの業務記録のルートは変わりません。',
  },
};
