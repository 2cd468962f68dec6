import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from './createFormatter';

const FORMATTERS = { ja: createFormatter('ja'), en: createFormatter('en') };

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? FORMATTERS.ja : FORMATTERS.en;
}
