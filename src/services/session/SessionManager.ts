import { ApiError } from '../../api/ApiError';
import type { AuthResponse } from '../../api/apiTypes';
import { createApiClient, type ApiClient } from '../../api/createApiClient';
import { deleteUnusedPhotos } from '../photos/photoFiles';
import type { Services } from '../Services';
import { createLock } from '../storage/createLock';
import { loadUserData } from '../storage/loadUserData';
import { throwStorageError } from '../storage/StorageError';
import { UserStorage, type UserStorageListener } from '../storage/UserStorage';
import { SyncClient, type SyncActivity } from '../sync/SyncClient';
import { removeAllUserData, removeSyncedData } from './removeUserData';
import {
  loadStoredSession,
  removeStoredSession,
  saveStoredSession,
  type StoredSession,
} from './storedSession';

/** One sign-in. Its storage and requests stop working when it ends. */
export interface Session {
  services: Services;
  token: string;
  api: ApiClient;
  storage: UserStorage;
  sync: SyncClient;
  requests: AbortController;
}

export interface SessionListener extends UserStorageListener {
  onSessionStart: (storage: UserStorage) => void;
  /** `reason` is the server's error code, or null if the user signed out. */
  onSessionEnd: (reason: string | null) => void;
  onActivityChange: (changes: Partial<SyncActivity>) => void;
}

type DataRemoval = (services: Services, storage: UserStorage) => Promise<void>;

/** Starts and ends sessions, one change at a time. */
export class SessionManager {
  /** Sends the token of whichever session is current. */
  readonly api: ApiClient;
  private readonly lock = createLock();
  private session: Session | null = null;
  private isAppActive = true;

  constructor(
    private readonly services: Services,
    private readonly listener: SessionListener,
  ) {
    this.api = this.createApi(() => this.session?.token);
  }

  getSession(): Session {
    if (this.session) return this.session;
    throw new ApiError({ code: 'unauthorized', message: 'No user is signed in' });
  }

  /** Opens the stored session, if there is one, without using the network. */
  resume(): Promise<void> {
    return this.lock(async () => {
      await this.close();
      const stored = await loadStoredSession(this.services);
      if (stored) await this.open(stored);
      else this.listener.onSessionEnd(null);
    });
  }

  start(response: AuthResponse, { isNewAccount }: { isNewAccount: boolean }): Promise<void> {
    return this.lock(async () => {
      await this.close();
      await this.open(await saveStoredSession(this.services, response, isNewAccount));
    }).catch(throwStorageError);
  }

  /** Stops syncing and leaves the session stored. */
  suspend(): Promise<void> {
    return this.lock(() => this.close());
  }

  async signOut(): Promise<void> {
    const { token } = this.getSession();
    await this.end(token, null, removeSyncedData);
    // Signing out must work offline. The token is already gone from the phone.
    await this.createApi(() => token)
      .logOut()
      .catch(() => undefined);
  }

  async deleteAccount(password: string): Promise<void> {
    const { token } = this.getSession();
    await this.api.deleteAccount(password);
    await this.end(token, null, removeAllUserData);
  }

  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    this.session?.sync.setAppActive(isAppActive);
  }

  private createApi(getToken: () => string | undefined, signal?: AbortSignal): ApiClient {
    return createApiClient({
      services: this.services,
      getToken,
      signal,
      onTokenRefused: (token, code) => {
        // Only a deletion erases data. A restore can make a living account look unknown.
        const removeData = code === 'account_deleted' ? removeAllUserData : undefined;
        // If the token cannot be removed now, the next launch is refused and tries again.
        this.end(token, code, removeData).catch(() => undefined);
      },
    });
  }

  private async open({ token, profile }: StoredSession): Promise<void> {
    const { services, listener } = this;
    const data = await loadUserData(services.storage, profile);
    const storage = new UserStorage(services.storage, data, listener);
    const requests = new AbortController();
    const api = this.createApi(() => token, requests.signal);
    const { onActivityChange } = listener;
    const sync = new SyncClient({ services, token, api, storage, onActivityChange });
    const session = { services, token, api, storage, sync, requests };
    // No form is open yet, so an unused photo is abandoned. A failure only delays the clean-up.
    await deleteUnusedPhotos(session).catch(() => undefined);

    this.session = session;
    listener.onSessionStart(storage);
    sync.start(this.isAppActive);
  }

  private async close(): Promise<void> {
    if (!this.session) return;
    const { sync, requests, storage } = this.session;
    this.session = null;
    sync.stop();
    requests.abort();
    await storage.close();
  }

  /** Does nothing if `token` has been replaced, so a late 401 cannot end a newer session. */
  private end(token: string, reason: string | null, removeData?: DataRemoval): Promise<void> {
    return this.lock(async () => {
      if (this.session?.token !== token) return;
      const { storage } = this.session;
      await this.close();
      try {
        await removeStoredSession(this.services);
        await removeData?.(this.services, storage);
      } finally {
        this.listener.onSessionEnd(reason);
      }
    }).catch(throwStorageError);
  }
}
