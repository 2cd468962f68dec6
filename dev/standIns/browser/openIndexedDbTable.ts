import { createMemoryTable, type Table } from '../Table';

const STORE_NAME = 'rows';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A table that survives a reload. `localStorage` is too small for photos or years of records. */
export async function openIndexedDbTable<Value>(name: string): Promise<Table<Value>> {
  const openRequest = indexedDB.open(`keiroku-${name}`);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);

  const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
  const [keys, values] = await Promise.all([
    waitForRequest(store.getAllKeys()),
    waitForRequest(store.getAll()),
  ]);
  const table = createMemoryTable<Value>(keys.map((key, index) => [String(key), values[index]]));

  function persistChanges(changes: [string, Value | undefined][]): Promise<void> {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    for (const [key, value] of changes) {
      if (value === undefined) {
        transaction.objectStore(STORE_NAME).delete(key);
      } else {
        transaction.objectStore(STORE_NAME).put(value, key);
      }
    }
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    rows: table.rows,
    async write(changes) {
      await Promise.all([table.write(changes), persistChanges(changes)]);
    },
  };
}
