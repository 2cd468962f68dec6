import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { RecordType, StoredRecord } from '../../domain/records/recordTypes';

interface RecordStatusBannerProps {
  record: StoredRecord<RecordType> | undefined;
}

/** Shown at the top of a form when its record needs the driver's attention. */
export function RecordStatusBanner({ record }: RecordStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!record?.rejection) return null;
  return (
    <Banner
      tone="danger"
      title={t('recordForm.rejected.title')}
      message={t('recordForm.rejected.message')}
    />
  );
}
