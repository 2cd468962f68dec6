import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FadeIn } from '../../components/FadeIn';
import { Screen } from '../../components/Screen';
import { getJapanDate, getJapanTime, type TimeOfDay } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { AccidentDeadlines } from '../accident/AccidentDeadlines';
import { ExpiryWarnings } from '../expiries/ExpiryWarnings';
import { ConflictList } from '../history/ConflictList';
import { NoticesButton } from '../notices/NoticesButton';
import { ClockBanner } from '../syncStatus/ClockBanner';
import { SyncStatusRow } from '../syncStatus/SyncStatusRow';
import { useTimerState } from '../timer/useTimerState';
import { DayContent } from './DayContent';
import { IncompleteDayRow } from './IncompleteDayRow';
import { NightShiftBanner } from './NightShiftBanner';
import { NoVehicleContent } from './NoVehicleContent';
import { Shortcuts } from './Shortcuts';
import { useCurrentWorkDay } from './useCurrentWorkDay';

function getPartOfDay(time: TimeOfDay): 'morning' | 'afternoon' | 'evening' {
  if (time < '03:00' || time >= '18:00') return 'evening';
  return time < '11:00' ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatter();
  const now = useNow();
  const today = getJapanDate(now);
  const day = useCurrentWorkDay(now);
  const timer = useTimerState(now);
  const hasCompletedFirstPull = useAppSelector(
    (state) => selectSyncStatus(state).hasCompletedFirstPull,
  );
  const runningKind = timer.running?.segment.kind;
  const greeting = t(`home.greetings.${getPartOfDay(getJapanTime(now))}`);
  const deadlines = (
    <>
      {day && <IncompleteDayRow currentDay={day} now={now} />}
      <AccidentDeadlines />
      <ExpiryWarnings />
    </>
  );

  return (
    <Screen
      // A new work date starts at the top of the screen.
      key={day?.date}
      isRoot
      title={runningKind ? t(`home.activities.${runningKind}`) : greeting}
      subtitle={joinParts(formatDate(today), timer.running?.report.data.plate)}
      actions={<NoticesButton />}
    >
      <ClockBanner />
      <ConflictList />
      {day && day.date !== today && <NightShiftBanner workDate={day.date} />}
      {day ? <DayContent day={day} timer={timer} deadlines={deadlines} /> : <NoVehicleContent />}
      {(day || hasCompletedFirstPull) && (
        <>
          {!day && deadlines}
          <SyncStatusRow isHiddenWhenSynced />
          <FadeIn index={4}>
            <Shortcuts hasVehicle={day !== undefined} />
          </FadeIn>
        </>
      )}
    </Screen>
  );
}
