import type { SyncRow } from '../../api/apiTypes';
import { parseInstant } from '../../domain/dates';
import { isPendingEntry, type RecordEntry } from '../storage/RecordEntry';
import type { CycleProgress } from './pushRecords';
import type { SyncContext } from './SyncContext';

function isOlder(row: SyncRow, local: RecordEntry): boolean {
  return row.updatedAt === local.updatedAt
    ? row.mutationId < local.mutationId
    : row.updatedAt < local.updatedAt;
}

function shouldStoreRow(
  row: SyncRow,
  local: RecordEntry | undefined,
  progress: CycleProgress,
): boolean {
  if (!local) return true;
  const isUnsent = isPendingEntry(local) && !progress.acknowledgedMutationIds.has(local.mutationId);
  return !isUnsent && !isOlder(row, local);
}

function toEntry(row: SyncRow, local: RecordEntry | undefined): RecordEntry {
  const { type, id, data, version, updatedAt, mutationId, hasConflict } = row;
  // The base is sent again if a restore makes this phone repeat its own write.
  const baseMutationId = local?.mutationId === mutationId ? local.baseMutationId : null;
  return {
    type,
    id,
    data,
    version,
    updatedAt,
    mutationId,
    baseMutationId,
    hasConflict,
    rejection: null,
  };
}

/** Pulls every page. A record's absence on the server deletes nothing. */
export async function pullRecords(context: SyncContext, progress: CycleProgress): Promise<void> {
  const { api, storage, services, onClockOffset } = context;
  let hasMore = true;
  while (hasMore) {
    const page = await api.pullRecords(storage.data.syncState.cursor);
    onClockOffset(services.clock.now() - parseInstant(page.serverTime));
    await storage.updateRecords(() =>
      page.records.flatMap((row) => {
        const local = storage.getRecord(row);
        return shouldStoreRow(row, local, progress) ? [toEntry(row, local)] : [];
      }),
    );
    // The cursor is written after the rows, so a crash between the two repeats the page.
    hasMore = page.hasMore;
    await storage.updateSyncState({
      cursor: page.cursor,
      ...(!hasMore && { hasCompletedFirstPull: true, lastSyncedAt: services.clock.now() }),
    });
  }
}
