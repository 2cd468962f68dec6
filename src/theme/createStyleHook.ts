import { COLORS, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds a style sheet once per colour scheme, and returns a hook that selects the active one. */
export function createStyleHook<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: buildStyles(COLORS.light), dark: buildStyles(COLORS.dark) };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
