import { getTimestamp, type Account, type RecordRow } from './FakeState';
import { HttpError } from './HttpError';
import type { Routes } from './router';
import { requireSession } from './sessions';

const PAGE_SIZE = 500;

function readLastVersion(account: Account, cursor: string | null): number {
  if (cursor === null) {
    return 0;
  }
  const [lastVersion, headVersion, cursorToken] = cursor.split('.');
  const head = account.revisions[Number(headVersion) - 1];
  if (!head || head.cursorToken !== cursorToken) {
    throw new HttpError('cursor_invalid', `since (${cursor}) names an unknown revision`);
  }
  return Number(lastVersion);
}

function formatCursor({ revisions }: Account, lastRow: RecordRow): string {
  return `${lastRow.version}.${revisions.length}.${revisions.at(-1)?.cursorToken}`;
}

function serializeRow({ winner, version, hasConflict }: RecordRow): object {
  const { type, id, updatedAt, mutationId, data } = winner;
  return { type, id, version, updatedAt, mutationId, hasConflict, data };
}

export const syncRoutes: Routes = {
  'GET /sync': (state, request) => {
    const { account } = requireSession(state, request);
    const cursor = request.query.get('since');
    const lastVersion = readLastVersion(account, cursor);
    const changedRows = [...account.records.values()]
      .filter(({ version }) => version > lastVersion)
      .sort((first, second) => first.version - second.version);
    const page = changedRows.slice(0, PAGE_SIZE);
    const lastRow = page.at(-1);
    return {
      status: 200,
      body: {
        records: page.map(serializeRow),
        cursor: lastRow ? formatCursor(account, lastRow) : cursor,
        hasMore: changedRows.length > PAGE_SIZE,
        serverTime: getTimestamp(state),
      },
    };
  },
};
