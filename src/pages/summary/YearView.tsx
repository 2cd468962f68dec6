import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PeriodPager } from '../../components/PeriodPager';
import { Section } from '../../components/Section';
import { getMonth, getYear, type IsoDate, type IsoMonth } from '../../domain/dates';
import type { PeriodSummary } from '../../domain/summary/periodSummary';
import { useFormatter } from '../../i18n/useFormatter';
import { ExpenseBreakdown } from './ExpenseBreakdown';
import { NetIncomeCard } from './NetIncomeCard';
import { TotalCards } from './TotalCards';

interface YearViewProps {
  year: number;
  today: IsoDate;
  summary: PeriodSummary;
  onShiftYear: (offset: -1 | 1) => void;
  onOpenMonth: (month: IsoMonth) => void;
}

export function YearView({
  year,
  today,
  summary,
  onShiftYear,
  onOpenMonth,
}: YearViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatYen } = useFormatter();
  const currentMonth = getMonth(today);
  const elapsedMonths = summary.parts.filter(({ key }) => key <= currentMonth);
  const bars = summary.parts.map(({ key, totals }, index) => ({
    key,
    value: totals.netIncomeYen,
    axisLabel: String(index + 1),
    isHighlighted: key === currentMonth,
  }));

  return (
    <>
      <PeriodPager
        title={t('summary.yearTitle', { year })}
        previousLabel={t('summary.previousYear')}
        nextLabel={t('summary.nextYear')}
        hasNext={year < getYear(today)}
        onShift={onShiftYear}
      />
      <NetIncomeCard
        summary={summary}
        previousPeriodName={t('summary.yearTitle', { year: year - 1 })}
        chartLabel={t('summary.monthlyChart')}
        bars={bars}
      />
      <TotalCards totals={summary.totals} />
      <ExpenseBreakdown totals={summary.totals} />
      <Section title={t('summary.byMonth')} detail={t('summary.netIncomeColumn')}>
        <ListGroup>
          {elapsedMonths.map(({ key, totals }) => (
            <ListRow
              key={key}
              title={formatMonth(key)}
              subtitle={t('summary.monthDetail', {
                sales: formatYen(totals.salesYen),
                expenses: formatYen(totals.expensesYen),
              })}
              value={formatYen(totals.netIncomeYen)}
              onPress={() => onOpenMonth(key)}
            />
          ))}
        </ListGroup>
      </Section>
      <AppText variant="caption" tone="neutral">
        {t('summary.taxNote')}
      </AppText>
    </>
  );
}
