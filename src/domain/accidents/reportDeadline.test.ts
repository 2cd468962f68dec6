import { buildAccident } from '../../../dev/sampleData/recordBuilders';
import { getReportDeadline, isReportOutstanding } from './reportDeadline';

it('counts the 30 days from the date of the accident in Japan', () => {
  expect(getReportDeadline('2027-03-31T15:10:00Z')).toBe('2027-05-01');
});

it.each([
  ['serious', null, true],
  ['serious', '2027-03-20', false],
  ['minor', null, false],
] as const)(
  'for a %s accident reported on %s, isReportOutstanding is %s',
  (severity, reportedOn, expected) => {
    expect(isReportOutstanding(buildAccident({ severity, reportedOn }).data)).toBe(expected);
  },
);
