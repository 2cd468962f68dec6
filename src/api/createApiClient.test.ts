import { AxiosError } from 'axios';

import { createApiClient } from './createApiClient';

function setUpClient(respond) {
  const httpAdapter = jest.fn(async (config) => ({ headers: {}, config, ...respond() }));
  const onTokenRefused = jest.fn();
  const api = createApiClient({
    services: { apiUrl: 'https://api.keiroku.test', httpAdapter },
    getToken: () => 'token',
    onTokenRefused,
  });
  return { api, httpAdapter, onTokenRefused };
}

const credentials = { email: 'driver@example.com', password: 'test-password' };

it('sends the token and a timeout of 15 seconds', async () => {
  const { api, httpAdapter } = setUpClient(() => ({ status: 200, data: { notices: [] } }));

  await api.listNotices();

  const [{ headers, timeout }] = httpAdapter.mock.calls[0];
  expect([headers.Authorization, timeout]).toEqual(['Bearer token', 15_000]);
});

it('reports a timeout with its own code', async () => {
  const { api } = setUpClient(() => {
    throw new AxiosError('timeout', AxiosError.ECONNABORTED);
  });

  await expect(api.listNotices()).rejects.toMatchObject({ code: 'timeout' });
});

it("passes on the server's code, status and field", async () => {
  const data = { code: 'validation_failed', message: 'Too short', field: 'password' };
  const { api } = setUpClient(() => ({ status: 422, data }));

  await expect(api.signUp(credentials)).rejects.toMatchObject({ ...data, status: 422 });
});

it("reports a proxy's 502 page as an unavailable server", async () => {
  const { api } = setUpClient(() => ({ status: 502, data: '<html>Bad Gateway</html>' }));

  await expect(api.listNotices()).rejects.toMatchObject({ code: 'service_unavailable' });
});

it('does not end the session after a failed login', async () => {
  const data = { code: 'invalid_credentials', message: 'Wrong password' };
  const { api, onTokenRefused } = setUpClient(() => ({ status: 401, data }));

  await expect(api.logIn(credentials)).rejects.toMatchObject({ code: 'invalid_credentials' });

  expect(onTokenRefused).not.toHaveBeenCalled();
});

it("does not take another mutation's acknowledgement for its own", async () => {
  const { api } = setUpClient(() => ({ status: 200, data: { mutationId: 'other' } }));

  const write = api.writeRecord('vehicle', 'id', { updatedAt: 1, mutationId: 'own', data: {} });

  await expect(write).rejects.toMatchObject({ code: 'network' });
});
