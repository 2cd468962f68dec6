import type { AppThunk } from '../store';

/** Stores a JSON value for the current user, on this phone only. Undefined removes it. */
export function setLocalValue(name: string, value: unknown): AppThunk {
  return async (_dispatch, _getState, { sessions }) =>
    sessions.getSession().storage.setLocalValue(name, value);
}
