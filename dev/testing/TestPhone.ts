import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { RecordType, StoredRecord } from '../../src/domain/records/recordTypes';
import { selectRecord } from '../../src/redux/selectors/records';
import {
  createAppStore,
  type AppDispatch,
  type AppStore,
  type RootState,
} from '../../src/redux/store';
import { saveRecord } from '../../src/redux/thunks/records';
import { signIn, startApp, stopApp } from '../../src/redux/thunks/session';
import { syncNow } from '../../src/redux/thunks/sync';
import { createFakeApi, type FakeApi } from '../fakeApi/createFakeApi';
import { createTestDriver, type TestDriverOptions } from '../sampleData/createTestDriver';
import type { Credentials, DriverClient } from '../sampleData/DriverClient';
import { TEST_NOW, type SampleRecord } from '../sampleData/recordBuilders';
import { createMemoryServices, type MemoryServices } from '../standIns/createMemoryServices';

type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<AxiosResponse>,
) => Promise<Pick<AxiosResponse, 'status' | 'data'>>;

/** The app's data layer without a UI, on the memory stand-ins and the fake API. */
export class TestPhone {
  readonly services: MemoryServices;
  /** Each request as `METHOD /path`. */
  readonly requests: string[] = [];
  store: AppStore;
  private interceptors: { prefix: string; interceptor: Interceptor }[] = [];

  constructor(api: FakeApi, overrides: Partial<MemoryServices> = {}) {
    this.services = createMemoryServices({
      httpAdapter: async (request) => {
        const requestLine = `${request.method?.toUpperCase()} ${request.url}`;
        this.requests.push(requestLine);
        const forward = (): Promise<AxiosResponse> => api.httpAdapter(request);
        const match = this.interceptors.find(({ prefix }) => requestLine.startsWith(prefix));
        const response = await (match ? match.interceptor(request, forward) : forward());
        return { statusText: '', headers: {}, config: request, ...response };
      },
      ...overrides,
    });
    this.store = createAppStore(this.services);
  }

  static async signIn(
    api: FakeApi,
    credentials: Credentials,
    overrides?: Partial<MemoryServices>,
  ): Promise<TestPhone> {
    const phone = new TestPhone(api, overrides);
    await phone.dispatch(startApp());
    await phone.dispatch(signIn(credentials));
    await phone.sync();
    return phone;
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get state(): RootState {
    return this.store.getState();
  }

  getRecord<T extends RecordType>({
    type,
    id,
  }: {
    type: T;
    id: string;
  }): StoredRecord<T> | undefined {
    return selectRecord(this.state, type, id);
  }

  save(record: SampleRecord): Promise<void> {
    return this.dispatch(saveRecord(record));
  }

  /** Saves without a signal. The phone stays offline until `reconnect`. */
  async saveOffline(...records: SampleRecord[]): Promise<void> {
    this.services.network.setOnline(false);
    for (const record of records) await this.save(record);
  }

  /** Resolves when the cycle that the reconnection starts has ended, in success or failure. */
  async reconnect(): Promise<void> {
    this.services.network.setOnline(true);
    await settle();
  }

  sync(): Promise<void> {
    return this.dispatch(syncNow());
  }

  async restart(): Promise<void> {
    await this.dispatch(stopApp());
    this.store = createAppStore(this.services);
    await this.dispatch(startApp());
  }

  /** Handles the requests whose `METHOD /path` starts with `prefix`. Returns the remover. */
  intercept(prefix: string, interceptor: Interceptor): () => void {
    const rule = { prefix, interceptor };
    this.interceptors.unshift(rule);
    return () => {
      this.interceptors = this.interceptors.filter((other) => other !== rule);
    };
  }

  /** Runs `task` after the server has handled the next matching request, before its response. */
  beforeNextResponse(prefix: string, task: () => unknown): void {
    const remove = this.intercept(prefix, async (_request, forward) => {
      remove();
      const response = await forward();
      await task();
      return response;
    });
  }
}

/** Lets the work that needs no timer finish. */
export async function settle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** A signed-in and synced phone, under Jest's fake timers. It has no socket. */
export async function setUpPhone(
  options?: TestDriverOptions,
): Promise<{ api: FakeApi; driver: DriverClient; phone: TestPhone }> {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  const api = createFakeApi();
  const driver = await createTestDriver(api, options);
  return { api, driver, phone: await TestPhone.signIn(api, driver) };
}

export function createErrorResponse(
  status: number,
  code: string,
  field?: string,
): { status: number; data: object } {
  return { status, data: { code, message: 'Injected by the test', field } };
}
