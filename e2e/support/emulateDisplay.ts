import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './exportPreview';
import { scaleText } from './pageScripts';

export interface Display {
  width: number;
  height: number;
  /** The status bar and the home indicator. */
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const STANDARD_DISPLAY: Display = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
export const SMALL_DISPLAY: Display = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
  fontScale: 1,
};
export const LARGE_TEXT_DISPLAY: Display = { ...STANDARD_DISPLAY, fontScale: 2 };

async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleText, fontScale);
  // react-native-web reports a constant fontScale, and layouts that adapt to it must be seen too.
  await page.route('**/_expo/static/js/**', (route) => {
    const { pathname } = new URL(route.request().url());
    const source = readFileSync(path.join(PREVIEW_DIRECTORY, pathname), 'utf8');
    const body = source.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    return route.fulfill({ contentType: 'text/javascript', body });
  });
}

export async function emulateDisplay(page: Page, { insets, fontScale }: Display): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (fontScale !== 1) {
    await emulateFontScale(page, fontScale);
  }
}
