import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import type { RecordDataMap, StoredRecord } from '../../domain/records/recordTypes';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppStore } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { openRecord } from '../../routes/openRecord';
import { useRootNavigation } from '../../routes/useRootNavigation';

type DailyRecordType = 'inspection' | 'roll_call';

interface DailyRecordEditor<Type extends DailyRecordType> {
  record: StoredRecord<Type> | undefined;
  remove: () => Promise<void>;
  /** `targetId` is the id for the vehicle and date in `data`. */
  saveAndClose: (data: RecordDataMap[Type], targetId: string) => Promise<void | 'cancelled'>;
}

/** Edits a record that exists once per vehicle and day. It never overwrites another day's record. */
export function useDailyRecordEditor<Type extends DailyRecordType>(
  type: Type,
  id: string,
): DailyRecordEditor<Type> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useRootNavigation();
  const store = useAppStore();
  const { record, save, remove } = useRecordEditor(type, id);

  async function offerToOpen(
    existingRecord: StoredRecord<DailyRecordType>,
  ): Promise<void | 'cancelled'> {
    const isConfirmed = await confirm({
      title: t('recordForm.duplicate.title'),
      message: t('recordForm.duplicate.message', { date: formatDate(existingRecord.data.date) }),
      confirmLabel: t('recordForm.duplicate.open'),
    });
    if (!isConfirmed) return 'cancelled';
    navigation.goBack();
    openRecord(navigation, existingRecord);
  }

  async function saveAndClose(
    data: RecordDataMap[Type],
    targetId: string,
  ): Promise<void | 'cancelled'> {
    const existingRecord = selectRecord<DailyRecordType>(store.getState(), type, targetId);
    if (targetId !== id && existingRecord) return offerToOpen(existingRecord);
    await save(data, targetId);
    toast.showSuccess(t('common.saved'));
    navigation.goBack();
  }

  return { record, remove, saveAndClose };
}
