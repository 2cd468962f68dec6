import {
  buildInspection,
  buildRollCall,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import {
  buildReportInProgress,
  buildSegment,
  getTestTime,
} from '../../../dev/sampleData/shiftBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { combineDateAndTime } from '../../domain/dates';
import { selectDriveWarnings, selectDrivingDeadlines, selectTimerState } from './driving';

async function getState(...records: SampleRecord[]) {
  return (await setUpPhone({ records })).phone.state;
}

function buildRunningDrive(date: string, start: string) {
  return buildReportInProgress({ date, segments: [buildSegment('drive', start, undefined, date)] });
}

describe('selectDrivingDeadlines', () => {
  it('is 01:30 and 02:00 for a drive from 31 January 22:00', async () => {
    const state = await getState(buildRunningDrive('2027-01-31', '22:00'));

    expect(selectDrivingDeadlines(state, combineDateAndTime('2027-02-01', '00:30'))).toEqual({
      warningAt: combineDateAndTime('2027-02-01', '01:30'),
      alertAt: combineDateAndTime('2027-02-01', '02:00'),
    });
  });

  it('counts driving in another vehicle', async () => {
    const otherReport = buildWorkReport({
      vehicleId: SECOND_VEHICLE_ID,
      segments: [buildSegment('drive', '06:00', '08:00')],
    });
    const state = await getState(otherReport, buildRunningDrive('2027-03-15', '08:05'));

    expect(selectDrivingDeadlines(state, getTestTime('09:00'))?.alertAt).toBe(getTestTime('10:05'));
  });

  it('is null during a rest', async () => {
    const state = await getState(
      buildReportInProgress({ segments: [buildSegment('rest', '08:00')] }),
    );

    expect(selectDrivingDeadlines(state, getTestTime('08:10'))).toBeNull();
  });

  it('does not count a drive that was left running', async () => {
    const state = await getState(
      buildRunningDrive('2027-03-15', '06:00'),
      buildRunningDrive('2027-03-15', '08:00'),
    );

    expect(selectDrivingDeadlines(state, getTestTime('09:00'))?.alertAt).toBe(getTestTime('12:00'));
  });
});

describe('selectTimerState', () => {
  it.each<[string, SampleRecord[], string]>([
    ['for 6 hours, past midnight', [buildRunningDrive('2027-03-14', '23:00')], '05:00'],
    ['for 12 hours on one day', [buildRunningDrive('2027-03-15', '08:00')], '20:00'],
    ['since before a long holiday', [buildRunningDrive('2026-12-28', '15:00')], '08:00'],
    [
      'past the post roll call',
      [buildRunningDrive('2027-03-15', '16:00'), buildRollCall({ phase: 'post' })],
      '18:10',
    ],
  ])('treats a segment that has run %s as abandoned', async (_name, records, time) => {
    const { running, abandoned } = selectTimerState(await getState(...records), getTestTime(time));

    expect([running, abandoned?.report.id]).toEqual([undefined, records[0]?.id]);
  });

  it.each([
    ['2027-03-14', '23:00', '04:59'],
    ['2027-03-15', '08:00', '19:59'],
  ])('keeps a segment from %s %s running at %s', async (date, start, time) => {
    const report = buildRunningDrive(date, start);

    expect(selectTimerState(await getState(report), getTestTime(time)).running?.report.id).toBe(
      report.id,
    );
  });
});

describe('selectDriveWarnings', () => {
  it('includes an alcohol reading from the roll call of another vehicle', async () => {
    const inspection = buildInspection();
    const state = await getState(
      inspection,
      buildRollCall(),
      buildRollCall({ vehicleId: SECOND_VEHICLE_ID, alcoholMgL: 0.05 }),
    );

    expect(selectDriveWarnings(state, inspection.data)).toEqual(['alcohol']);
  });
});
