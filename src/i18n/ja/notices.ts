import type { Catalog } from '../Catalog';
import type { notices as english } from '../en/notices';

export const notices: Catalog<typeof english> = {
  title: 'お知らせ',
  unread: '未読',
  openWithUnread: 'お知らせ、未読{{unreadCount}}件',
  loadFailed: 'お知らせを読み込めませんでした',
  categories: { legal: '法令', update: 'アプリ', news: '業界' },
  withdrawn: {
    title: 'このお知らせは掲載を終了しました',
    message: '戻って最新のお知らせをご確認ください。',
  },
  empty: {
    title: 'お知らせはありません',
    message: '法令の改正、アプリの更新、業界のニュースをここでお届けします。',
  },
};
