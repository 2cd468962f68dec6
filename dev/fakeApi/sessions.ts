import type { Account, FakeState, Session } from './FakeState';
import { HttpError } from './HttpError';
import type { FakeRequest } from './router';

export function createSession(state: FakeState, account: Account): Session {
  const session = { token: crypto.randomUUID(), account };
  state.sessionsByToken.set(session.token, session);
  return session;
}

export function requireSession(state: FakeState, request: FakeRequest): Session {
  const session = state.sessionsByToken.get(request.token ?? '');
  if (!session) {
    throw new HttpError('unauthorized', 'The bearer token is missing or revoked');
  }
  if (session.account.isDeleted) {
    throw new HttpError('account_deleted', 'The account was deleted');
  }
  return session;
}

export function listSessions(state: FakeState, account: Account): Session[] {
  return [...state.sessionsByToken.values()].filter((session) => session.account === account);
}

export function revokeSession(state: FakeState, { token }: Session): void {
  state.sessionsByToken.delete(token);
  [...state.sockets].filter((socket) => socket.token === token).forEach(({ close }) => close());
}
