import { buildAccident, buildWorkReport } from '../../../dev/sampleData/recordBuilders';
import { setUpPhone } from '../../../dev/testing/TestPhone';
import { deleteRecord } from '../thunks/records';
import {
  findEarliestRecord,
  findLatestRecord,
  selectRecordMonths,
  selectRecordsInMonth,
  selectRecordsInRange,
} from './records';

const january = buildWorkReport({ date: '2027-01-31' });
const marchMorning = buildWorkReport({
  date: '2027-03-02',
  createdAt: '2027-03-02T08:00:00+09:00',
});
const marchEvening = buildWorkReport({
  date: '2027-03-02',
  createdAt: '2027-03-02T07:00:00Z',
  endMeter: null,
});
const marchEnd = buildWorkReport({ date: '2027-03-31' });

async function setUpReports() {
  return (await setUpPhone({ records: [marchEnd, marchEvening, january, marchMorning] })).phone;
}

it('orders a month by date, then by the instant of creation', async () => {
  const { state } = await setUpReports();

  expect(selectRecordsInMonth(state, 'work_report', '2027-03')).toMatchObject([
    marchMorning,
    marchEvening,
    marchEnd,
  ]);
});

it('includes both ends of a range', async () => {
  const { state } = await setUpReports();

  expect(selectRecordsInRange(state, 'work_report', '2027-01-31', '2027-03-02')).toMatchObject([
    january,
    marchMorning,
    marchEvening,
  ]);
});

it('files an accident under its month in Japan', async () => {
  const { phone } = await setUpPhone({
    records: [buildAccident({ occurredAt: '2027-01-31T20:30:00Z' })],
  });

  expect(selectRecordMonths(phone.state, 'accident')).toEqual(['2027-02']);
});

it('moves a record to its new month when its date changes', async () => {
  const phone = await setUpReports();

  await phone.save(buildWorkReport({ id: january.id, date: '2027-02-01' }));

  expect(selectRecordMonths(phone.state, 'work_report')).toEqual(['2027-02', '2027-03']);
});

it('leaves out a deleted record', async () => {
  const phone = await setUpReports();

  await phone.dispatch(deleteRecord(january));

  expect(selectRecordsInMonth(phone.state, 'work_report', '2027-01')).toEqual([]);
});

it('returns the same list for a month after a save in another month', async () => {
  const phone = await setUpReports();
  const before = selectRecordsInMonth(phone.state, 'work_report', '2027-03');

  await phone.save(january);

  expect(selectRecordsInMonth(phone.state, 'work_report', '2027-03')).toBe(before);
});

it('finds the latest record across empty months', async () => {
  const { state } = await setUpReports();

  expect(findLatestRecord(state, 'work_report', '2027-03-01')).toMatchObject(january);
});

it('finds the latest record that satisfies the predicate', async () => {
  const { state } = await setUpReports();

  const isFinished = ({ data }) => data.endMeter !== null;

  expect(findLatestRecord(state, 'work_report', '2027-03-02', isFinished)).toMatchObject(
    marchMorning,
  );
});

it('finds the earliest record on or after a date', async () => {
  const { state } = await setUpReports();

  expect(findEarliestRecord(state, 'work_report', '2027-02-01')).toMatchObject(marchMorning);
});
