import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmProvider } from './src/components/ConfirmProvider';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { PreferencesProvider } from './src/components/PreferencesProvider';
import { ToastHost } from './src/components/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import { createAppStore } from './src/redux/store';
import { startApp, stopApp } from './src/redux/thunks/session';
import { setAppActive } from './src/redux/thunks/sync';
import { AppNavigation } from './src/routes/AppNavigation';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.dispatch(startApp());
    const subscription = AppState.addEventListener('change', (appState) =>
      store.dispatch(setAppActive(appState !== 'background')),
    );
    return () => {
      subscription.remove();
      void store.dispatch(stopApp());
    };
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferencesProvider>
                <ErrorBoundary>
                  <ConfirmProvider>
                    <AppNavigation />
                  </ConfirmProvider>
                </ErrorBoundary>
                <ToastHost />
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
