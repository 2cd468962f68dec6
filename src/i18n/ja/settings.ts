import type { Catalog } from '../Catalog';
import type { settings as english } from '../en/settings';

export const settings: Catalog<typeof english> = {
  sections: { work: '業務', app: 'アプリ', account: 'アカウント' },
  reminders: 'リマインダー',
  expiries: '期限の管理',
  routeTemplates: 'よく使うルート',
  display: '表示と言語',
  feedback: '不具合の報告・ご要望',
  version: 'Keiroku {{version}}',
  disclaimer:
    'Keiroku は記録の作成を支援するアプリです。法令への適合を保証するものではありません。',
  appearance: { title: '外観', system: '自動', light: 'ライト', dark: 'ダーク' },
  language: { title: '言語', system: '端末に合わせる', ja: '日本語', en: 'English' },
};
