import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { ScreenFrame } from '../components/ScreenFrame';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectSessionStatus } from '../redux/selectors/session';
import { startApp } from '../redux/thunks/session';
import { useTheme } from '../theme/ThemeProvider';
import { NotificationEffects } from './NotificationEffects';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until storage has loaded, then shows the screens of the session. */
export function AppNavigation(): ReactElement | null {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const { hideSplashScreen } = useServices();
  const dispatch = useAppDispatch();
  const sessionStatus = useAppSelector(selectSessionStatus);

  useEffect(() => {
    if (sessionStatus !== 'loading') hideSplashScreen();
  }, [hideSplashScreen, sessionStatus]);

  if (sessionStatus === 'loading') return null;

  if (sessionStatus === 'failed') {
    return (
      <ScreenFrame>
        <ErrorState
          title={t('common.startFailed')}
          error={null}
          onRetry={() => void dispatch(startApp())}
        />
      </ScreenFrame>
    );
  }

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator isSignedIn={sessionStatus === 'signedIn'} />
      <NotificationEffects />
    </NavigationContainer>
  );
}
