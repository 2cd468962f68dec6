import { buildSegment, getTestTime } from '../../../dev/sampleData/shiftBuilders';
import { alignWithNeighbours, closeOpenSegment, switchSegment } from './segments';

describe('closeOpenSegment', () => {
  it('ends only the open segment', () => {
    const segments = [buildSegment('drive', '08:00', '09:00'), buildSegment('rest', '09:00')];
    expect(closeOpenSegment(segments, getTestTime('09:20'))).toEqual([
      segments[0],
      buildSegment('rest', '09:00', '09:20'),
    ]);
  });

  it('removes a segment that would not end after its start', () => {
    expect(closeOpenSegment([buildSegment('drive', '08:00')], getTestTime('07:30'))).toEqual([]);
  });
});

describe('switchSegment', () => {
  it('starts the new segment at the end of the running one', () => {
    expect(switchSegment([buildSegment('drive', '08:00')], 'rest', getTestTime('10:00'))).toEqual([
      buildSegment('drive', '08:00', '10:00'),
      buildSegment('rest', '10:00'),
    ]);
  });
});

describe('alignWithNeighbours', () => {
  const timedDrive = { ...buildSegment('drive', '08:00'), end: '2027-03-15T10:00:35+09:00' };

  it('moves a start onto the end of a neighbour in the same minute', () => {
    expect(alignWithNeighbours(buildSegment('rest', '10:00', '10:30'), [timedDrive]).start).toBe(
      timedDrive.end,
    );
  });

  it('moves an end onto the start of a neighbour in the same minute', () => {
    const next = { ...buildSegment('drive', '10:30'), start: '2027-03-15T10:30:20+09:00' };
    expect(alignWithNeighbours(buildSegment('rest', '10:00', '10:30'), [next]).end).toBe(
      next.start,
    );
  });

  it('keeps a time in another minute', () => {
    const rest = buildSegment('rest', '09:59', '10:30');
    expect(alignWithNeighbours(rest, [timedDrive])).toEqual(rest);
  });
});
