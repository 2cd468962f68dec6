import { buildInstant, buildWorkReport, TEST_DATE } from '../../../dev/sampleData/recordBuilders';
import { buildSegment, getTestTime } from '../../../dev/sampleData/shiftBuilders';
import { finishReport } from './finishReport';

const OPTIONS = { now: getTestTime('17:00'), isEndingNow: true };
const RUNNING = [buildSegment('drive', '13:00')];

describe('finishReport', () => {
  it('leaves the timer of a report in progress running', () => {
    const { data } = buildWorkReport({ endMeter: null, segments: RUNNING });
    expect(finishReport(data, OPTIONS)).toEqual(data);
  });

  it('ends the running segment now', () => {
    const { data } = buildWorkReport({ segments: RUNNING });
    expect(finishReport(data, OPTIONS).segments).toEqual([buildSegment('drive', '13:00', '17:00')]);
  });

  it('ends the running segment at an earlier end of work that the driver entered', () => {
    const { data } = buildWorkReport({
      segments: RUNNING,
      endedAt: buildInstant(TEST_DATE, '15:30'),
    });
    expect(finishReport(data, OPTIONS).segments).toEqual([buildSegment('drive', '13:00', '15:30')]);
  });

  it('takes endedAt from the last segment', () => {
    const { data } = buildWorkReport({ segments: [buildSegment('drive', '13:00', '16:00')] });
    expect(finishReport(data, OPTIONS).endedAt).toBe(buildInstant(TEST_DATE, '16:00'));
  });

  it('sets endedAt to now for a day without segments', () => {
    expect(finishReport(buildWorkReport().data, OPTIONS).endedAt).toBe(
      buildInstant(TEST_DATE, '17:00'),
    );
  });

  it('leaves endedAt empty for a report that is entered afterwards', () => {
    expect(
      finishReport(buildWorkReport().data, { ...OPTIONS, isEndingNow: false }).endedAt,
    ).toBeNull();
  });
});
