import type { ProfileChanges } from '../../api/apiTypes';
import type { Profile } from '../storage/UserData';
import type { SyncContext } from './SyncContext';

export function applyProfileChanges(
  { user, pendingChanges }: Profile,
  changes: ProfileChanges,
): Profile {
  return {
    user: {
      ...user,
      displayName: changes.displayName ?? user.displayName,
      businessName: changes.businessName ?? user.businessName,
    },
    pendingChanges: { ...pendingChanges, ...changes },
  };
}

/** Pushes the changed names, or takes the server's names if none has changed here. */
export async function syncProfile({ api, storage }: SyncContext): Promise<void> {
  const sentChanges = storage.data.profile.pendingChanges;
  const user = await (sentChanges ? api.updateAccount(sentChanges) : api.getAccount());
  await storage.updateProfile((profile) => {
    const wasEditedMeanwhile = profile.pendingChanges !== sentChanges;
    return wasEditedMeanwhile ? profile : { user, pendingChanges: null };
  });
}
