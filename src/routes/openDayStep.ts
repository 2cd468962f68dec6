import type { DayStep, WorkDay } from '../domain/workDay/workDay';
import type { RootNavigation } from './RootStackParamList';

/** Opens the form of one of the day's four records, on the saved record if there is one. */
export function openDayStep(
  navigation: Pick<RootNavigation, 'navigate'>,
  day: WorkDay,
  step: DayStep,
): void {
  const { vehicleId, date, report } = day;
  switch (step) {
    case 'inspection':
      return navigation.navigate('Inspection', { vehicleId, date });
    case 'preRollCall':
      return navigation.navigate('RollCall', { vehicleId, date, phase: 'pre' });
    case 'report':
      return navigation.navigate(
        'WorkReport',
        report ? { reportId: report.id } : { vehicleId, date },
      );
    case 'postRollCall':
      return navigation.navigate('RollCall', { vehicleId, date, phase: 'post' });
  }
}
