import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createDeviceServices } from './createDeviceServices';
import { IosDatePicker } from './IosDatePicker';

jest.mock('expo-constants', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

beforeEach(() => {
  Constants.expoConfig = { version: '1.2.3', extra: { apiUrl: 'https://api.keiroku.test' } };
});

it('takes the API address and the version from the app config', () => {
  expect(createDeviceServices()).toMatchObject({
    apiUrl: 'https://api.keiroku.test',
    appVersion: '1.2.3',
  });
});

it('names the missing setting when there is no API address', () => {
  Constants.expoConfig.extra = {};

  expect(createDeviceServices).toThrow('Set EXPO_PUBLIC_API_URL');
});

it('sends requests through XMLHttpRequest', () => {
  expect(createDeviceServices().httpAdapter).toBe('xhr');
});

it("uses the platform's date picker", () => {
  const expectedPicker = { ios: IosDatePicker, android: AndroidDatePicker }[Platform.OS];

  expect(createDeviceServices().DatePicker).toBe(expectedPicker);
});
