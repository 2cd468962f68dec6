import {
  addDays,
  addYears,
  combineDateAndTime,
  countDaysBetween,
  getInstantDate,
  getWeekday,
  isInstant,
  isIsoDate,
  listDatesOfMonth,
  shiftMonth,
  toInstant,
} from './dates';

it.each(['2027-02-01T05:30:00+09:00', '2027-01-31T20:30:00Z', '2027-01-31T12:30:00-08:00'])(
  'dates the instant %s in Japan time',
  (instant) => {
    expect(getInstantDate(instant)).toBe('2027-02-01');
  },
);

it('writes an instant with the Japan offset and the Gregorian year', () => {
  expect(toInstant(Date.UTC(2027, 0, 31, 20, 30))).toBe('2027-02-01T05:30:00+09:00');
});

it('combines a date and a time in Japan', () => {
  expect(combineDateAndTime('2027-02-01', '05:30')).toBe(Date.UTC(2027, 0, 31, 20, 30));
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

it('clamps 29 February when adding a year', () => {
  expect(addYears('2028-02-29', 1)).toBe('2029-02-28');
});

it('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

it('numbers Sunday as 0', () => {
  expect(getWeekday('2027-03-14')).toBe(0);
});

it('shifts a month across the start of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('lists the leap day', () => {
  expect(listDatesOfMonth('2028-02').at(-1)).toBe('2028-02-29');
});

it.each(['2027-02-30', '2027-2-1', '2027/02/01', ''])('rejects the date %j', (text) => {
  expect(isIsoDate(text)).toBe(false);
});

it('rejects an instant without an offset', () => {
  expect(isInstant('2027-02-01T05:30:00')).toBe(false);
});
