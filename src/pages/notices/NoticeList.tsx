import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '../../api/apiTypes';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { NOTICE_CATEGORIES } from './noticeAppearance';
import { NoticeRow } from './NoticeRow';

export function NoticeList({ notices }: { notices: readonly Notice[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<Notice['category'] | null>(null);
  const visibleNotices = notices.filter(
    ({ category }) => !selectedCategory || category === selectedCategory,
  );

  return (
    <>
      {notices.length > 0 && (
        <ChipGroup>
          {[null, ...NOTICE_CATEGORIES].map((category) => (
            <Chip
              key={category}
              role="radio"
              parent="screen"
              label={category ? t(`notices.categories.${category}`) : t('common.all')}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ChipGroup>
      )}
      {visibleNotices.length === 0 && (
        <EmptyState
          icon={Notification}
          title={t('notices.empty.title')}
          message={t('notices.empty.message')}
        />
      )}
      {visibleNotices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </>
  );
}
