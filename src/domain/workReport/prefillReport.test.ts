import {
  buildInstant,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  TEST_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { buildReportInProgress, buildSegment } from '../../../dev/sampleData/shiftBuilders';
import { prefillReport } from './prefillReport';

const TARGET = { vehicleId: TEST_VEHICLE_ID, date: TEST_DATE };
const CONTEXT = {
  previousReport: buildWorkReport({
    date: '2027-03-13',
    endMeter: 52_340,
    startLocation: 'Home',
    endLocation: 'Depot',
  }).data,
  initialOdometer: 50_000,
  preRollCallAt: buildInstant(TEST_DATE, '07:30'),
  postRollCallAt: buildInstant(TEST_DATE, '18:00'),
};

describe('prefillReport', () => {
  it('fills a new report from the previous report and the roll calls', () => {
    expect(prefillReport(undefined, TARGET, CONTEXT)).toMatchObject({
      startMeter: 52_340,
      startLocation: 'Home',
      endLocation: 'Depot',
      startedAt: CONTEXT.preRollCallAt,
      endedAt: CONTEXT.postRollCallAt,
    });
  });

  it('uses the initial odometer without a previous report', () => {
    expect(
      prefillReport(undefined, TARGET, { ...CONTEXT, previousReport: undefined }).startMeter,
    ).toBe(50_000);
  });

  it('leaves the start meter empty without either source', () => {
    const context = { ...CONTEXT, previousReport: undefined, initialOdometer: null };
    expect(prefillReport(undefined, TARGET, context).startMeter).toBeNull();
  });

  it('keeps the start meter of a saved report', () => {
    expect(prefillReport(buildWorkReport().data, TARGET, CONTEXT).startMeter).toBe(52_000);
  });

  it('carries over again when a report in progress moves to another vehicle', () => {
    const { data } = buildReportInProgress({ vehicleId: SECOND_VEHICLE_ID });
    expect(prefillReport(data, TARGET, CONTEXT).startMeter).toBe(52_340);
  });

  it('moves saved times along with the work date', () => {
    const { data } = buildWorkReport({
      date: '2027-03-14',
      startedAt: buildInstant('2027-03-14', '09:00'),
    });
    expect(prefillReport(data, TARGET, CONTEXT).startedAt).toBe(buildInstant(TEST_DATE, '09:00'));
  });

  it('takes the times of a second run from its segments, not from the roll calls of the first', () => {
    const { data } = buildReportInProgress({ segments: [buildSegment('drive', '19:00')] });
    const context = { ...CONTEXT, previousReport: buildWorkReport().data };
    expect(prefillReport(data, TARGET, context)).toMatchObject({
      startedAt: buildInstant(TEST_DATE, '19:00'),
      endedAt: null,
    });
  });
});
