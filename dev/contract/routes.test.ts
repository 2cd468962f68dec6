import openApi from '../../server/openapi.json';
import { FAKE_ROUTES } from '../fakeApi/createFakeApi';
import { buildVehicle, TEST_VEHICLE_ID } from '../sampleData/recordBuilders';
import { describeContract, expectError, waitForValue } from './describeContract';

const HTTP_OPERATIONS = Object.entries(openApi.paths)
  .filter(([path]) => path !== '/ws')
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path,
      isPublic: security !== undefined,
    })),
  );

it('has a fake route for each HTTP operation in openapi.json', () => {
  expect(Object.keys(FAKE_ROUTES).sort()).toEqual(
    HTTP_OPERATIONS.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

describeContract(({ createAnonymousClient, getImplementation, signUp, signIn }) => {
  it.each(HTTP_OPERATIONS.filter(({ isPublic }) => !isPublic))(
    'requires a token for $method $path',
    async ({ method, path }) => {
      const url = path.replace('{type}', 'vehicle').replace('{id}', TEST_VEHICLE_ID);

      expectError(await createAnonymousClient().request({ method, url }), 401, 'unauthorized');
    },
  );

  it('rejects an unknown path', async () => {
    expectError(await createAnonymousClient().get('/unknown'), 404, 'not_found');
  });

  it('rejects an unknown method', async () => {
    expectError(await createAnonymousClient().put('/health'), 405, 'method_not_allowed');
  });

  describe('GET /health', () => {
    it('needs no token', async () => {
      const response = await createAnonymousClient().get('/health');

      expect(response).toMatchObject({ status: 200, data: { status: 'ok' } });
    });
  });

  describe('GET /ws', () => {
    /** Resolves after the socket's first event, with the list that receives all its events. */
    async function recordSocketEvents(token) {
      const { apiUrl, openSocket } = getImplementation();
      const events = [];
      openSocket(`${apiUrl.replace('http', 'ws')}/ws`, token, {
        onOpen: () => events.push('open'),
        onMessage: (text) => events.push(JSON.parse(text)),
        onClose: () => events.push('close'),
      });
      await waitForValue(() => events[0]);
      return events;
    }

    it('announces a write by another session', async () => {
      const driver = await signUp();
      const events = await recordSocketEvents(driver.token);

      await (await signIn(driver)).putRecords([buildVehicle()]);

      expect(await waitForValue(() => events[1])).toEqual({ type: 'changed' });
    });

    it('closes when its token is revoked', async () => {
      const driver = await signUp();
      const events = await recordSocketEvents(driver.token);

      await driver.http.post('/auth/logout');

      expect(await waitForValue(() => events[1])).toBe('close');
    });

    it('does not open for an unknown token', async () => {
      expect(await recordSocketEvents('unknown-token')).toEqual(['close']);
    });
  });
});
