import { parseInstant, type Instant } from '../dates';
import type { RecordContent, StoredRecord } from '../records/recordTypes';

/** One save or deletion of a record. Lists of versions start with the current one. */
export interface Version {
  mutationId: string;
  baseMutationId: string | null;
  /** Epoch milliseconds on the phone that made it. */
  updatedAt: number;
  /** Null while only this phone has it. */
  receivedAt: Instant | null;
  /** Null for a deletion. */
  content: RecordContent | null;
}

/** Adds this phone's edit to the server's versions if the server has not received it. */
export function includeUnsentVersion(
  versions: readonly Version[],
  record: StoredRecord | undefined,
): readonly Version[] {
  if (!record?.isPending || versions.some(({ mutationId }) => mutationId === record.mutationId)) {
    return versions;
  }
  const { mutationId, syncedMutationId, updatedAt } = record;
  const unsentVersion = {
    mutationId,
    baseMutationId: syncedMutationId,
    updatedAt,
    receivedAt: null,
    content: record,
  };
  return [unsentVersion, ...versions].sort((first, second) => second.updatedAt - first.updatedAt);
}

function getArrivalTime({ receivedAt }: Version): number {
  return receivedAt ? parseInstant(receivedAt) : Number.MAX_SAFE_INTEGER;
}

/**
 * The versions of an unresolved conflict, the current one first. The server reports only that a
 * conflict exists, so this replays its rule in the order of arrival: a write based on the current
 * version settles everything before it, and any other write replaces only its own base.
 */
export function listCompetingVersions(versions: readonly Version[]): Version[] {
  const arrivals = [...versions]
    .reverse()
    .sort((first, second) => getArrivalTime(first) - getArrivalTime(second));

  let competitors: Version[] = [];
  for (const arrival of arrivals) {
    const isSettling = arrival.baseMutationId === competitors[0]?.mutationId;
    const remaining = isSettling
      ? []
      : competitors.filter(({ mutationId }) => mutationId !== arrival.baseMutationId);
    competitors = versions.filter((version) => version === arrival || remaining.includes(version));
  }
  return competitors;
}
