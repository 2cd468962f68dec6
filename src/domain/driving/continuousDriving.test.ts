import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, parseInstant, toInstant } from '../dates';
import type { Segment } from '../records/recordTypes';
import {
  countContinuousDriving,
  getDrivingDeadlines,
  getDrivingLevel,
  getRemainingRestMs,
} from './continuousDriving';

type Step = [kind: 'drive' | 'rest' | 'gap', minutes: number];

const START_MS = parseInstant('2027-03-15T08:00:00+09:00');
const SECOND = 1 / 60;

function buildLog(steps: Step[], postRollCallMinutes: number[] = []) {
  const segments: Segment[] = [];
  let endMs = START_MS;
  for (const [kind, minutes] of steps) {
    const start = toInstant(endMs);
    endMs += Math.round(minutes * MINUTE_MS);
    if (kind !== 'gap') segments.push({ kind, start, end: toInstant(endMs) });
  }
  const postRollCallTimes = postRollCallMinutes.map((minutes) => START_MS + minutes * MINUTE_MS);
  return { log: { segments, postRollCallTimes }, endMs };
}

function getCounters(steps: Step[], postRollCallMinutes?: number[]) {
  const { log, endMs } = buildLog(steps, postRollCallMinutes);
  return countContinuousDriving(log, endMs);
}

function countMinutes(steps: Step[], postRollCallMinutes?: number[]) {
  const { drivingMs, restMs } = getCounters(steps, postRollCallMinutes);
  return { driving: drivingMs / MINUTE_MS, rest: restMs / MINUTE_MS };
}

/** Parses steps such as `drive 60, rest 10`. */
function parseSteps(text: string) {
  return text.split(', ').map((step) => [step.split(' ')[0], Number(step.split(' ')[1])] as Step);
}

describe('countContinuousDriving', () => {
  it('does not count a rest of 9:59', () => {
    expect(
      countMinutes([
        ['drive', 60],
        ['rest', 10 - SECOND],
      ]),
    ).toEqual({ driving: 60, rest: 0 });
  });

  it('does not reset after a rest of 29:59', () => {
    expect(
      countMinutes([
        ['drive', 60],
        ['rest', 30 - SECOND],
      ]).driving,
    ).toBe(60);
  });

  it.each([
    ['counts a rest of 10:00', 'drive 60, rest 10', 60, 10],
    ['accumulates driving across a rest', 'drive 60, rest 15, drive 45', 105, 15],
    ['resets after one rest of 30:00', 'drive 200, rest 30', 0, 0],
    [
      'resets after rests of 10, 10 and 10',
      'drive 60, rest 10, drive 60, rest 10, drive 60, rest 10, drive 5',
      5,
      0,
    ],
    [
      'does not carry surplus rest into the next cycle',
      'drive 60, rest 50, drive 60, rest 10',
      60,
      10,
    ],
    ['does not credit a rest taken before any driving', 'rest 20, drive 60, rest 10', 60, 10],
    ['merges adjacent rests before the 10-minute test', 'drive 60, rest 6, rest 6', 60, 12],
    ['does not merge rests across a gap', 'drive 60, rest 6, gap 1, rest 6', 60, 0],
    [
      'counts a gap under 3 hours as neither driving nor rest',
      'drive 60, gap 179, drive 30',
      90,
      0,
    ],
    ['counts a gap of 3 hours as rest', 'drive 60, gap 180, drive 30', 30, 0],
  ])('%s', (_name, steps, driving, rest) => {
    expect(countMinutes(parseSteps(steps))).toEqual({ driving, rest });
  });

  it('counts only the part of a gap after a post roll call as rest', () => {
    expect(countMinutes(parseSteps('drive 60, gap 40, drive 30'), [80])).toEqual({
      driving: 90,
      rest: 20,
    });
  });

  it('counts the whole gap when the post roll call precedes the end of the drive', () => {
    expect(countMinutes(parseSteps('drive 60, gap 30, drive 30'), [58])).toEqual({
      driving: 30,
      rest: 0,
    });
  });

  it('ignores the post roll call of an earlier shift', () => {
    expect(countMinutes(parseSteps('drive 60, gap 40, drive 30'), [-600])).toEqual({
      driving: 90,
      rest: 0,
    });
  });

  it('counts time that two phones both recorded once', () => {
    const { log, endMs } = buildLog([['drive', 60]]);
    const segments = [...log.segments, ...log.segments];
    expect(countContinuousDriving({ ...log, segments }, endMs).drivingMs).toBe(HOUR_MS);
  });
});

describe('getDrivingLevel', () => {
  it.each([
    ['3:29:59', 210 - SECOND, 'normal'],
    ['3:30:00', 210, 'warning'],
    ['3:59:59', 240 - SECOND, 'warning'],
    ['4:00:00', 240, 'alert'],
  ])('at %s', (_name, minutes, expected) => {
    expect(getDrivingLevel(getCounters([['drive', minutes]]).drivingMs)).toBe(expected);
  });
});

describe('getRemainingRestMs', () => {
  it.each([
    ['drive 60, rest 4', 26],
    ['drive 60, rest 12', 18],
    ['drive 60, rest 12, drive 60, rest 3', 15],
    ['drive 60, rest 25, drive 60, rest 3', 7],
  ])('after %s is %d minutes', (steps, minutes) => {
    expect(getRemainingRestMs(getCounters(parseSteps(steps)))).toBe(minutes * MINUTE_MS);
  });
});

describe('properties', () => {
  const options = { seed: 430, numRuns: 300 };
  const stepsArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom('drive', 'rest', 'gap'),
      fc.oneof(fc.integer({ min: 1, max: 35 }), fc.integer({ min: 1, max: 200 })),
    ),
    { maxLength: 12 },
  ) as fc.Arbitrary<Step[]>;

  /** An independent model: one character a minute, rewritten with regular expressions. */
  function simulateMinutes(steps: Step[]) {
    const minutes = steps
      .map(([kind, length]) => kind.charAt(0).repeat(length))
      .join('')
      .replace(/g{180,}/g, (gap) => 'r'.repeat(gap.length))
      .replace(/(?<!r)r{1,9}(?!r)/g, 'g');
    let [driving, rest] = [0, 0];
    for (const minute of minutes) {
      if (minute === 'd') driving += 1;
      if (minute === 'r' && driving > 0) rest += 1;
      if (rest === 30) [driving, rest] = [0, 0];
    }
    return { driving, rest };
  }

  it('agrees with a minute-by-minute model', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        expect(countMinutes(steps)).toEqual(simulateMinutes(steps));
      }),
      options,
    );
  });

  it('does not depend on the order of the segments', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const { log, endMs } = buildLog(steps);
        const reversedLog = { ...log, segments: [...log.segments].reverse() };
        expect(countContinuousDriving(reversedLog, endMs)).toEqual(
          countContinuousDriving(log, endMs),
        );
      }),
      options,
    );
  });

  it('does not change when every segment is split in two', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const halves = steps.flatMap(([kind, minutes]): Step[] => [
          [kind, minutes / 2],
          [kind, minutes / 2],
        ]);
        expect(countMinutes(halves)).toEqual(countMinutes(steps));
      }),
      options,
    );
  });

  it('resets after any history followed by 30 minutes of rest', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        expect(countMinutes([...steps, ['rest', 30]])).toEqual({ driving: 0, rest: 0 });
      }),
      options,
    );
  });

  it('resets exactly when the remaining rest has elapsed', () => {
    fc.assert(
      fc.property(stepsArbitrary, fc.integer({ min: 1, max: 29 }), (steps, minutes) => {
        const history: Step[] = [...steps, ['drive', 1], ['rest', minutes]];
        const counters = getCounters(history);
        fc.pre(counters.drivingMs > 0);
        const remaining = getRemainingRestMs(counters) / MINUTE_MS;
        const isReset = (extra: number) =>
          getCounters([...history, ['rest', extra]]).drivingMs === 0;
        expect([isReset(remaining - SECOND), isReset(remaining)]).toEqual([false, true]);
      }),
      options,
    );
  });

  it('shows exactly 4:00 at the alert deadline of a running drive', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const { log, endMs } = buildLog(steps);
        const segments: Segment[] = [...log.segments, { kind: 'drive', start: toInstant(endMs) }];
        const { alertAt } = getDrivingDeadlines({ ...log, segments }, endMs);
        fc.pre(alertAt >= endMs);
        expect(countContinuousDriving({ ...log, segments }, alertAt).drivingMs).toBe(4 * HOUR_MS);
      }),
      options,
    );
  });
});
