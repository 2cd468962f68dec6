import type { Catalog } from '../Catalog';
import type { expiries as english } from '../en/expiries';

export const expiries: Catalog<typeof english> = {
  title: '期限の管理',
  add: '期限を追加',
  edit: '期限を編集',
  save: '期限を保存',
  kind: '種類',
  dueDate: '期限日',
  dueOn: '{{date}}まで',
  kinds: {
    vehicle_inspection: '車検',
    insurance: '保険',
    license: '運転免許',
    safety_training: '安全講習',
    aptitude_test: '適性診断',
  },
  statuses: { ok: '有効', warning: '期限間近', expired: '期限切れ' },
  dueToday: '今日まで',
  daysLeft_one: 'あと{{count}}日',
  daysLeft_other: 'あと{{count}}日',
  daysOverdue_one: '{{count}}日超過',
  daysOverdue_other: '{{count}}日超過',
  warningStart: '{{dayCount}}日前からお知らせ',
  notificationHint: '{{dayCount}}日前と当日の9:00に通知します。',
  untracked: '未登録の期限',
  empty: {
    title: '期限が登録されていません',
    message: '登録すると、期限の前にお知らせします。',
  },
  renewal: {
    action: '更新済みにする',
    proposed: '次の期限は{{date}}',
    check: '一般的な期間で計算しています。新しい書類の日付を確認してから保存してください。',
  },
  delete: {
    action: 'この期限を削除',
    title: 'この期限を削除しますか？',
    message: 'ホームでの表示と通知が止まります。',
  },
};
