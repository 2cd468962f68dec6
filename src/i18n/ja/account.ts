import type { Catalog } from '../Catalog';
import type { account as english } from '../en/account';

export const account: Catalog<typeof english> = {
  profile: '運転者・事業者',
  displayName: '運転者の氏名',
  displayNameHint: '法令により、すべての記録に記載されます',
  businessName: '事業者名・屋号',
  businessNameHint: '書き出した帳票に印字されます',
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message: '記録はサーバーに保存済みです。ログインすると元に戻ります。',
    pendingTitle_one: '未同期の記録が{{count}}件あります',
    pendingTitle_other: '未同期の記録が{{count}}件あります',
    pendingMessage:
      '未同期の記録は、この端末にしかありません。端末に残り、この端末で再びログインすると送信されます。',
    confirmPending: 'このままログアウト',
    syncing: '同期しています…',
  },
  deletion: {
    action: 'アカウントを削除',
    title: 'アカウントの削除',
    warningTitle: 'すべての記録が失われます',
    warningMessage:
      '記録・変更履歴・写真を、サーバーとすべての端末から消去します。元には戻せません。',
    retentionTitle: '記録の保存義務は残ります',
    retention:
      '点呼と業務の記録は1年間、事故の記録は3年間の保存が法令で義務づけられています。売上と経費は税法上7年間の保存が必要です。削除の前に書き出してください。',
    export: '先にすべての記録を書き出す',
    passwordHint: '本人確認のため、パスワードを入力してください',
    confirmTitle: 'アカウントを完全に削除しますか？',
    confirmMessage: '保存期間中の記録も失われます。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました',
  },
};
