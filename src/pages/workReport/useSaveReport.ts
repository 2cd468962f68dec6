import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import { formatInteger } from '../../domain/numberInput';
import type { WorkReport } from '../../domain/records/recordTypes';
import { finishReport } from '../../domain/workReport/finishReport';
import { getDistance, isUnusualDistance } from '../../domain/workReport/meter';
import type { RecordEditor } from '../../hooks/useRecordEditor';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppStore } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { selectWorkDate, selectWorkDay } from '../../redux/selectors/workDay';
import { incrementTemplateUseCount } from '../../redux/thunks/routeTemplates';
import type { ReportInput } from './reportFormSchema';

/** Returns a function that asks about doubtful input and saves. It resolves to whether it saved. */
export function useSaveReport(
  reportId: string,
  save: RecordEditor<'work_report'>['save'],
): (input: ReportInput) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const { clock } = useServices();
  const confirm = useConfirm();
  const store = useAppStore();

  function getStoredReport(): WorkReport | undefined {
    return selectRecord(store.getState(), 'work_report', reportId)?.data;
  }

  async function confirmDistance({ startMeter, endMeter }: ReportInput): Promise<boolean> {
    const distanceKm = getDistance(startMeter, endMeter);
    if (
      distanceKm === null ||
      !isUnusualDistance(distanceKm) ||
      distanceKm === getStoredReport()?.distanceKm
    )
      return true;
    return confirm({
      title: t('workReport.longDistance.title', { distance: formatDistance(distanceKm) }),
      message: t('workReport.longDistance.message', {
        startMeter: formatInteger(startMeter),
        endMeter: formatInteger(endMeter),
      }),
      confirmLabel: t('workReport.longDistance.confirm'),
      cancelLabel: t('workReport.longDistance.cancel'),
      tone: 'danger',
    });
  }

  async function confirmSecondReport({ vehicleId, date }: ReportInput): Promise<boolean> {
    const stored = getStoredReport();
    const isAlreadyOnDay = stored?.vehicleId === vehicleId && stored.date === date;
    if (isAlreadyOnDay || !selectWorkDay(store.getState(), vehicleId, date).report) return true;
    return confirm({
      title: t('workReport.duplicate.title'),
      message: t('workReport.duplicate.message', { date: formatDate(date) }),
      confirmLabel: t('workReport.duplicate.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  return async (input) => {
    if (!(await confirmSecondReport(input)) || !(await confirmDistance(input))) return false;
    // Read after the dialogs, so that a segment which arrived meanwhile is kept.
    const stored = getStoredReport();
    const now = clock.now();
    const isEndingNow =
      stored?.endMeter == null &&
      input.date === selectWorkDate(store.getState(), input.vehicleId, now);
    const expenses = input.expenses.filter(({ amountYen }) => amountYen > 0);
    await save(
      finishReport({ ...input, expenses, segments: stored?.segments ?? [] }, { now, isEndingNow }),
    );
    if (input.templateId && input.templateId !== stored?.templateId)
      await store.dispatch(incrementTemplateUseCount(input.templateId));
    return true;
  };
}
