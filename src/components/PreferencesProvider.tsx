import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import { useAppSelector } from '../redux/hooks';
import { selectPreferences } from '../redux/selectors/session';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

/** Applies the driver's language and appearance, which follow the phone until they are set. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemSettings } = useServices();
  const preferences = useAppSelector(selectPreferences);
  const systemLanguage = systemSettings.getLanguageCode() === 'ja' ? 'ja' : 'en';
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance={preferences.appearance}>
        {children}
        <ThemedStatusBar />
      </ThemeProvider>
    </I18nextProvider>
  );
}
