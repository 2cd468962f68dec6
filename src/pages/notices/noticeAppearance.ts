import type { Icon } from 'iconsax-react-nativejs';
import Courthouse from 'iconsax-react-nativejs/dist/esm/Courthouse';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import TruckFast from 'iconsax-react-nativejs/dist/esm/TruckFast';

import type { Notice } from '../../api/apiTypes';
import type { Language } from '../../i18n/createI18n';
import type { Tone } from '../../theme/colors';

export const NOTICE_CATEGORIES = ['legal', 'update', 'news'] as const;

export const CATEGORY_APPEARANCE: Record<Notice['category'], { icon: Icon; tone: Tone }> = {
  legal: { icon: Courthouse, tone: 'accent' },
  update: { icon: Mobile, tone: 'info' },
  news: { icon: TruckFast, tone: 'success' },
};

/** The English text is optional, so the Japanese text stands in for it. */
export function getNoticeText(notice: Notice, language: Language): { title: string; body: string } {
  if (language === 'ja') return notice;
  return { title: notice.titleEn ?? notice.title, body: notice.bodyEn ?? notice.body };
}
