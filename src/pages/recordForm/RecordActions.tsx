import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import type { DatedRecordType, StoredRecord } from '../../domain/records/recordTypes';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { DeleteButton } from './DeleteButton';
import { getSyncBadge } from './recordAppearance';
import { useDeleteConfirmation } from './useDeleteConfirmation';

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
  const navigation = useRootNavigation();
  const getDeleteConfirmation = useDeleteConfirmation();
  if (!record) return null;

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
        {...getDeleteConfirmation(record)}
        onDelete={onDelete}
        allowExit={allowExit}
      />
    </>
  );
}
