import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { Screen } from '../../components/Screen';
import { getJapanDate, getMonth } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordCheck, type CheckedDay } from '../../redux/selectors/recordCheck';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { FirstPullState } from '../syncStatus/FirstPullState';
import { CheckSummary } from './CheckSummary';
import { DayOmissions } from './DayOmissions';

function CheckResult({ checkedDays }: { checkedDays: readonly CheckedDay[] }): ReactElement {
  const { t } = useTranslation();
  const dates = Array.from(new Set(checkedDays.map(({ day }) => day.date))).sort();
  const incompleteDays = checkedDays.filter(({ omissions }) => omissions.length > 0);

  if (dates.length === 0) {
    return (
      <EmptyState
        icon={Calendar}
        tone="neutral"
        title={t('recordCheck.empty.title')}
        message={t('recordCheck.empty.message')}
      />
    );
  }
  if (incompleteDays.length === 0) {
    return (
      <EmptyState
        icon={TickCircle}
        tone="success"
        title={t('recordCheck.complete.title')}
        message={t('recordCheck.complete.message', { count: dates.length })}
      />
    );
  }
  return (
    <>
      <CheckSummary
        dates={dates}
        incompleteDates={new Set(incompleteDays.map(({ day }) => day.date))}
      />
      {incompleteDays.map(({ day, omissions }) => (
        <DayOmissions key={`${day.vehicleId}/${day.date}`} day={day} omissions={omissions} />
      ))}
    </>
  );
}

export function RecordCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const currentMonth = getMonth(getJapanDate(now));
  const [month, setMonth] = useState(currentMonth);
  const { checkedDays, hasDayUnderWay } = useAppSelector((state) =>
    selectRecordCheck(state, month, now),
  );
  // A partial first pull would report records as missing that have only not arrived yet.
  const { hasCompletedFirstPull } = useAppSelector(selectSyncStatus);

  return (
    <Screen title={t('recordCheck.title')} subtitle={t('recordCheck.subtitle')}>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setMonth} />
      {hasCompletedFirstPull ? (
        <CheckResult checkedDays={checkedDays} />
      ) : (
        <FirstPullState skeletonHeights={[132, 116, 116]} />
      )}
      {hasDayUnderWay && (
        <AppText variant="caption" tone="neutral" align="center">
          {t('recordCheck.underWay')}
        </AppText>
      )}
    </Screen>
  );
}
