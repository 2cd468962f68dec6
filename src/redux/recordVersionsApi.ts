import type { Revision } from '../api/apiTypes';
import type { Version } from '../domain/history/versions';
import type { RecordContent, RecordType } from '../domain/records/recordTypes';
import { runQuery } from './runQuery';
import { serverApi } from './serverApi';

interface VersionsQuery {
  type: RecordType;
  id: string;
  /** Part of the cache key only: each sync may have added a version. */
  lastSyncedAt: number | null;
}

function toVersion(type: RecordType, { data, baseMutationId, ...revision }: Revision): Version {
  const content = data ? ({ type, data } as RecordContent) : null;
  return { ...revision, baseMutationId: baseMutationId ?? null, content };
}

export const { useListVersionsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listVersions: build.query<Version[], VersionsQuery>({
      queryFn: ({ type, id }, { extra }) =>
        runQuery(extra, async (api) => {
          const revisions = await api.listRevisions(type, id);
          return revisions.map((revision) => toVersion(type, revision));
        }),
      keepUnusedDataFor: 0,
    }),
  }),
});
