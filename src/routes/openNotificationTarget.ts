import { StackActions } from '@react-navigation/native';

import { getJapanDate } from '../domain/dates';
import { REMINDER_STEPS } from '../domain/notifications/reminderSteps';
import type { ReminderRule } from '../domain/records/recordTypes';
import { REMINDER_RECORD_TYPES } from '../domain/records/schemas/reminderRuleSchema';
import { selectRecord } from '../redux/selectors/records';
import { selectCurrentVehicle } from '../redux/selectors/vehicles';
import { selectWorkDate, selectWorkDay } from '../redux/selectors/workDay';
import type { RootState } from '../redux/store';
import { openDayStep } from './openDayStep';
import type { RootNavigation } from './RootStackParamList';

function isReminderRecordType(value: unknown): value is ReminderRule['recordType'] {
  return REMINDER_RECORD_TYPES.some((recordType) => recordType === value);
}

/** `navigate` would hand the new parameters to an open form, which holds another record's input. */
function createPushingNavigation(navigation: RootNavigation): RootNavigation {
  function pushUnlessOpen(name: string, params?: object): void {
    const currentRoute = navigation.getState()?.routes.at(-1);
    const isOpen =
      currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
    if (!isOpen) navigation.dispatch(StackActions.push(name, params));
  }
  return { ...navigation, navigate: pushUnlessOpen as RootNavigation['navigate'] };
}

/** Opens the screen for a tapped notification. `data` comes from `buildNotificationRequest`. */
export function openNotificationTarget(
  rootNavigation: RootNavigation,
  data: Record<string, unknown>,
  state: RootState,
  now: number,
): void {
  const navigation = createPushingNavigation(rootNavigation);
  const vehicleId = selectCurrentVehicle(state)?.id;

  if (data.kind === 'expiry') {
    const record = selectRecord(state, 'expiry_item', String(data.expiryId));
    if (record) navigation.navigate('ExpiryForm', { expiryId: record.id });
    else navigation.navigate('Expiries');
  } else if (isReminderRecordType(data.recordType) && vehicleId) {
    const step = REMINDER_STEPS[data.recordType];
    // These two begin a working day, so yesterday's open shift must not stand in for them.
    const isStartOfDay = step === 'inspection' || step === 'preRollCall';
    const date = isStartOfDay ? getJapanDate(now) : selectWorkDate(state, vehicleId, now);
    openDayStep(navigation, selectWorkDay(state, vehicleId, date), step);
  } else {
    // Home has the driving timer, and offers the vehicle setup that a reminder's form needs.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }
}
