import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FadeIn } from '../../components/FadeIn';
import type { TimerState } from '../../domain/driving/timerState';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { isReportFinished, type WorkDay } from '../../domain/workDay/workDay';
import { useAppSelector } from '../../redux/hooks';
import { selectDriveWarnings } from '../../redux/selectors/driving';
import { openRecord } from '../../routes/openRecord';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { useRecordSubtitle } from '../recordForm/useRecordSubtitle';
import { AbandonedSegmentBanner } from '../timer/AbandonedSegmentBanner';
import { DoubleTapGuard } from '../timer/DoubleTapGuard';
import { IdleTimerCard } from '../timer/IdleTimerCard';
import { RunningTimerCard } from '../timer/RunningTimerCard';
import { HeroCard } from './HeroCard';
import { getHeroPrompt } from './heroPrompt';
import { StatusCards } from './StatusCards';

/** Opens the running report when the status cards show another date or vehicle. */
function RunningReportButton({ report }: { report: StoredRecord<'work_report'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const label = t('home.openRunningReport', { report: useRecordSubtitle(report.data) });
  return (
    <Button
      label={label}
      variant="text"
      size="small"
      onPress={() => openRecord(navigation, report)}
    />
  );
}

interface DayContentProps {
  day: WorkDay;
  timer: TimerState;
  /** Shown below the status cards, before the idle timer. */
  deadlines: ReactNode;
}

/** The day's next action or the running timer, followed by the day's four records. */
export function DayContent({
  day,
  timer: { running, abandoned },
  deadlines,
}: DayContentProps): ReactElement {
  const canStartTimer = !running && !abandoned;
  const hasWarnings = useAppSelector((state) => selectDriveWarnings(state, day).length > 0);
  const prompt = getHeroPrompt(day, canStartTimer && !hasWarnings);
  // Driving after the report is finished is a second run, with its own meter readings.
  const reportId = isReportFinished(day.report) ? undefined : day.report?.id;
  const timerTarget = { vehicleId: day.vehicleId, date: day.date, reportId };

  return (
    <DoubleTapGuard runningKind={running?.segment.kind}>
      {abandoned && <AbandonedSegmentBanner abandoned={abandoned} />}
      <FadeIn>
        {running ? (
          <RunningTimerCard running={running}>
            {running.report.id !== day.report?.id && (
              <RunningReportButton report={running.report} />
            )}
          </RunningTimerCard>
        ) : (
          <HeroCard day={day} prompt={prompt} timerTarget={timerTarget} />
        )}
      </FadeIn>
      <StatusCards day={day} />
      {deadlines}
      {canStartTimer && prompt !== 'drive' && (
        <FadeIn index={3}>
          <IdleTimerCard target={timerTarget} />
        </FadeIn>
      )}
    </DoubleTapGuard>
  );
}
