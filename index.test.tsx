import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.keiroku.test' } },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ja' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

async function launchApp() {
  const [Root] = registerRootComponent.mock.lastCall;
  await render(<Root />);
  return screen.findByRole('button', { name: 'ログイン' }, { timeout: 10_000 });
}

it('opens the sign-in screen in the language of the phone', async () => {
  expect(await launchApp()).toBeOnTheScreen();
});

it('keeps the splash screen until the app has loaded', async () => {
  SplashScreen.hide.mockClear();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);

  await launchApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
