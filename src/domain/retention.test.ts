import { getRetainUntil, isRetained } from './retention';

it('clamps a leap day to the end of February', () => {
  expect(getRetainUntil('accident', '2028-02-29')).toBe('2031-02-28');
});

it('protects the retainUntil day itself', () => {
  expect(isRetained('2028-03-15', '2028-03-15')).toBe(true);
});

it('ends on the day after retainUntil', () => {
  expect(isRetained('2028-03-15', '2028-03-16')).toBe(false);
});
