import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { DatedRecordType, StoredRecord } from '../../domain/records/recordTypes';
import { isRetained } from '../../domain/retention';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { DeleteButton } from './DeleteButton';
import { getSyncBadge } from './recordAppearance';

interface RecordActionsProps {
  record: StoredRecord<DatedRecordType> | undefined;
  onDelete: () => Promise<void>;
  allowExit: () => void;
}

/** The end of a saved record's form: its history, and deletion with the retention warning. */
export function RecordActions({
  record,
  onDelete,
  allowExit,
}: RecordActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  if (!record) return null;

  const retentionDuty =
    record.type !== 'inspection' &&
    record.data.retainUntil &&
    isRetained(record.data.retainUntil, today)
      ? t(`recordForm.delete.${record.type}`, {
          date: formatDate(record.data.retainUntil, 'withYear'),
        })
      : null;
  const paragraphs: string[] = [retentionDuty ?? t('recordForm.delete.message')];
  if (record.type === 'work_report') paragraphs.push(t('recordForm.delete.tax'));

  return (
    <>
      <ListRow
        icon={Clock}
        tone="neutral"
        title={t('recordForm.history')}
        badges={[getSyncBadge(t, record)]}
        onPress={() => navigation.navigate('RecordHistory', { type: record.type, id: record.id })}
      />
      <DeleteButton
        label={t('recordForm.delete.action')}
        title={t(retentionDuty ? 'recordForm.delete.retainedTitle' : 'recordForm.delete.title')}
        message={paragraphs.join('\n\n')}
        confirmLabel={retentionDuty ? t('recordForm.delete.confirmRetained') : undefined}
        onDelete={onDelete}
        allowExit={allowExit}
      />
    </>
  );
}
