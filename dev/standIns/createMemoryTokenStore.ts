import type { TokenStore } from '../../src/services/device/core';
import { createMemoryTable, type Table } from './Table';

const TOKEN_KEY = 'token';

export function createMemoryTokenStore(table: Table<string> = createMemoryTable()): TokenStore {
  return {
    getToken: async () => table.rows.get(TOKEN_KEY) ?? null,
    setToken: (token) => table.write([[TOKEN_KEY, token]]),
    deleteToken: () => table.write([[TOKEN_KEY, undefined]]),
  };
}
