import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  multiGet: jest.fn(async (keys) => keys.map((key) => [key, `value of ${key}`])),
}));

const keys = Array.from({ length: 450 }, (_, index) => `key${index}`);

beforeEach(() => jest.clearAllMocks());

it('returns every entry in the order of the keys', async () => {
  expect(await keyValueStorage.multiGet(keys)).toEqual(keys.map((key) => [key, `value of ${key}`]));
});

it('asks AsyncStorage for at most 200 keys at a time', async () => {
  await keyValueStorage.multiGet(keys);

  expect(AsyncStorage.multiGet.mock.calls.map(([batch]) => batch.length)).toEqual([200, 200, 50]);
});
