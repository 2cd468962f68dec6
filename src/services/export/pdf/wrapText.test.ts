import fc from 'fast-check';

import { wrapText } from './wrapText';

it('breaks Japanese text after any character', () => {
  expect(wrapText('あいうえおかきく', 3)).toEqual(['あいう', 'えおか', 'きく']);
});

it('does not start a line with closing punctuation', () => {
  expect(wrapText('あいう。え', 3)).toEqual(['あい', 'う。え']);
});

it('keeps a Latin word on one line', () => {
  expect(wrapText('rear bumper', 5)).toEqual(['rear ', 'bumper']);
});

it('divides a word that is wider than the box', () => {
  expect(wrapText('WWWWW', 2)).toEqual(['WW', 'WW', 'W']);
});

it('counts an empty line', () => {
  expect(wrapText('a\n\nb', 10)).toEqual(['a\n', '\n', 'b']);
});

it('loses no character', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\n', '「', '。', ' '))),
      fc.integer({ min: 1, max: 20 }),
      (parts, maxWidth) => wrapText(parts.join(''), maxWidth).join('') === parts.join(''),
    ),
    { seed: 1 },
  );
});
