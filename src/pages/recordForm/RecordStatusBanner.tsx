import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { replaceFormsWithConflict } from '../../routes/replaceFormsWithConflict';
import { useRootNavigation } from '../../routes/useRootNavigation';

interface RecordStatusBannerProps {
  record: StoredRecord | undefined;
}

/** Shown at the top of a form when its record needs the driver's attention. */
export function RecordStatusBanner({ record }: RecordStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (!record) return null;
  return (
    <>
      {record.hasConflict && (
        <Banner
          tone="warning"
          title={t('history.conflict.changed')}
          message={t('history.conflict.formMessage')}
          action={{
            label: t('history.conflict.compare'),
            onPress: () => replaceFormsWithConflict(navigation, record),
          }}
        />
      )}
      {record.rejection && (
        <Banner
          tone="danger"
          title={t('recordForm.rejected.title')}
          message={t('recordForm.rejected.message')}
        />
      )}
    </>
  );
}
