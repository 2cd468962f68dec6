import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { TFunction } from 'i18next';
import type { Role } from 'react-native';

import { App } from '../../App';
import { createI18n, type Language } from '../../src/i18n/createI18n';
import { createFakeApi, type FakeApi } from '../fakeApi/createFakeApi';
import { createTestDriver, type TestDriverOptions } from '../sampleData/createTestDriver';
import type { DriverClient } from '../sampleData/DriverClient';
import { TEST_NOW } from '../sampleData/recordBuilders';
import { createMemoryServices, type MemoryServices } from '../standIns/createMemoryServices';
import { signInDevice } from './signInDevice';

interface TestEnvironment {
  api: FakeApi;
  /** The account, through a session of its own, as on a second phone. */
  driver: DriverClient;
  services: MemoryServices;
}

interface RenderAppOptions extends TestDriverOptions {
  /** Epoch milliseconds. The default is `TEST_NOW`. */
  now?: number;
  language?: Language;
  /** When false, the account exists but the app opens on the sign-in screen. */
  isSignedIn?: boolean;
  /** Runs just before the app starts. */
  arrange?: (environment: TestEnvironment) => unknown;
}

interface RenderedApp extends TestEnvironment {
  t: TFunction;
  user: ReturnType<typeof userEvent.setup>;
  press: (name: string | RegExp, role?: Role) => Promise<void>;
  /** Moves the clock, and fires each timer that falls due. */
  advanceTime: (durationMs: number) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Closes the app and starts it again on the same storage, at `now` if given. */
  restart: (now?: number) => Promise<void>;
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: MemoryServices): Promise<void> {
  await render(<App services={services} />);
  await advanceTime(0);
}

/** Renders the whole app on the fake API and the memory stand-ins, with Jest's fake timers. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { now = TEST_NOW, language = 'en', isSignedIn = true, arrange } = options;
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });

  const api = createFakeApi();
  const driver = await createTestDriver(api, options);
  const services = createMemoryServices({
    httpAdapter: api.httpAdapter,
    openSocket: api.openSocket,
  });
  services.systemSettings.languageCode = language;
  if (isSignedIn) {
    await signInDevice(services, driver);
  }
  await arrange?.({ api, driver, services });
  await launchApp(services);
  const user = userEvent.setup();

  return {
    api,
    driver,
    services,
    t: createI18n(language).t,
    user,
    press: (name, role = 'button') => user.press(screen.getByRole(role, { name })),
    advanceTime,
    async setOnline(isOnline) {
      await act(() => services.network.setOnline(isOnline));
      await advanceTime(0);
    },
    async restart(restartTime = Date.now()) {
      await screen.unmount();
      jest.setSystemTime(restartTime);
      await launchApp(services);
    },
  };
}
