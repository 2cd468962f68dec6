import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { useFormatter } from '../../i18n/useFormatter';
import { openRecord } from '../../routes/openRecord';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { getSyncBadge } from '../recordForm/recordAppearance';
import { describeRecord, getRecordIcon, getRecordTitle } from './describeRecord';
import { useRecordContext } from './useRecordContext';

interface RecordRowProps {
  record: StoredRecord;
  /** For a row under a heading that names the date. */
  isDateHidden?: boolean;
}

/** A record of any type, which opens its form. */
export function RecordRow({ record, isDateHidden = false }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const { date, vehicleName } = useRecordContext(record);
  const { caption, tone, badge } = describeRecord(t, formatter, record);
  return (
    <ListRow
      icon={getRecordIcon(record)}
      tone={tone}
      title={getRecordTitle(t, record)}
      subtitle={formatter.joinParts(!isDateHidden && date, caption, vehicleName)}
      badges={[
        badge,
        record.hasConflict ? { label: t('history.conflict.badge'), tone: 'warning' } : undefined,
        getSyncBadge(t, record),
      ]}
      onPress={() => openRecord(navigation, record)}
    />
  );
}
