import type { Catalog } from '../Catalog';
import type { auth as english } from '../en/auth';

export const auth: Catalog<typeof english> = {
  tagline: '点検・点呼・日報を、毎日1分で。',
  email: 'メールアドレス',
  password: 'パスワード',
  passwordHint: '8文字以上',
  signIn: 'ログイン',
  forgotPassword: 'パスワードを忘れた方',
  createAccount: 'アカウントを作成',
  signUp: {
    title: 'アカウント作成',
    subtitle: '機種変更しても記録を引き継げます',
    submit: '登録してはじめる',
  },
  signedOut: '未同期の記録はこの端末に残っており、ログインすると送信されます。',
};
