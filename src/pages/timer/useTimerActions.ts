import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmProvider';
import { toInstant } from '../../domain/dates';
import type { DriveWarning } from '../../domain/driving/driveWarnings';
import { MAX_SEGMENT_COUNT } from '../../domain/records/schemas/workReportSchema';
import { InvalidRecordError } from '../../domain/records/validateRecord';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppStore } from '../../redux/hooks';
import { selectDriveWarnings } from '../../redux/selectors/driving';
import { startSegment, stopSegment, type ReportLocator } from '../../redux/thunks/segments';
import { useRootNavigation } from '../../routes/useRootNavigation';

/** Without `reportId`, starting a segment creates a report. */
export type TimerTarget = Omit<ReportLocator, 'reportId'> & { reportId?: string };

export type TimerAction = 'startDrive' | 'startRest' | 'stop';

/** Returns a function that runs a timer action. It ignores calls while one is running. */
export function useTimerActions(target: TimerTarget): (action: TimerAction) => void {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { clock, haptics, generateId } = useServices();
  const { requestIfUndetermined } = useNotificationPermissions();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useRootNavigation();
  const store = useAppStore();
  const isBusyRef = useRef(false);

  function confirmDismissal(gravest: DriveWarning, warnings: DriveWarning[]): Promise<boolean> {
    haptics.playResult('warning');
    return confirm({
      title: t(`timer.warnings.${gravest}.title`),
      message: [
        ...warnings.map((warning) => t(`timer.warnings.${warning}.message`)),
        t('timer.dismissal.notice'),
      ].join('\n\n'),
      confirmLabel: t('timer.dismissal.confirm'),
      cancelLabel: t('timer.dismissal.cancel'),
      tone: 'danger',
    });
  }

  function describeDismissal(warnings: DriveWarning[]): string {
    const reasons = warnings.map((warning) => t(`timer.warnings.${warning}.reason`));
    return t('timer.dismissal.note', {
      time: formatDateTime(toInstant(clock.now())),
      reasons: reasons.join(t('timer.dismissal.separator')),
    });
  }

  async function startDrive(locator: ReportLocator): Promise<void> {
    const warnings = selectDriveWarnings(store.getState(), locator);
    const [gravest] = warnings;
    if (gravest && !(await confirmDismissal(gravest, warnings))) return;
    await store.dispatch(startSegment(locator, 'drive', gravest && describeDismissal(warnings)));
    await requestIfUndetermined();
  }

  /** The timer only appends valid values, so its write is invalid only if the field is full. */
  async function reportFailure(error: unknown, { reportId }: ReportLocator): Promise<void> {
    const field = error instanceof InvalidRecordError ? error.field : undefined;
    if (field !== 'note' && field !== 'segments') {
      toast.showError(error);
      return;
    }
    haptics.playResult('error');
    const shouldOpenReport = await confirm({
      title: t(`timer.reportFull.${field}.title`, { maxCount: MAX_SEGMENT_COUNT }),
      message: t(`timer.reportFull.${field}.message`),
      confirmLabel: t('timer.reportFull.open'),
      cancelLabel: t('common.close'),
    });
    if (shouldOpenReport) navigation.navigate('WorkReport', { reportId });
  }

  async function runAction(action: TimerAction): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    haptics.playSelection();
    const locator = {
      vehicleId: target.vehicleId,
      date: target.date,
      reportId: target.reportId ?? generateId(),
    };
    try {
      if (action === 'startDrive') await startDrive(locator);
      else
        await store.dispatch(
          action === 'stop' ? stopSegment(locator) : startSegment(locator, 'rest'),
        );
    } catch (error) {
      await reportFailure(error, locator);
    }
    isBusyRef.current = false;
  }

  return (action) => void runAction(action);
}
