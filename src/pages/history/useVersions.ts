import { includeUnsentVersion, type Version } from '../../domain/history/versions';
import type { RecordContent, RecordType, StoredRecord } from '../../domain/records/recordTypes';
import { useAppSelector } from '../../redux/hooks';
import { useListVersionsQuery } from '../../redux/recordVersionsApi';
import { selectRecord } from '../../redux/selectors/records';
import { selectSyncStatus } from '../../redux/selectors/sync';

export interface VersionsResult {
  record: StoredRecord | undefined;
  /** The record, or the last content of a deleted one. */
  latestContent: RecordContent | null | undefined;
  /** Undefined until the server has answered. */
  versions: readonly Version[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => void;
}

/** A record's versions, the current one first. They are loaded again after each sync. */
export function useVersions(type: RecordType, id: string): VersionsResult {
  const record = useAppSelector((state) => selectRecord(state, type, id));
  const lastSyncedAt = useAppSelector((state) => selectSyncStatus(state).lastSyncedAt);
  const { data, error, isFetching, refetch } = useListVersionsQuery({ type, id, lastSyncedAt });
  return {
    record,
    latestContent: record ?? data?.find(({ content }) => content)?.content,
    versions: data && includeUnsentVersion(data, record),
    error,
    isFetching,
    refetch: () => void refetch(),
  };
}
