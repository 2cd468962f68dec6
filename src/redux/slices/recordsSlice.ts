import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getMonth } from '../../domain/dates';
import { getRecordDate } from '../../domain/records/recordDate';
import {
  isDatedRecordType,
  isRecordType,
  type DatedRecordType,
  type RecordContent,
  type RecordType,
  type StoredRecord,
} from '../../domain/records/recordTypes';
import { getSyncedMutationId, type RecordEntry } from '../../services/storage/RecordEntry';
import { getRecordKey } from '../../services/storage/storageKeys';
import type { RecordChange } from '../../services/storage/UserStorage';
import { sessionEnded, sessionStarted } from '../sessionActions';

export interface Conflict {
  type: RecordType;
  id: string;
  isDeleted: boolean;
}

/** By id. */
export type Bucket<T extends RecordType = RecordType> = Record<string, StoredRecord<T>>;

/** The maps other than `buckets` are keyed by record key. */
interface RecordsState {
  /** By type, then by month, so that a save copies one month and not the whole history. */
  buckets: Partial<Record<RecordType, Record<string, Bucket>>>;
  /** The `syncedMutationId` of each deleted record. */
  tombstones: Record<string, string | null>;
  pending: Record<string, true>;
  rejected: Record<string, StoredRecord>;
  conflicts: Record<string, Conflict>;
}

const UNDATED_BUCKET_NAME = 'undated';

function createEmptyState(): RecordsState {
  return { buckets: {}, tombstones: {}, pending: {}, rejected: {}, conflicts: {} };
}

function getBucketName(entry: RecordEntry): string {
  return isDatedRecordType(entry.type)
    ? getMonth(getRecordDate(entry as RecordContent<DatedRecordType>))
    : UNDATED_BUCKET_NAME;
}

function toStoredRecord({ entry, isPending }: RecordChange): StoredRecord {
  const { type, id, data, mutationId, updatedAt, hasConflict, rejection } = entry;
  const syncedMutationId = getSyncedMutationId(entry);
  // Immer skips a frozen object, and walking every record's data would dominate the launch.
  return Object.freeze({
    type,
    id,
    data,
    mutationId,
    syncedMutationId,
    updatedAt,
    isPending,
    hasConflict,
    rejection,
  }) as StoredRecord;
}

function removeEntry(state: RecordsState, entry: RecordEntry): void {
  const key = getRecordKey(entry);
  delete state.tombstones[key];
  delete state.pending[key];
  delete state.rejected[key];
  delete state.conflicts[key];
  if (!entry.data || !isRecordType(entry.type)) return;

  const buckets = state.buckets[entry.type] ?? {};
  const bucketName = getBucketName(entry);
  const bucket = buckets[bucketName] ?? {};
  delete bucket[entry.id];
  if (Object.keys(bucket).length === 0) delete buckets[bucketName];
}

function addEntry(state: RecordsState, change: RecordChange): void {
  const { entry, isPending } = change;
  const { type, id, data } = entry;
  const key = getRecordKey(entry);
  if (isPending) state.pending[key] = true;
  // A type from a later release syncs, but has no screen here.
  if (!isRecordType(type)) return;
  if (entry.hasConflict) state.conflicts[key] = { type, id, isDeleted: !data };
  if (!data) {
    state.tombstones[key] = getSyncedMutationId(entry);
    return;
  }

  const record = toStoredRecord(change);
  const buckets = (state.buckets[type] ??= {});
  const bucket = (buckets[getBucketName(entry)] ??= {});
  bucket[id] = record;
  if (entry.rejection) state.rejected[key] = record;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyState,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<RecordChange[]>) {
      for (const change of payload) {
        if (change.previous) removeEntry(state, change.previous);
        addEntry(state, change);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => {
        const state = createEmptyState();
        for (const change of payload.records) addEntry(state, change);
        return state;
      })
      .addCase(sessionEnded, createEmptyState),
});

export const { recordsChanged } = recordsSlice.actions;
