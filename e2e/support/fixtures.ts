import { test as base, expect, type Page } from '@playwright/test';

import { buildServer } from '../../dev/backend/buildServer';
import { startPreviewServer } from '../../dev/backend/startPreviewServer';
import {
  getFirstTestPort,
  startTestBackend,
  type TestBackend,
} from '../../dev/backend/startTestBackend';
import type { Mail } from '../../dev/fakeApi/FakeState';
import { createTestDriver, type TestDriverOptions } from '../../dev/sampleData/createTestDriver';
import type { DriverClient } from '../../dev/sampleData/DriverClient';
import { createPhone, type PhoneOptions } from './createPhone';
import { PREVIEW_DIRECTORY } from './exportPreview';
import type { Phone } from './Phone';

const PORTS_PER_WORKER = 3;

/** Chromium logs each failed request itself. The app handles those, and tests cause them. */
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to )/;

export interface ProjectOptions {
  /** What a phone has unless the test says otherwise. */
  phoneDefaults: PhoneOptions;
}

interface TestFixtures {
  /** The console's errors and warnings. The test fails unless it ends with none. */
  consoleMessages: string[];
  createDriver: (options?: TestDriverOptions) => Promise<DriverClient>;
  /** Starts the app on one more phone. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Creates a driver, and starts the app on a phone that is signed in to that account. */
  startApp: (
    options?: TestDriverOptions & Omit<PhoneOptions, 'driver'>,
  ) => Promise<Phone & { driver: DriverClient }>;
  /** Resolves with the latest mail to `address`, once there is one. */
  waitForMail: (address: string) => Promise<Mail>;
  noticeCleanup: void;
}

interface WorkerFixtures {
  /** This worker's own server, database and SMTP sink. */
  backend: TestBackend & { previewUrl: string };
}

function collectConsoleMessages(page: Page, messages: string[]): void {
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !BROWSER_NETWORK_LOG.test(message.text())) {
      messages.push(message.text());
    }
  });
}

export const test = base.extend<ProjectOptions & TestFixtures, WorkerFixtures>({
  phoneDefaults: [{}, { option: true }],

  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use, { parallelIndex }) => {
      const port = getFirstTestPort() + parallelIndex * PORTS_PER_WORKER;
      const backend = await startTestBackend(buildServer(), port);
      const preview = await startPreviewServer(port + 2, backend.apiUrl, {
        directory: PREVIEW_DIRECTORY,
      });
      await use({ ...backend, previewUrl: preview.url });
      preview.stop();
      await backend.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  // Notices are the only data that all drivers share.
  noticeCleanup: [
    async ({ backend }, use) => {
      await use();
      await backend.query('DELETE FROM notices');
    },
    { auto: true },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  consoleMessages: async ({}, use) => {
    const messages: string[] = [];
    await use(messages);
    expect(messages, 'console errors and warnings').toEqual([]);
  },

  createDriver: ({ backend }, use) => use((options) => createTestDriver(backend, options)),

  openPhone: async ({ browser, backend, phoneDefaults, consoleMessages }, use) => {
    await use(async (options) => {
      const phone = await createPhone(browser, backend, { ...phoneDefaults, ...options });
      collectConsoleMessages(phone.page, consoleMessages);
      await phone.restart();
      return phone;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  startApp: ({ createDriver, openPhone }, use) =>
    use(async (options) => {
      const driver = await createDriver(options);
      return Object.assign(await openPhone({ ...options, driver }), { driver });
    }),

  waitForMail: ({ backend }, use) =>
    use(async (address) => {
      const findMail = (): Mail | undefined =>
        backend.sentMail.findLast(({ to }) => to === address);
      await expect.poll(findMail, `mail to ${address}`).toBeDefined();
      return findMail() as Mail;
    }),
});

export { expect };
