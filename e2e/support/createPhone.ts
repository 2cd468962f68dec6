import type { Browser } from '@playwright/test';

import type { Credentials } from '../../dev/sampleData/DriverClient';
import { TEST_NOW } from '../../dev/sampleData/recordBuilders';
import { createMemoryClock } from '../../dev/standIns/createMemoryClock';
import { createMemoryServices } from '../../dev/standIns/createMemoryServices';
import { signInDevice } from '../../dev/testing/signInDevice';
import { JAPAN_TIME_ZONE } from '../../src/domain/dates';
import { createI18n, type Language } from '../../src/i18n/createI18n';
import { emulateDisplay, STANDARD_DISPLAY, type Display } from './emulateDisplay';
import { prepareLaunch, type DeviceState } from './pageScripts';
import { Phone } from './Phone';

export interface PhoneOptions {
  /** The account that is signed in and synced. Without one, the app opens on sign-in. */
  driver?: Credentials;
  /** Epoch milliseconds at launch. The clock runs on from there. The default is `TEST_NOW`. */
  now?: number;
  /** How far the phone's clock is ahead of the server's. */
  clockErrorMs?: number;
  timeZone?: string;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  display?: Display;
}

const LOCALES = { ja: 'ja-JP', en: 'en-US' };

async function createDeviceState(
  apiUrl: string,
  driver: Credentials,
  now: number,
): Promise<DeviceState> {
  const clock = createMemoryClock(now);
  const services = createMemoryServices({ apiUrl, httpAdapter: 'fetch', clock });
  await signInDevice(services, driver);
  return {
    token: (await services.tokenStore.getToken()) ?? '',
    storageRows: [...services.storage.rows],
  };
}

/** The app is installed on the returned phone, but not started. */
export async function createPhone(
  browser: Browser,
  { apiUrl, previewUrl }: { apiUrl: string; previewUrl: string },
  options: PhoneOptions,
): Promise<Phone> {
  const { driver, now = TEST_NOW, clockErrorMs = 0, timeZone = JAPAN_TIME_ZONE } = options;
  const { language = 'en', colorScheme = 'light', display = STANDARD_DISPLAY } = options;
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width: display.width, height: display.height },
    locale: LOCALES[language],
    timezoneId: timeZone,
    colorScheme,
  });
  const deviceState = driver ? await createDeviceState(apiUrl, driver, now) : null;
  await context.clock.install({ time: now });
  const page = await context.newPage();
  await page.addInitScript(prepareLaunch, { deviceState, clockErrorMs });
  await emulateDisplay(page, display);
  return new Phone(page, createI18n(language).t);
}
