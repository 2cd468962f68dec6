import { ApiError, isContentRejected, isServerUnavailable } from '../../api/ApiError';
import type { RecordEntry } from '../storage/RecordEntry';
import type { SyncContext } from './SyncContext';

/** What one cycle has learned so far. */
export interface CycleProgress {
  acknowledgedMutationIds: Set<string>;
  /** The last failure that affected a single record or photo and did not end the cycle. */
  lastError: ApiError | null;
}

function markRejected(
  { storage }: SyncContext,
  pushed: RecordEntry,
  error: ApiError,
): Promise<void> {
  return storage.updateRecords(() => {
    const current = storage.getRecord(pushed);
    if (current?.mutationId !== pushed.mutationId) return [];
    return [{ ...current, version: null, rejection: { code: error.code, field: error.field } }];
  });
}

/** An acknowledged entry stays pending: only a pull shows that the cursor covers it. */
export async function pushRecords(
  context: SyncContext,
  entries: readonly RecordEntry[],
  progress: CycleProgress,
): Promise<void> {
  for (const entry of entries) {
    try {
      await context.api.writeRecord(entry.type, entry.id, entry);
      progress.acknowledgedMutationIds.add(entry.mutationId);
    } catch (error) {
      if (!(error instanceof ApiError) || isServerUnavailable(error) || error.status === 401) {
        throw error;
      }
      if (isContentRejected(error)) await markRejected(context, entry, error);
      else progress.lastError = error;
    }
  }
}
