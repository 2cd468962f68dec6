import { useTranslation } from 'react-i18next';

import type { RecordContent } from '../../domain/records/recordTypes';
import { isRetained } from '../../domain/retention';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';

interface DeleteConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns a function that words the confirmation of a deletion, with any retention duty. */
export function useDeleteConfirmation(): (record: RecordContent) => DeleteConfirmation {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  function describeRetentionDuty({ type, data }: RecordContent): string | null {
    if (type !== 'roll_call' && type !== 'work_report' && type !== 'accident') return null;
    if (!data.retainUntil || !isRetained(data.retainUntil, today)) return null;
    return t(`recordForm.delete.${type}`, { date: formatDate(data.retainUntil, 'withYear') });
  }

  return (record) => {
    const retentionDuty = describeRetentionDuty(record);
    const paragraphs: string[] = [retentionDuty ?? t('recordForm.delete.message')];
    if (record.type === 'work_report') paragraphs.push(t('recordForm.delete.tax'));
    return {
      title: t(retentionDuty ? 'recordForm.delete.retainedTitle' : 'recordForm.delete.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t(retentionDuty ? 'recordForm.delete.confirmRetained' : 'common.delete'),
    };
  };
}
