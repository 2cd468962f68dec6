import type { Catalog } from '../Catalog';
import type { errors as english } from '../en/errors';

export const errors: Catalog<typeof english> = {
  network: 'サーバーに接続できません。電波の届く場所でもう一度お試しください。',
  timeout: 'サーバーから応答がありません。もう一度お試しください。',
  storage: 'この端末に保存できませんでした。空き容量を確保して、もう一度お試しください。',
  invalid_request: 'サーバーが内容を読み取れませんでした。アプリを更新してお試しください。',
  validation_failed: '受け付けられない値があります。入力内容を確認してください。',
  invalid_credentials: 'メールアドレスまたはパスワードが違います。',
  email_taken: 'このメールアドレスは登録済みです。ログインしてください。',
  wrong_password: 'パスワードが違います。',
  invalid_reset_code: 'コードが違うか、有効期限が切れています。確認するか、再送信してください。',
  unauthorized: 'ログインの有効期限が切れました。もう一度ログインしてください。',
  account_deleted: 'このアカウントは削除されています。',
  not_found: 'サーバーに見つかりませんでした。',
  payload_too_large: 'サイズが大きすぎるため送信できません。',
  unsupported_media_type: '送信できる画像は JPEG と PNG のみです。',
  quota_exceeded: '写真の保存容量が上限に達しました。',
  rate_limited: '試行回数が多すぎます。数分待ってからお試しください。',
  service_unavailable: '現在サーバーを利用できません。しばらくしてからお試しください。',
  unknown: '問題が発生しました。もう一度お試しください。',
  request_timeout: '通信に時間がかかりすぎました。電波の良い場所でもう一度お試しください。',
  internal: 'サーバーで問題が発生しました。しばらくしてからお試しください。',
  record_exists: 'この車両・日付の記録はすでにあります。',
};
