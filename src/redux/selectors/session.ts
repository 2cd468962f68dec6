import type { User } from '../../domain/records/recordTypes';
import type { Preferences } from '../../services/storage/deviceState';
import type { SessionStatus } from '../slices/sessionSlice';
import type { RootState } from '../store';

export function selectSessionStatus(state: RootState): SessionStatus {
  return state.session.status;
}

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

/** The error code with which the server ended the last session. */
export function selectSignOutReason(state: RootState): string | null {
  return state.session.signOutReason;
}

export function selectPreferences(state: RootState): Preferences {
  return state.session.preferences;
}
