import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

function runExpo(args, apiUrl) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the native configuration', () => {
  let config;
  let ios;
  let android;

  beforeAll(() => {
    const args = ['config', '--type', 'introspect', '--json'];
    config = JSON.parse(runExpo(args, 'https://api.keiroku.test/'));
    ({ ios, android } = config._internal.modResults);
  });

  it('embeds the API address without a trailing slash', () => {
    expect(config.extra.apiUrl).toBe('https://api.keiroku.test');
  });

  it('requests only the Android permissions in use, beside those that libraries add', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      // The camera needs it on Android 9 and earlier.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['ja', 'en'])('explains each iOS permission in %s', (language) => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(keys);
  });

  it('has the time-sensitive entitlement and none for remote notifications', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('allows plain HTTP on iOS only to the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  it('raises the AsyncStorage limit on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('turns Android backup off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('gives Android dialogs the accent colour', () => {
    const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorPrimary' });
  });

  it('follows the dark mode of the phone', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('runs in portrait only', () => {
    const [activity] = android.manifest.manifest.application[0].activity;

    expect(activity.$['android:screenOrientation']).toBe('portrait');
    expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  it('names only image files that exist', () => {
    const imagePaths = new Set(JSON.stringify(config).match(/assets\/[\w-]+\.png/g));

    expect([...imagePaths].filter(existsSync)).toHaveLength(5);
  });
});

it.each([
  ['', 'not set'],
  ['http://192.168.1.2:3000', '"http://192.168.1.2:3000"'],
])('refuses a release bundle when EXPO_PUBLIC_API_URL is "%s"', (apiUrl, description) => {
  expect(() => runExpo(['export', '--platform', 'android'], apiUrl)).toThrow(
    'A release build needs an HTTPS address in EXPO_PUBLIC_API_URL, such as ' +
      `https://api.example.com. It is ${description}.`,
  );
});
