import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Platform } from 'react-native';

import { openWebSocket } from '../services/device/openWebSocket';
import type { Services } from '../services/Services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createNetworkStatus } from './createNetworkStatus';
import { createNotifications } from './createNotifications';
import { exportFiles, printing, sharing } from './documents';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keyValueStorage } from './keyValueStorage';
import { IosDatePicker } from './IosDatePicker';
import { photoFiles } from './photoFiles';
import { tokenStore } from './tokenStore';

export function createDeviceServices(): Services {
  // app.config.ts validates the address, and the build embeds it.
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  const appVersion = Constants.expoConfig?.version;
  if (typeof apiUrl !== 'string' || appVersion === undefined) {
    throw new Error('The app config lacks extra.apiUrl or version. Set EXPO_PUBLIC_API_URL.');
  }

  return {
    apiUrl,
    appVersion,
    // Expo's `fetch` rejects the `{ uri }` parts of a photo upload.
    httpAdapter: 'xhr',
    openSocket: openWebSocket,
    tokenStore,
    storage: keyValueStorage,
    network: createNetworkStatus(apiUrl),
    clock: { now: () => Date.now() },
    generateId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    haptics,
    systemSettings: {
      getLanguageCode: () => getLocales()[0].languageCode,
      isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      openAppSettings: openSettings,
    },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    notifications: createNotifications(keyValueStorage),
    imagePicker,
    photoFiles,
    exportFiles,
    sharing,
    printing,
  };
}
