import fc from 'fast-check';

import { formatDecimal, formatInteger, parseDecimalInput, parseIntegerInput } from './numberInput';

describe('parseIntegerInput', () => {
  it.each([
    ['３０，０００', 30_000],
    ['¥30,000', 30_000],
    ['￥３００００', 30_000],
    ['30000円', 30_000],
    ['30、000', 30_000],
    ['52,340', 52_340],
    [' 52340 km', 52_340],
    ['52340㎞', 52_340],
    ['52 340', 52_340],
    ['112件', 112],
  ])('reads %j as %d', (text, expected) => {
    expect(parseIntegerInput(text)).toBe(expected);
  });

  it.each(['1e3', '12.5', '12,5', '30.000', '-1', '3万', '1,2345', '0x10', '円'])(
    'rejects %j instead of truncating it',
    (text) => {
      expect(parseIntegerInput(text)).toBeNaN();
    },
  );

  it.each(['', '  ', '　'])('reads blank text %j as no value', (text) => {
    expect(parseIntegerInput(text)).toBeNull();
  });

  it('reads back every formatted integer', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999), (value) => {
        expect(parseIntegerInput(formatInteger(value))).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['0,15', 0.15],
    ['０．１５', 0.15],
    ['0。15', 0.15],
    ['.15', 0.15],
    ['0.15 mg/L', 0.15],
    ['0.005', 0.005],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimalInput(text)).toBe(expected);
  });

  it.each(['0.0004', '0.1.5', '-0.1', '1e-2', '.'])('rejects %j instead of rounding it', (text) => {
    expect(parseDecimalInput(text)).toBeNaN();
  });
});

describe('formatDecimal', () => {
  it.each([
    [0, '0.00'],
    [0.1, '0.10'],
    [0.005, '0.005'],
  ])('shows %d as %s', (value, expected) => {
    expect(formatDecimal(value)).toBe(expected);
  });
});
