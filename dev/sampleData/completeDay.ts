import { addDays, type IsoDate } from '../../src/domain/dates';
import {
  buildInspection,
  buildInstant,
  buildRollCall,
  buildWorkReport,
  TEST_DATE,
  TEST_VEHICLE_ID,
  type SampleRecord,
} from './recordBuilders';

type CompleteDay = {
  inspection: SampleRecord<'inspection'>;
  preRollCall: SampleRecord<'roll_call'>;
  report: SampleRecord<'work_report'>;
  postRollCall: SampleRecord<'roll_call'>;
};

/** The four records of a working day, with every field that the law requires. */
export function buildCompleteDay(date: IsoDate, vehicleId = TEST_VEHICLE_ID): CompleteDay {
  return {
    inspection: buildInspection({ date, vehicleId }),
    preRollCall: buildRollCall({ date, vehicleId, phase: 'pre', instructions: '特になし' }),
    report: buildWorkReport({
      date,
      vehicleId,
      startedAt: buildInstant(date, '07:30'),
      endedAt: buildInstant(date, '18:00'),
      startLocation: '大井車庫',
      endLocation: '大井車庫',
      routeText: '大井 → 芝浦 → 大井',
    }),
    postRollCall: buildRollCall({ date, vehicleId, phase: 'post' }),
  };
}

/** Four records for each of the `dayCount` days before `TEST_DATE`. */
export function buildCompleteDays(dayCount: number): SampleRecord[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(TEST_DATE, -1 - index)).flatMap(
    (date) => Object.values(buildCompleteDay(date)),
  );
}
