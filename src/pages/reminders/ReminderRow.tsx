import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { REMINDER_STEPS } from '../../domain/notifications/reminderSteps';
import type { StoredRecord } from '../../domain/records/recordTypes';
import { useToast } from '../../hooks/useToast';
import { formatTimeOfDay } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/useFormatter';
import { formatWeekdays } from '../../i18n/weekdays';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSchedulingResult } from '../../redux/selectors/notifications';
import { saveRecord } from '../../redux/thunks/records';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';
import { DAY_STEP_ICONS, getSyncBadge } from '../recordForm/recordAppearance';

export function ReminderRow({ rule }: { rule: StoredRecord<'reminder_rule'> }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactLayout();
  const isUnscheduled = useAppSelector(selectSchedulingResult).unscheduledRuleIds.includes(rule.id);
  const { type, id, data } = rule;
  const name = t(`reminders.recordTypes.${data.recordType}`);
  const time = formatTimeOfDay(data.time);

  function setEnabled(enabled: boolean): void {
    dispatch(saveRecord({ type, id, data: { enabled } })).catch(toast.showError);
  }

  return (
    <ListRow
      icon={isCompact ? undefined : DAY_STEP_ICONS[REMINDER_STEPS[data.recordType]]}
      tone={data.enabled ? 'accent' : 'neutral'}
      title={name}
      subtitle={formatter.joinParts(time, formatWeekdays(t, formatter, data.weekdays))}
      badges={[
        isUnscheduled ? { label: t('reminders.unscheduled'), tone: 'warning' } : undefined,
        getSyncBadge(t, rule),
      ]}
      accessory={
        <Toggle
          isLabelHidden
          label={t('reminders.toggle', { name, time })}
          value={data.enabled}
          onChange={setEnabled}
        />
      }
      onPress={() => navigation.navigate('ReminderForm', { ruleId: id })}
    />
  );
}
