import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../dev/backend/projectRoot';
import { expect, test } from './fixtures';

const MAX_FULL_HEIGHT = 4000;
const FAILING_IMPACTS = ['serious', 'critical'];

interface Violation {
  ruleId: string;
  description: string;
}

interface CaptureOptions {
  /** The axe rules that a library violates in this state. Each of them must still be violated. */
  knownViolations?: string[];
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

function waitForRender(page: Page): Promise<unknown> {
  return page.evaluate(async () => {
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    // Measured layouts take one frame to measure and another to apply.
    for (let frameCount = 0; frameCount < 4; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** How much taller the viewport must be for the frontmost content to need no scrolling. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const hiddenHeights = [...root.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  await waitForRender(page);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

async function listSeriousViolations(page: Page): Promise<Violation[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, and the default mode opens a second page for each scan.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({
        ruleId: id,
        description: `${failureSummary}\n${html.slice(0, 300)}`,
      })),
    );
}

async function captureScreen(page: Page, filePathPrefix: string): Promise<Violation[]> {
  await saveScreenshot(page, `${filePathPrefix}.png`);
  const viewport = page.viewportSize();
  const hiddenHeight = await measureHiddenHeight(page);
  if (!viewport || hiddenHeight === 0) {
    return listSeriousViolations(page);
  }
  const height = Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await saveScreenshot(page, `${filePathPrefix}.full.png`);
  const violations = await listSeriousViolations(page);
  await page.setViewportSize(viewport);
  return violations;
}

/** A test that arranges a state and calls `capture`. It runs once for each display variant. */
export const scene = test.extend<{ capture: Capture }>({
  capture: ({ browser }, use, { file, project }) =>
    use(async (name, { knownViolations = [] } = {}) => {
      const page = browser.contexts().at(-1)?.pages()[0];
      if (!page) {
        throw new Error(`capture("${name}") was called before startApp or openPhone`);
      }
      const directory = path.join(PROJECT_ROOT, 'screenshots', path.basename(file, '.screens.ts'));
      const violations = await captureScreen(page, path.join(directory, `${name}.${project.name}`));
      const newViolations = violations.filter(({ ruleId }) => !knownViolations.includes(ruleId));
      expect.soft(newViolations, `accessibility violations in "${name}"`).toEqual([]);
      expect
        .soft(
          violations.map(({ ruleId }) => ruleId),
          `knownViolations of "${name}"`,
        )
        .toEqual(expect.arrayContaining(knownViolations));
    }),
});

export { expect };
