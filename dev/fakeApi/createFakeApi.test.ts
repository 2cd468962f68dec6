import { createHttpClient } from '../sampleData/DriverClient';
import { createFakeApi } from './createFakeApi';

// The routes are covered by dev/contract. These tests cover the switches.

function createClient() {
  const api = createFakeApi();
  return { api, http: createHttpClient(api) };
}

afterEach(() => jest.useRealTimers());

it('holds a response back for the delay', async () => {
  jest.useFakeTimers();
  const { api, http } = createClient();
  const onResponse = jest.fn();
  api.setDelay(2000);

  void http.get('/health').then(onResponse);

  await jest.advanceTimersByTimeAsync(1999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

it('times out when the delay reaches the timeout of the request', async () => {
  const { api, http } = createClient();
  api.setDelay(60_000);

  await expect(http.get('/health', { timeout: 1 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
});

it('gives no response during a network failure', async () => {
  const { api, http } = createClient();
  api.setFailure('network');

  await expect(http.get('/health')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('answers with the error code of the failure', async () => {
  const { api, http } = createClient();
  api.setFailure('service_unavailable');

  await expect(http.get('/health')).rejects.toMatchObject({
    response: { status: 503, data: { code: 'service_unavailable' } },
  });
});

it('does not fail a path outside pathPrefix', async () => {
  const { api, http } = createClient();
  api.setFailure('network', '/media');

  await expect(http.get('/health')).resolves.toMatchObject({ status: 200 });
});
