import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ListRow } from '../../components/ListRow';
import { findNextStep, type WorkDay } from '../../domain/workDay/workDay';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectIncompletePreviousDay } from '../../redux/selectors/recordCheck';
import { openDayStep } from '../../routes/openDayStep';
import { useRootNavigation } from '../../routes/useRootNavigation';

interface IncompleteDayRowProps {
  currentDay: WorkDay;
  now: number;
}

/** Leads to the first record that the previous working day lacks. */
export function IncompleteDayRow({ currentDay, now }: IncompleteDayRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useRootNavigation();
  const day = useAppSelector(
    (state) => selectIncompletePreviousDay(state, currentDay, now),
    shallowEqual,
  );
  const step = day && findNextStep(day);
  if (!day || !step) return null;

  return (
    <ListRow
      icon={TaskSquare}
      tone="warning"
      title={t('home.incompleteDay.title', { date: formatDate(day.date, 'short') })}
      subtitle={t('home.incompleteDay.message')}
      onPress={() => openDayStep(navigation, day, step)}
    />
  );
}
