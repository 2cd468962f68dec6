import type { Catalog } from '../Catalog';
import type { feedback as english } from '../en/feedback';

export const feedback: Catalog<typeof english> = {
  title: '不具合の報告・ご要望',
  type: '種類',
  types: { bug: '不具合', request: 'ご要望' },
  text: '内容',
  placeholders: {
    bug: 'どの操作で、何が起きましたか？',
    request: 'どんな機能があると助かりますか？',
  },
  screenshot: 'スクリーンショット',
  appVersion: 'アプリのバージョン（{{version}}）も一緒に送信されます',
  send: '送信',
  sent: '送信しました。ありがとうございます',
};
