import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatedRecordType, StoredRecord } from '../../domain/records/recordTypes';
import { DeleteButton } from './DeleteButton';
import { HistoryRow } from './HistoryRow';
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
  const getDeleteConfirmation = useDeleteConfirmation();
  if (!record) return null;

  return (
    <>
      <HistoryRow record={record} />
      <DeleteButton
        label={t('recordForm.delete.action')}
        {...getDeleteConfirmation(record)}
        onDelete={onDelete}
        allowExit={allowExit}
      />
    </>
  );
}
