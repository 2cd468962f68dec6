import type { LoginRequest } from '../../api/apiTypes';
import type { User } from '../../domain/records/recordTypes';
import { profileSchema } from '../../domain/validation/accountSchemas';
import {
  loadPreferences,
  savePreferences,
  type Preferences,
} from '../../services/storage/deviceState';
import { applyProfileChanges } from '../../services/sync/syncProfile';
import { selectPreferences } from '../selectors/session';
import { launchFailed, launchStarted, preferencesChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../store';

/** Loads the phone's data and starts syncing. A failure sets the status `failed`; call it again. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { services, sessions }) => {
    dispatch(launchStarted());
    try {
      dispatch(preferencesChanged(await loadPreferences(services.storage)));
      await sessions.resume();
    } catch {
      dispatch(launchFailed());
    }
  };
}

/** Undoes `startApp`: closes the socket and cancels the timers and requests. */
export function stopApp(): AppThunk {
  return (_dispatch, _getState, { sessions }) => sessions.suspend();
}

export function signIn({ email, password }: LoginRequest): AppThunk {
  return async (_dispatch, _getState, { api, sessions }) => {
    await sessions.start(await api.logIn({ email, password }), { isNewAccount: false });
  };
}

export function signUp({ email, password }: LoginRequest): AppThunk {
  return async (_dispatch, _getState, { api, sessions }) => {
    await sessions.start(await api.signUp({ email, password }), { isNewAccount: true });
  };
}

/** Keeps what has not synced. The caller tries `syncNow` first, and warns about what is left. */
export function signOut(): AppThunk {
  return (_dispatch, _getState, { sessions }) => sessions.signOut();
}

export function deleteAccount(password: string): AppThunk {
  return (_dispatch, _getState, { sessions }) => sessions.deleteAccount(password);
}

export function updateProfile(
  names: Partial<Pick<User, 'displayName' | 'businessName'>>,
): AppThunk {
  return async (_dispatch, _getState, { sessions }) => {
    const { storage, sync } = sessions.getSession();
    const { displayName, businessName } = profileSchema.validateSync(names);
    await storage.updateProfile((profile) =>
      applyProfileChanges(profile, {
        ...(names.displayName !== undefined && { displayName }),
        ...(names.businessName !== undefined && { businessName }),
      }),
    );
    sync.requestSync();
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { services }) => {
    await savePreferences(services.storage, { ...selectPreferences(getState()), ...changes });
    dispatch(preferencesChanged({ ...selectPreferences(getState()), ...changes }));
  };
}
