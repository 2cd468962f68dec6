import type { Notice } from '../api/apiTypes';
import { runQuery } from './runQuery';
import { serverApi } from './serverApi';

export const { useListNoticesQuery, useMarkNoticeReadMutation } = serverApi
  .enhanceEndpoints({ addTagTypes: ['Notices'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotices: build.query<Notice[], void>({
        queryFn: (_argument, { extra }) => runQuery(extra, (api) => api.listNotices()),
        providesTags: ['Notices'],
      }),
      markNoticeRead: build.mutation<null, string>({
        queryFn: (noticeId, { extra }) =>
          runQuery<null>(extra, (api) => api.markNoticeRead(noticeId).then(() => null)),
        invalidatesTags: (_result, error) => (error ? [] : ['Notices']),
      }),
    }),
  });
