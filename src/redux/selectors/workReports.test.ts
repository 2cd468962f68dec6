import {
  buildInstant,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  TEST_VEHICLE_ID,
} from '../../../dev/sampleData/recordBuilders';
import { buildReportInProgress } from '../../../dev/sampleData/shiftBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { selectNextReport, selectPreviousReport } from './workReports';

const TARGET = { vehicleId: TEST_VEHICLE_ID, date: TEST_DATE };
const FEBRUARY = buildWorkReport({ date: '2027-02-27', endMeter: 52_340 });
const MORNING = buildWorkReport({ startMeter: 52_340, endMeter: 52_400 });
const EVENING = buildWorkReport({
  startMeter: 52_400,
  endMeter: 52_450,
  createdAt: buildInstant(TEST_DATE, '19:00'),
});

describe('selectPreviousReport', () => {
  it.each([
    ['a report in progress', buildReportInProgress({ date: '2027-03-12' })],
    ['another vehicle', buildWorkReport({ date: '2027-03-13', vehicleId: SECOND_VEHICLE_ID })],
    ['a later report', buildWorkReport({ date: '2027-03-16' })],
  ])('skips %s', async (_name, report) => {
    const { phone } = await setUpPhone({ records: [FEBRUARY, report] });

    expect(selectPreviousReport(phone.state, TARGET)?.endMeter).toBe(52_340);
  });

  it('orders the reports of one day by createdAt', async () => {
    const { phone } = await setUpPhone({ records: [EVENING, MORNING, FEBRUARY] });

    const ownReports = [phone.getRecord(MORNING), phone.getRecord(EVENING), undefined];

    expect(
      ownReports.map((own) => selectPreviousReport(phone.state, TARGET, own)?.endMeter),
    ).toEqual([52_340, 52_400, 52_450]);
  });
});

describe('selectNextReport', () => {
  it('finds a later report of the same day', async () => {
    const { phone } = await setUpPhone({ records: [EVENING, MORNING, FEBRUARY] });

    expect(selectNextReport(phone.state, TARGET, phone.getRecord(MORNING))?.startMeter).toBe(
      52_400,
    );
  });
});
