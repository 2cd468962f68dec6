import type { KeyValueStorage } from '../device/core';
import { createLock } from './createLock';
import { isPendingEntry, listMediaIds, type RecordEntry } from './RecordEntry';
import { StorageError, throwStorageError } from './StorageError';
import {
  getRecordKey,
  getUserKey,
  LOCAL_VALUE_PREFIX,
  PHOTO_PREFIX,
  PROFILE_NAME,
  SYNC_STATE_NAME,
  type RecordRef,
} from './storageKeys';
import type { PhotoStatus, Profile, SyncState, UserData } from './UserData';

export interface RecordChange {
  entry: RecordEntry;
  previous?: RecordEntry;
  /** True until the server has the record and its photos. */
  isPending: boolean;
}

/** Each function is called after the change has been written. */
export interface UserStorageListener {
  onRecordsChange: (changes: RecordChange[]) => void;
  onPhotosChange: (photos: ReadonlyMap<string, PhotoStatus>) => void;
  onLocalValueChange: (name: string, value: unknown) => void;
  onProfileChange: (profile: Profile) => void;
  onSyncStateChange: (syncState: SyncState) => void;
}

/**
 * One user's stored data, with a copy in memory. Changes run one at a time and reach the copy
 * only after the write has succeeded. The functions that compute a change run inside the lock and
 * are synchronous, so they see the current data and cannot hold the lock across a network call.
 */
export class UserStorage {
  private readonly lock = createLock();
  private isClosed = false;
  // These two spare the sync cycle that follows each save a scan of the whole history.
  private readonly pendingEntries = new Map<string, RecordEntry>();
  private highestSeenVersion = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly data: UserData,
    private readonly listener: UserStorageListener,
  ) {
    data.records.forEach((entry, key) => this.indexEntry(key, entry));
  }

  getRecord(ref: RecordRef): RecordEntry | undefined {
    return this.data.records.get(getRecordKey(ref));
  }

  listRecords(): RecordEntry[] {
    return Array.from(this.data.records.values());
  }

  listPendingRecords(): RecordEntry[] {
    return Array.from(this.pendingEntries.values());
  }

  listRecordsAboveVersion(limit: number): RecordEntry[] {
    if (this.highestSeenVersion <= limit) return [];
    return this.listRecords().filter(({ version }) => version !== null && version > limit);
  }

  listRecordsWithPhotos(mediaIds: readonly string[]): RecordEntry[] {
    if (mediaIds.length === 0) return [];
    return this.listRecords().filter((entry) =>
      listMediaIds(entry).some((mediaId) => mediaIds.includes(mediaId)),
    );
  }

  isRecordPending(entry: RecordEntry): boolean {
    const isUploaded = (mediaId: string): boolean =>
      (this.data.photos.get(mediaId) ?? 'uploaded') === 'uploaded';
    return isPendingEntry(entry) || !listMediaIds(entry).every(isUploaded);
  }

  updateRecords(listChangedEntries: () => RecordEntry[]): Promise<void> {
    return this.runExclusive(async () => {
      const entries = listChangedEntries();
      if (entries.length === 0) return;
      await this.write(entries.map((entry) => [getRecordKey(entry), entry]));
      const changes = entries.map((entry) => this.describeChange(entry));
      for (const entry of entries) {
        const key = getRecordKey(entry);
        this.data.records.set(key, entry);
        this.indexEntry(key, entry);
      }
      this.listener.onRecordsChange(changes);
    });
  }

  /** An undefined `status` removes the entries. */
  setPhotoStatus(mediaIds: readonly string[], status: PhotoStatus | undefined): Promise<void> {
    return this.runExclusive(async () => {
      const changedIds = mediaIds.filter((mediaId) => this.data.photos.get(mediaId) !== status);
      if (changedIds.length === 0) return;
      const names = changedIds.map((mediaId) => PHOTO_PREFIX + mediaId);
      await (status ? this.write(names.map((name) => [name, status])) : this.remove(names));
      for (const mediaId of changedIds) {
        if (status) this.data.photos.set(mediaId, status);
        else this.data.photos.delete(mediaId);
      }
      this.listener.onPhotosChange(this.data.photos);
      const affectedEntries = this.listRecordsWithPhotos(changedIds);
      this.listener.onRecordsChange(affectedEntries.map((entry) => this.describeChange(entry)));
    });
  }

  /** An undefined `value` removes the entry. */
  setLocalValue(name: string, value: unknown): Promise<void> {
    return this.runExclusive(async () => {
      const storedName = LOCAL_VALUE_PREFIX + name;
      await (value === undefined ? this.remove([storedName]) : this.write([[storedName, value]]));
      this.data.localValues.set(name, value);
      this.listener.onLocalValueChange(name, value);
    });
  }

  updateProfile(getNextProfile: (profile: Profile) => Profile): Promise<void> {
    return this.runExclusive(async () => {
      const profile = getNextProfile(this.data.profile);
      if (JSON.stringify(profile) === JSON.stringify(this.data.profile)) return;
      await this.write([[PROFILE_NAME, profile]]);
      this.data.profile = profile;
      this.listener.onProfileChange(profile);
    });
  }

  updateSyncState(changes: Partial<SyncState>): Promise<void> {
    return this.runExclusive(async () => {
      const syncState = { ...this.data.syncState, ...changes };
      await this.write([[SYNC_STATE_NAME, syncState]]);
      this.data.syncState = syncState;
      this.listener.onSyncStateChange(syncState);
    });
  }

  /** Lets the queued changes finish and refuses later ones. */
  close(): Promise<void> {
    return this.lock(async () => {
      this.isClosed = true;
    });
  }

  private runExclusive(task: () => Promise<void>): Promise<void> {
    return this.lock(async () => {
      if (this.isClosed) throw new StorageError('The session that opened this storage has ended');
      await task();
    });
  }

  private indexEntry(key: string, entry: RecordEntry): void {
    if (isPendingEntry(entry)) this.pendingEntries.set(key, entry);
    else this.pendingEntries.delete(key);
    this.highestSeenVersion = Math.max(this.highestSeenVersion, entry.version ?? 0);
  }

  private describeChange(entry: RecordEntry): RecordChange {
    return { entry, previous: this.getRecord(entry), isPending: this.isRecordPending(entry) };
  }

  private getKey(name: string): string {
    return getUserKey(this.data.profile.user.id, name);
  }

  private write(values: [name: string, value: unknown][]): Promise<void> {
    return this.storage
      .multiSet(values.map(([name, value]) => [this.getKey(name), JSON.stringify(value)]))
      .catch(throwStorageError);
  }

  private remove(names: string[]): Promise<void> {
    return this.storage
      .multiRemove(names.map((name) => this.getKey(name)))
      .catch(throwStorageError);
  }
}
