import type { KeyValueStorage } from '../device/core';
import { isJsonObject, parseJson } from './parseJson';
import { StorageError, throwStorageError } from './StorageError';

/** A release that changes the stored format raises this and migrates the older formats. */
const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';
const PREFERENCES_KEY = 'preferences';
const SIGNED_IN_USER_KEY = 'signedInUserId';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'ja' | 'en';
}

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', language: 'system' };

/** Throws for data from a later release, which this release could damage. */
export async function checkFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = Number(await storage.getItem(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) {
    throw new StorageError(`Storage format ${storedVersion} is newer than ${FORMAT_VERSION}`);
  }
}

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const value = parseJson(await storage.getItem(PREFERENCES_KEY));
  return isJsonObject(value) ? { ...DEFAULT_PREFERENCES, ...value } : DEFAULT_PREFERENCES;
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)).catch(throwStorageError);
}

export function loadSignedInUserId(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(SIGNED_IN_USER_KEY);
}

export function saveSignedInUserId(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.multiSet([
    [FORMAT_VERSION_KEY, String(FORMAT_VERSION)],
    [SIGNED_IN_USER_KEY, userId],
  ]);
}

export function removeSignedInUserId(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SIGNED_IN_USER_KEY);
}
