import { weakMapMemoize } from '@reduxjs/toolkit';

import { getMonth, parseInstant, type IsoDate, type IsoMonth } from '../../domain/dates';
import { getRecordDate } from '../../domain/records/recordDate';
import { getIdDate } from '../../domain/records/recordIds';
import {
  isDatedRecordType,
  type DatedRecordType,
  type RecordType,
  type StoredRecord,
} from '../../domain/records/recordTypes';
import { getRecordKey } from '../../services/storage/storageKeys';
import type { Bucket } from '../slices/recordsSlice';
import type { RootState } from '../store';

// Lists are in ascending order of date, then `createdAt`. They are shared: copy before sorting.

type Buckets<T extends RecordType> = Record<string, Bucket<T>>;

const NO_ENTRIES = {};

function selectBuckets<T extends RecordType>(state: RootState, type: T): Buckets<T> {
  return (state.records.buckets[type] ?? NO_ENTRIES) as Buckets<T>;
}

function getDate<T extends DatedRecordType>(record: StoredRecord<T>): IsoDate {
  return getRecordDate(record as StoredRecord<DatedRecordType>);
}

function getSortKey(record: StoredRecord): string {
  const { type, id, data } = record;
  const date = isDatedRecordType(type) ? getDate(record as StoredRecord<DatedRecordType>) : '';
  const createdAtMs = 'createdAt' in data && data.createdAt ? parseInstant(data.createdAt) : 0;
  return `${date} ${String(createdAtMs).padStart(14, '0')} ${id}`;
}

const listBucket = weakMapMemoize(<T extends RecordType>(bucket: Bucket<T> = NO_ENTRIES) =>
  Object.values(bucket)
    .map((record) => ({ record, sortKey: getSortKey(record as StoredRecord) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ record }) => record),
);

const listBucketNames = weakMapMemoize((buckets: object) => Object.keys(buckets).sort());

const listAllBuckets = weakMapMemoize(<T extends RecordType>(buckets: Buckets<T>) =>
  listBucketNames(buckets).flatMap((name) => listBucket(buckets[name])),
);

const listRange = weakMapMemoize(
  <T extends DatedRecordType>(buckets: Buckets<T>, from: IsoDate, to: IsoDate) => {
    const [firstMonth, lastMonth] = [getMonth(from), getMonth(to)];
    return listBucketNames(buckets)
      .filter((month) => month >= firstMonth && month <= lastMonth)
      .flatMap((month) => listBucket(buckets[month]))
      .filter((record) => getDate(record) >= from && getDate(record) <= to);
  },
);

export function selectRecord<T extends RecordType>(
  state: RootState,
  type: T,
  id: string,
): StoredRecord<T> | undefined {
  const buckets = selectBuckets(state, type);
  const idDate = getIdDate(id);
  const bucketName = idDate
    ? getMonth(idDate)
    : listBucketNames(buckets).findLast((name) => buckets[name]?.[id]);
  return bucketName === undefined ? undefined : buckets[bucketName]?.[id];
}

/** The base for an edit that starts now. A deleted record has one too. */
export function selectSyncedMutationId(
  state: RootState,
  type: RecordType,
  id: string,
): string | null {
  const tombstoneId = state.records.tombstones[getRecordKey({ type, id })];
  return tombstoneId ?? selectRecord(state, type, id)?.syncedMutationId ?? null;
}

/** Reads the whole history, so use it for the undated types and accidents. */
export function selectRecordsOfType<T extends RecordType>(
  state: RootState,
  type: T,
): StoredRecord<T>[] {
  return listAllBuckets(selectBuckets(state, type));
}

export function selectRecordsInMonth<T extends DatedRecordType>(
  state: RootState,
  type: T,
  month: IsoMonth,
): StoredRecord<T>[] {
  return listBucket(selectBuckets(state, type)[month]);
}

/** `from` and `to` are inclusive. */
export function selectRecordsInRange<T extends DatedRecordType>(
  state: RootState,
  type: T,
  from: IsoDate,
  to: IsoDate,
): StoredRecord<T>[] {
  return listRange(selectBuckets(state, type), from, to);
}

/** The months that have a record of `type`, in ascending order. */
export function selectRecordMonths(state: RootState, type: DatedRecordType): IsoMonth[] {
  return listBucketNames(selectBuckets(state, type));
}

export function findLatestRecord<T extends DatedRecordType>(
  state: RootState,
  type: T,
  onOrBeforeDate: IsoDate,
  predicate: (record: StoredRecord<T>) => boolean = () => true,
): StoredRecord<T> | undefined {
  const lastMonth = getMonth(onOrBeforeDate);
  for (const month of [...selectRecordMonths(state, type)].reverse()) {
    if (month > lastMonth) continue;
    const match = selectRecordsInMonth(state, type, month).findLast(
      (record) => getDate(record) <= onOrBeforeDate && predicate(record),
    );
    if (match) return match;
  }
  return undefined;
}

export function findEarliestRecord<T extends DatedRecordType>(
  state: RootState,
  type: T,
  onOrAfterDate: IsoDate,
  predicate: (record: StoredRecord<T>) => boolean = () => true,
): StoredRecord<T> | undefined {
  const firstMonth = getMonth(onOrAfterDate);
  for (const month of selectRecordMonths(state, type)) {
    if (month < firstMonth) continue;
    const match = selectRecordsInMonth(state, type, month).find(
      (record) => getDate(record) >= onOrAfterDate && predicate(record),
    );
    if (match) return match;
  }
  return undefined;
}
