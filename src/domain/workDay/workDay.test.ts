import {
  buildInspection,
  buildRollCall,
  buildWorkReport,
  TEST_DATE,
  TEST_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { HOUR_MS, parseInstant } from '../dates';
import { findNextStep, isShiftOpen } from './workDay';

const preRollCall = buildRollCall({ at: '2027-03-15T22:00:00+09:00' });
const shiftStart = parseInstant(preRollCall.data.at);
const emptyDay = { vehicleId: TEST_VEHICLE_ID, date: TEST_DATE };
const completeDay = {
  ...emptyDay,
  inspection: buildInspection(),
  preRollCall,
  report: buildWorkReport(),
  postRollCall: buildRollCall({ phase: 'post' }),
};

describe('isShiftOpen', () => {
  it('is false without a pre roll call', () => {
    expect(isShiftOpen(emptyDay, shiftStart)).toBe(false);
  });

  it('is true while the post roll call is missing', () => {
    expect(isShiftOpen({ ...completeDay, postRollCall: undefined }, shiftStart + 5 * HOUR_MS)).toBe(
      true,
    );
  });

  it('is true while the report is in progress', () => {
    const report = buildWorkReport({ endMeter: null });
    expect(isShiftOpen({ ...completeDay, report }, shiftStart + 5 * HOUR_MS)).toBe(true);
  });

  it('is false once both are recorded', () => {
    expect(isShiftOpen(completeDay, shiftStart + 5 * HOUR_MS)).toBe(false);
  });

  it.each([
    [16 * HOUR_MS - 1, true],
    [16 * HOUR_MS, false],
  ])('%d ms after the pre roll call is %s', (elapsedMs, expected) => {
    expect(isShiftOpen({ ...emptyDay, preRollCall }, shiftStart + elapsedMs)).toBe(expected);
  });
});

describe('findNextStep', () => {
  it('starts with the inspection', () => {
    expect(findNextStep(emptyDay)).toBe('inspection');
  });

  it('stays on a report that is in progress', () => {
    expect(findNextStep({ ...completeDay, report: buildWorkReport({ endMeter: null }) })).toBe(
      'report',
    );
  });

  it('finds nothing on a complete day', () => {
    expect(findNextStep(completeDay)).toBeUndefined();
  });
});
