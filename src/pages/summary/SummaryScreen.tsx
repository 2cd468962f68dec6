import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getMonth, getYear, shiftMonth, type IsoMonth } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { selectMonthSummary, selectYearSummary } from '../../redux/selectors/summary';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { FirstPullState } from '../syncStatus/FirstPullState';
import { MonthView } from './MonthView';
import { YearView } from './YearView';

const PERIODS = ['month', 'year'] as const;

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const today = useToday();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  // Null follows the calendar, so that the screen moves on when the app resumes in a new month.
  const [chosenMonth, setChosenMonth] = useState<IsoMonth | null>(null);
  const currentMonth = getMonth(today);
  const month = chosenMonth !== null && chosenMonth < currentMonth ? chosenMonth : currentMonth;
  const year = getYear(month);
  const summary = useAppSelector((state) =>
    period === 'month'
      ? selectMonthSummary(state, month, today)
      : selectYearSummary(state, year, today),
  );

  const hasCompletedFirstPull = useAppSelector(
    (state) => selectSyncStatus(state).hasCompletedFirstPull,
  );

  function openMonth(selectedMonth: IsoMonth): void {
    setChosenMonth(selectedMonth);
    setPeriod('month');
  }

  if (!hasCompletedFirstPull) {
    return (
      <Screen isRoot title={t('common.tabs.summary')}>
        <FirstPullState skeletonHeights={[52, 220, 72]} />
      </Screen>
    );
  }

  return (
    <Screen
      isRoot
      title={t('common.tabs.summary')}
      subtitle={t('summary.workingDays', { count: summary.totals.workingDayCount })}
      actions={
        <IconButton
          label={t('home.shortcuts.export')}
          icon={ExportCurve}
          onPress={() => navigate('Export', period === 'month' ? { month } : {})}
        />
      }
    >
      <SegmentedControl
        label={t('summary.period')}
        parent="screen"
        options={PERIODS.map((value) => ({ value, label: t(`summary.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'month' ? (
        <MonthView month={month} today={today} summary={summary} onMonthChange={setChosenMonth} />
      ) : (
        <YearView
          year={year}
          today={today}
          summary={summary}
          onShiftYear={(offset) => setChosenMonth(shiftMonth(month, offset * 12))}
          onOpenMonth={openMonth}
        />
      )}
    </Screen>
  );
}
