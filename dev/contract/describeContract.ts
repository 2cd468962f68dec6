/// <reference types="jest" />
import type { AxiosInstance, AxiosResponse } from 'axios';

import type { SocketFactory } from '../../src/services/device/core';
import { openWebSocket } from '../../src/services/device/openWebSocket';
import { buildServer } from '../backend/buildServer';
import { getFirstTestPort, startTestBackend } from '../backend/startTestBackend';
import { createFakeApi } from '../fakeApi/createFakeApi';
import type { Mail } from '../fakeApi/FakeState';
import {
  createHttpClient,
  DriverClient,
  type ApiTarget,
  type Credentials,
} from '../sampleData/DriverClient';
import type { SampleNotice } from '../sampleData/notices';

const BUILD_TIMEOUT_MS = 20 * 60_000;

interface Implementation extends ApiTarget {
  openSocket: SocketFactory;
  publishNotice: (notice: SampleNotice) => unknown;
  readonly sentMail: readonly Mail[];
  stop?: () => Promise<void>;
}

/** Its HTTP clients resolve with every response, whatever the status. */
interface Contract {
  getImplementation: () => Implementation;
  createAnonymousClient: () => AxiosInstance;
  signUp: () => Promise<DriverClient>;
  signIn: (credentials: Credentials) => Promise<DriverClient>;
}

const IMPLEMENTATIONS: Record<string, () => Promise<Implementation>> = {
  'fake API': async () => createFakeApi(),
  server: async () => ({
    ...(await startTestBackend(buildServer(), getFirstTestPort())),
    openSocket: openWebSocket,
  }),
};

function acceptEveryStatus<Client extends { http: AxiosInstance }>(client: Client): Client {
  client.http.defaults.validateStatus = () => true;
  return client;
}

/** Declares the same tests for the fake API and for the real server. */
export function describeContract(declareTests: (contract: Contract) => void): void {
  describe.each(Object.entries(IMPLEMENTATIONS))('%s', (_name, start) => {
    let implementation: Implementation;
    beforeAll(async () => {
      implementation = await start();
    }, BUILD_TIMEOUT_MS);
    afterAll(() => implementation?.stop?.());

    declareTests({
      getImplementation: () => implementation,
      createAnonymousClient: () =>
        acceptEveryStatus({ http: createHttpClient(implementation) }).http,
      signUp: () => DriverClient.signUp(implementation).then(acceptEveryStatus),
      signIn: (credentials) =>
        DriverClient.signIn(implementation, credentials).then(acceptEveryStatus),
    });
  });
}

export function expectError(
  response: AxiosResponse,
  status: number,
  code: string,
  field?: string,
): void {
  expect({ status: response.status, ...response.data }).toEqual({
    status,
    code,
    field,
    message: expect.any(String),
  });
}

/** Resolves with the first result of `getValue` that is not undefined. */
export async function waitForValue<Value>(getValue: () => Value | undefined): Promise<Value> {
  for (let attemptCount = 0; attemptCount < 500; attemptCount += 1) {
    const value = getValue();
    if (value !== undefined) {
      return value;
    }
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
  throw new Error('getValue still returned undefined after 10 seconds');
}
