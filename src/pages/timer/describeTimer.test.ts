import { MINUTE_MS } from '../../domain/dates';
import { createI18n } from '../../i18n/createI18n';
import { describeTimer } from './describeTimer';

const { t } = createI18n('en');

describe('describeTimer', () => {
  it.each([
    ['drive', 0, 0, 0, 'Stop within\n4 h'],
    ['drive', 94.5, 0, 0, 'Stop within\n2 h 26 min'],
    ['drive', 239.5, 12, 0, 'Stop within\n1 min'],
    ['drive', 240, 12, 0, 'Stop safely and rest now'],
    ['rest', 180, 0, 4, 'Rest another\n26 min'],
    ['rest', 0, 0, 30, 'The driving time is reset'],
  ] as const)(
    'during a %s with %d minutes driven, %d counted and %d rested',
    (kind, driving, rest, currentRest, expected) => {
      const counters = {
        drivingMs: driving * MINUTE_MS,
        restMs: rest * MINUTE_MS,
        currentRestMs: currentRest * MINUTE_MS,
      };
      expect(describeTimer(t, kind, counters).headline).toBe(expected);
    },
  );
});
