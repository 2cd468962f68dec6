// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAndroidAccentColor } from './plugins/withAndroidAccentColor';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { COLORS } from './src/theme/colors';

const APP_ID = 'jp.keiroku.app';
const { accent, plateBackground } = COLORS.light;

const PERMISSION_TEXTS = {
  ja: {
    NSCameraUsageDescription: '事故の記録に添付する写真を撮影するために、カメラを使用します。',
    NSPhotoLibraryUsageDescription: '選択した写真を、事故の記録や不具合の報告に添付します。',
  },
  en: {
    NSCameraUsageDescription: 'Keiroku uses the camera to take photos for your accident records.',
    NSPhotoLibraryUsageDescription:
      'Keiroku attaches the photos that you choose to an accident record or to feedback.',
  },
};

// The project template and the libraries declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function getApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') || undefined;
  const isHttps = apiUrl?.startsWith('https://') && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      'A release build needs an HTTPS address in EXPO_PUBLIC_API_URL, such as ' +
        `https://api.example.com. It is ${apiUrl ? `"${apiUrl}"` : 'not set'}.`,
    );
  }
  return apiUrl;
}

const config: ExpoConfig = {
  name: 'Keiroku',
  slug: 'keiroku',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: accent,
  icon: './assets/icon.png',
  locales: { ja: { ios: PERMISSION_TEXTS.ja }, en: { ios: PERMISSION_TEXTS.en } },
  extra: { apiUrl: getApiUrl() },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // Plain HTTP is allowed only to a development server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A restored backup would hold a stale sync cursor and no token. The server has the records.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: plateBackground,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'], supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: accent, enableRemoteNotifications: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: plateBackground },
    ],
  ],
};

// A driver writes about 1.2 MB a year.
export default withAsyncStorageSize(withAndroidAccentColor(config), { sizeMb: 200 });
