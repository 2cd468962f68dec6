// Renders assets/logo.svg to the PNG files that app.config.ts names.
import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { COLORS } from '../src/theme/colors';

const { plateText, plateBackground } = COLORS.light;

// An adaptive icon's mask can hide everything outside the central circle of 61%.
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.78, color: plateText, background: plateBackground },
  { name: 'adaptive-icon', size: 1024, scale: 0.54, color: plateText },
  { name: 'monochrome-icon', size: 1024, scale: 0.54, color: 'white' },
  { name: 'notification-icon', size: 96, scale: 1, color: 'white' },
  { name: 'splash-icon', size: 1024, scale: 1, color: plateText },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  for (const { name, size, scale, color, background = 'transparent' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; color: ${color}; background: ${background} }
        svg { display: block; scale: ${scale} }
      </style>
      ${logo}`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void renderIcons();
