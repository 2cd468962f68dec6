import type { KeyValueStorage } from '../../src/services/device/core';
import { createMemoryTable, type Table } from './Table';

export interface MemoryStorage extends KeyValueStorage {
  readonly rows: ReadonlyMap<string, string>;
  /** A write that holds a longer value, in UTF-8, is rejected whole. */
  maxValueBytes: number;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

export function createMemoryStorage(table: Table<string> = createMemoryTable()): MemoryStorage {
  function getRows(): ReadonlyMap<string, string> {
    if (storage.shouldFailReads) {
      throw new Error('Storage read failed: shouldFailReads is set');
    }
    return table.rows;
  }

  async function write(changes: [string, string | undefined][]): Promise<void> {
    if (storage.shouldFailWrites) {
      throw new Error('Storage write failed: shouldFailWrites is set');
    }
    for (const [key, value] of changes) {
      if (new TextEncoder().encode(value).length > storage.maxValueBytes) {
        throw new Error(`The value of "${key}" exceeds maxValueBytes (${storage.maxValueBytes})`);
      }
    }
    await table.write(changes);
  }

  const storage: MemoryStorage = {
    rows: table.rows,
    maxValueBytes: Infinity,
    shouldFailReads: false,
    shouldFailWrites: false,
    getAllKeys: async () => [...getRows().keys()],
    getItem: async (key) => getRows().get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, getRows().get(key) ?? null]),
    setItem: (key, value) => write([[key, value]]),
    multiSet: (entries) => write(entries),
    removeItem: (key) => write([[key, undefined]]),
    multiRemove: (keys) => write(keys.map((key) => [key, undefined])),
  };
  return storage;
}
