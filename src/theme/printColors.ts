/** The colours of the PDF. They are all grey, so a monochrome printer loses nothing. */
export const PRINT_COLORS = {
  ink: '#000000',
  secondaryInk: '#404040',
  innerRule: '#9A9A9A',
  labelBackground: '#EFEFEF',
} as const;
