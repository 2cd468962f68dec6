import type { AppThunk } from '../store';

/** Resolves after a whole cycle that began after this call, or rejects with its error. */
export function syncNow(): AppThunk {
  return async (_dispatch, _getState, { sessions }) => sessions.getSession().sync.syncNow();
}

/** The foreground starts a cycle and opens the socket. The background closes the socket. */
export function setAppActive(isActive: boolean): AppThunk<void> {
  return (_dispatch, _getState, { sessions }) => sessions.setAppActive(isActive);
}
