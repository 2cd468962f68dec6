import type { Catalog } from '../Catalog';
import type { passwordReset as english } from '../en/passwordReset';

export const passwordReset: Catalog<typeof english> = {
  title: 'パスワードの再設定',
  requestMessage: '登録したメールアドレスを入力してください。8桁の確認コードをお送りします。',
  send: 'コードを送信',
  sent: 'メールをご確認ください',
  sentMessage: '{{email}} が登録済みであれば、確認コードが届きます。有効期限は10分です。',
  code: '確認コード',
  codeFormat: 'メールに記載された8桁の数字を入力してください',
  newPassword: '新しいパスワード',
  resend: 'コードを再送信',
  resent: 'コードの再送信を受け付けました',
  submit: 'パスワードを変更',
  done: 'パスワードを変更しました',
};
