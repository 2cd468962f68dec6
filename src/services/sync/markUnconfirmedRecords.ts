import type { RecordEntry } from '../storage/RecordEntry';
import type { UserStorage } from '../storage/UserStorage';

/**
 * Lists the pulled entries that the cursor does not cover. A restore is detected through the
 * cursor, so the server could lose such an entry unnoticed.
 */
export function listUnconfirmedRecords(storage: UserStorage): RecordEntry[] {
  // A cursor is `<lastVersion>.<headVersion>.<cursorToken>`.
  const lastVersion = Number(storage.data.syncState.cursor?.split('.')[0]) || 0;
  return storage.listRecordsAboveVersion(lastVersion);
}

export function markUnconfirmedRecords(storage: UserStorage): Promise<void> {
  return storage.updateRecords(() =>
    listUnconfirmedRecords(storage).map((entry) => ({ ...entry, version: null })),
  );
}
