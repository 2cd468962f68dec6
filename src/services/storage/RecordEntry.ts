import { getMediaId } from '../../domain/records/photoUrls';
import { isDatedRecordType, type Accident, type Rejection } from '../../domain/records/recordTypes';
import { isJsonObject, parseJson } from './parseJson';

/** A record as it is stored. Its type and fields may be unknown to this release. */
export interface RecordEntry {
  type: string;
  id: string;
  /** Null is a tombstone. */
  data: object | null;
  /** The server's version. Null marks a pending entry: those entries are the push queue. */
  version: number | null;
  updatedAt: number;
  mutationId: string;
  baseMutationId: string | null;
  hasConflict: boolean;
  rejection: Rejection | null;
}

export function isPendingEntry(entry: RecordEntry): boolean {
  return entry.version === null;
}

/** The base for an edit that starts from `entry`. */
export function getSyncedMutationId(entry: RecordEntry | undefined): string | null {
  if (!entry) return null;
  return isPendingEntry(entry) ? entry.baseMutationId : entry.mutationId;
}

export function listMediaIds({ type, data }: RecordEntry): string[] {
  return type === 'accident' && data ? (data as Accident).photoUrls.map(getMediaId) : [];
}

/** Checks the fields that loading reads. Full validation would make the launch too slow. */
function hasReadableData(type: string, data: unknown): boolean {
  if (!isJsonObject(data)) return data === null;
  if (type === 'accident') {
    return Array.isArray(data.photoUrls) && !Number.isNaN(Date.parse(String(data.occurredAt)));
  }
  return !isDatedRecordType(type) || typeof data.date === 'string';
}

/** Returns null if `text` is not the entry for `recordKey`. */
export function parseRecordEntry(recordKey: string, text: string | null): RecordEntry | null {
  const value = parseJson(text);
  if (!isJsonObject(value)) return null;
  const { type, id, data, version, updatedAt, mutationId } = value;
  const isValid =
    `${type}/${id}` === recordKey &&
    (version === null || typeof version === 'number') &&
    typeof updatedAt === 'number' &&
    typeof mutationId === 'string' &&
    hasReadableData(String(type), data);
  return isValid ? (value as unknown as RecordEntry) : null;
}
