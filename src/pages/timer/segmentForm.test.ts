import { TEST_DATE } from '../../../dev/sampleData/recordBuilders';
import { buildSegment, getTestTime } from '../../../dev/sampleData/shiftBuilders';
import { createSegmentFormSchema } from './segmentForm';

const CONSTRAINTS = {
  workDate: TEST_DATE,
  siblings: [buildSegment('drive', '08:00', '10:00')],
  otherReportSegments: [buildSegment('drive', '13:00', '14:00')],
  isEndRequired: true,
  clock: { now: () => getTestTime('17:00') },
};

describe('createSegmentFormSchema', () => {
  it('accepts a segment that touches both neighbours', () => {
    expect(
      createSegmentFormSchema(CONSTRAINTS).isValidSync(buildSegment('rest', '10:00', '13:00')),
    ).toBe(true);
  });

  it('lets the running segment stay without an end', () => {
    expect(
      createSegmentFormSchema({ ...CONSTRAINTS, isEndRequired: false }).isValidSync(
        buildSegment('drive', '15:00'),
      ),
    ).toBe(true);
  });

  it.each([
    ['09:59', '10:30', 'start', 'timer.errors.overlap'],
    ['07:00', '08:01', 'end', 'timer.errors.overlap'],
    ['12:00', '15:00', 'end', 'timer.errors.overlapWithOtherReport'],
    ['11:00', '11:00', 'end', 'timer.errors.noDuration'],
    ['16:00', '17:01', 'end', 'validation.future'],
    ['16:00', undefined, 'end', 'validation.required'],
  ])('rejects a segment from %s to %s', (start, end, path, message) => {
    const validate = () =>
      createSegmentFormSchema(CONSTRAINTS).validateSync(buildSegment('rest', start, end));
    expect(validate).toThrow(expect.objectContaining({ path, message }));
  });

  it('rejects a segment before the work date', () => {
    const segment = buildSegment('drive', '08:00', '09:00', '2027-03-14');
    expect(() => createSegmentFormSchema(CONSTRAINTS).validateSync(segment)).toThrow(
      'workReport.errors.outsideWorkDate',
    );
  });
});
