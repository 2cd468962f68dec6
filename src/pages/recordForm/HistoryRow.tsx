import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { getSyncBadge } from './recordAppearance';

/** Opens a saved record's change history. */
export function HistoryRow({ record }: { record: StoredRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={Clock}
      tone="neutral"
      title={t('recordForm.history')}
      badges={[getSyncBadge(t, record)]}
      onPress={() => navigation.navigate('RecordHistory', { type: record.type, id: record.id })}
    />
  );
}
