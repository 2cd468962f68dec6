import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  figure: { fontSize: 34, lineHeight: 42, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  value: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
