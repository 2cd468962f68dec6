import { getErrorCode, isContentRejected } from '../../api/ApiError';
import { confirmPhotos, queueSavedPhotos, requeuePhotos, uploadPhotos } from '../photos/photoQueue';
import type { RecordEntry } from '../storage/RecordEntry';
import type { UserStorage } from '../storage/UserStorage';
import { markUnconfirmedRecords } from './markUnconfirmedRecords';
import { pullRecords } from './pullRecords';
import { pushRecords, type CycleProgress } from './pushRecords';
import type { SyncContext } from './SyncContext';
import { applyProfileChanges, syncProfile } from './syncProfile';

/** A pull follows each batch, so an interrupted upload of years of records keeps its progress. */
const PUSH_BATCH_SIZE = 100;

interface CycleResult {
  /** The code of a failure that left a record or photo unsent without ending the cycle. */
  errorCode: string | null;
  needsRetry: boolean;
}

/** Newest first, so today's records never wait behind a backlog; deletions last. */
function listPushQueue(storage: UserStorage): RecordEntry[] {
  return storage
    .listPendingRecords()
    .sort((a, b) => Number(!a.data) - Number(!b.data) || b.updatedAt - a.updatedAt);
}

async function pushAndPull(
  context: SyncContext,
  queue: RecordEntry[],
  progress: CycleProgress,
): Promise<void> {
  do {
    await pushRecords(context, queue.splice(0, PUSH_BATCH_SIZE), progress);
    await pullRecords(context, progress);
  } while (queue.length > 0);
}

async function exchangeChanges(context: SyncContext): Promise<CycleResult> {
  const { storage } = context;
  const progress: CycleProgress = { acknowledgedMutationIds: new Set(), lastError: null };
  await markUnconfirmedRecords(storage);
  await queueSavedPhotos(storage);
  await pushAndPull(context, listPushQueue(storage), progress);

  const uploadedIds = await uploadPhotos(context, progress);
  if (uploadedIds.length > 0) {
    // A revision written after the upload lets the cursor detect a restore that loses the photo.
    await pushAndPull(context, storage.listRecordsWithPhotos(uploadedIds), progress);
    await confirmPhotos(context, uploadedIds);
  }
  await syncProfile(context);

  const hasUnsentRecord = listPushQueue(storage).some(({ rejection }) => rejection === null);
  const { lastError } = progress;
  return {
    errorCode: lastError?.code ?? null,
    needsRetry: hasUnsentRecord || (lastError !== null && !isContentRejected(lastError)),
  };
}

/** Queues everything that the phone holds. The cursor goes last, so a crash repeats this. */
async function requeueEverything(storage: UserStorage): Promise<void> {
  await requeuePhotos(storage);
  await storage.updateProfile((profile) =>
    applyProfileChanges(profile, {
      ...(profile.user.displayName && { displayName: profile.user.displayName }),
      ...(profile.user.businessName && { businessName: profile.user.businessName }),
    }),
  );
  await storage.updateSyncState({ cursor: null });
}

/** Rejects if the cycle ended early. */
export async function runSyncCycle(context: SyncContext): Promise<CycleResult> {
  try {
    return await exchangeChanges(context);
  } catch (error) {
    if (getErrorCode(error) !== 'cursor_invalid') throw error;
    // The database was restored from a backup, and may lack what this phone once synced.
    await requeueEverything(context.storage);
    return exchangeChanges(context);
  }
}
