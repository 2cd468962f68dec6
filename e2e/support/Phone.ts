import path from 'node:path';

import type { Locator, Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PREVIEW_API_PATH } from '../../dev/backend/startPreviewServer';
import { HttpError, type ErrorCode } from '../../dev/fakeApi/HttpError';
import { PREVIEW_DIRECTORY } from './exportPreview';
import { reportAirplaneMode } from './pageScripts';

/** `network` drops the connection, `pending` never answers, an error code gives its response. */
type RequestFailure = 'network' | 'pending' | ErrorCode;

function isAppFile({ pathname }: URL): boolean {
  return !pathname.startsWith(`${PREVIEW_API_PATH}/`);
}

function serveAppFile(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const name = pathname === '/' ? 'index.html' : pathname;
  return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, name) });
}

/** One device: a browser context with its own storage, clock and network. */
export class Phone {
  constructor(
    readonly page: Page,
    /** The app's translator, in this phone's language. */
    readonly t: TFunction,
  ) {}

  // Arrow functions, so that a test can destructure the phone.

  /** Starts the app, or kills it and starts it again, at `now` if given. */
  readonly restart = async (now?: number): Promise<void> => {
    if (now !== undefined) {
      await this.page.goto('about:blank');
      await this.page.clock.setSystemTime(now);
    }
    await this.page.goto('/');
    await this.page.getByRole('button').first().waitFor();
  };

  readonly setAirplaneMode = async (isEnabled: boolean): Promise<void> => {
    // An installed app starts without a network, so its own files stay available.
    const context = this.page.context();
    await (isEnabled ? context.route(isAppFile, serveAppFile) : context.unroute(isAppFile));
    await context.setOffline(isEnabled);
    await this.page.evaluate(reportAirplaneMode, isEnabled);
  };

  /** Jumps the clock forward. Each timer that falls due fires once. */
  readonly advanceTime = (durationMs: number): Promise<void> =>
    this.page.clock.fastForward(durationMs);

  /** Fails API requests whose path starts with `pathPrefix`. Returns the function that undoes it. */
  readonly failRequests = async (
    pathPrefix: string,
    failure: RequestFailure = 'service_unavailable',
  ): Promise<() => Promise<void>> => {
    const isMatch = ({ pathname }: URL): boolean =>
      pathname.startsWith(PREVIEW_API_PATH + pathPrefix);
    await this.page.route(isMatch, async (route) => {
      if (failure === 'network') {
        await route.abort();
      } else if (failure !== 'pending') {
        const { status, body } = new HttpError(failure, 'failRequests is active').toResponse();
        await route.fulfill({ status, json: body });
      }
    });
    return () => this.page.unroute(isMatch);
  };

  /** Opens a date or time field, and picks `value`: `YYYY-MM-DD` or `HH:mm`. */
  readonly pickDateTime = async (field: Locator, value: string): Promise<void> => {
    await field.click();
    const input = this.page.locator('input[type=date], input[type=time]');
    await input.fill(value);
    const dialog = this.page.getByRole('dialog').filter({ has: input });
    await dialog.getByRole('button', { name: this.t('common.done') }).click();
    await input.waitFor({ state: 'detached' });
  };
}
