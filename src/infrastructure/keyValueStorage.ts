import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/device/core';

const READ_BATCH_SIZE = 200;

/**
 * AsyncStorage removes duplicates among the keys of all concurrent reads in quadratic time, which
 * would slow each launch as records accumulate. Small batches, one after another, keep it linear.
 */
async function readInBatches(keys: readonly string[]): Promise<[string, string | null][]> {
  const entries: [string, string | null][] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    entries.push(...(await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))));
  }
  return entries;
}

export const keyValueStorage: KeyValueStorage = { ...AsyncStorage, multiGet: readInBatches };
