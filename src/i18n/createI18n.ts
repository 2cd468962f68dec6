import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ja } from './ja';

export type Language = 'ja' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React renders text as text, and the PDF builder escapes its own input.
    interpolation: { escapeValue: false },
  });
  return instance;
}
