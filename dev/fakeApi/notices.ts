import { getTimestamp, type FakeState } from './FakeState';
import { HttpError } from './HttpError';
import type { Routes } from './router';
import { requireSession } from './sessions';

function listPublishedNotices(state: FakeState): FakeState['notices'] {
  return state.notices
    .filter(({ publishedAt }) => Date.parse(publishedAt) <= state.now())
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

export const noticeRoutes: Routes = {
  'GET /notices': (state, request) => {
    const { noticeReadTimes } = requireSession(state, request).account;
    const notices = listPublishedNotices(state).map((notice) => ({
      titleEn: null,
      bodyEn: null,
      ...notice,
      readAt: noticeReadTimes.get(notice.id) ?? null,
    }));
    return { status: 200, body: { notices } };
  },

  'POST /notices/{id}/read': (state, request, [id = '']) => {
    const { noticeReadTimes } = requireSession(state, request).account;
    if (!listPublishedNotices(state).some((notice) => notice.id === id)) {
      throw new HttpError('not_found', `No notice has the id ${id}`);
    }
    if (!noticeReadTimes.has(id)) {
      noticeReadTimes.set(id, getTimestamp(state));
    }
    return { status: 204 };
  },
};
