import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSwitcher } from '../../components/MonthSwitcher';
import {
  getFirstDateOfMonth,
  getMonth,
  shiftMonth,
  type IsoDate,
  type IsoMonth,
} from '../../domain/dates';
import type { PeriodSummary } from '../../domain/summary/periodSummary';
import { useFormatter } from '../../i18n/useFormatter';
import { DailyRows } from './DailyRows';
import { ExpenseBreakdown } from './ExpenseBreakdown';
import { NetIncomeCard } from './NetIncomeCard';
import { TotalCards } from './TotalCards';

interface MonthViewProps {
  month: IsoMonth;
  today: IsoDate;
  summary: PeriodSummary;
  onMonthChange: (month: IsoMonth) => void;
}

export function MonthView({ month, today, summary, onMonthChange }: MonthViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const bars = summary.parts.map(({ key, totals }, index) => ({
    key,
    value: totals.netIncomeYen,
    axisLabel: index % 7 === 0 ? String(index + 1) : undefined,
    isHighlighted: key === today,
  }));

  return (
    <>
      <MonthSwitcher month={month} maxMonth={getMonth(today)} onChange={onMonthChange} />
      <NetIncomeCard
        summary={summary}
        previousPeriodName={formatDate(getFirstDateOfMonth(shiftMonth(month, -1)), 'month')}
        chartLabel={t('summary.dailyChart')}
        bars={bars}
      />
      <TotalCards totals={summary.totals} />
      <ExpenseBreakdown totals={summary.totals} />
      <DailyRows month={month} today={today} />
    </>
  );
}
