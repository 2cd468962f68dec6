import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './e2e/support/createPhone';
import { LARGE_TEXT_DISPLAY, SMALL_DISPLAY } from './e2e/support/emulateDisplay';
import type { ProjectOptions } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

const VARIANTS: Record<string, PhoneOptions> = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  small: { display: SMALL_DISPLAY },
  'large-text': { display: LARGE_TEXT_DISPLAY },
};

export default defineConfig<ProjectOptions>(baseConfig, {
  testMatch: '**/*.screens.ts',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: (['ja', 'en'] as const).flatMap((language) =>
    Object.entries(VARIANTS).map(([name, options]) => ({
      name: `${language}-${name}`,
      use: { phoneDefaults: { language, ...options } },
    })),
  ),
});
