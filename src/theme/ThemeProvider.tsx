import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

export type AppearanceSetting = 'system' | ColorScheme;

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  appearance: AppearanceSetting;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
