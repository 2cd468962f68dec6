import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type { Haptics, SystemSettings } from '../../src/services/device/core';
import type { Services } from '../../src/services/Services';
import { createMemoryClock, type MemoryClock } from './createMemoryClock';
import { createMemoryDatePicker, type MemoryDatePicker } from './createMemoryDatePicker';
import { createMemoryDocuments, type MemoryDocuments } from './createMemoryDocuments';
import { createMemoryImagePicker, type MemoryImagePicker } from './createMemoryImagePicker';
import { createMemoryNetwork, type MemoryNetwork } from './createMemoryNetwork';
import { createMemoryNotifications, type MemoryNotifications } from './createMemoryNotifications';
import { createMemoryPhotoFiles, type MemoryPhotoFiles } from './createMemoryPhotoFiles';
import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { createMemoryTokenStore } from './createMemoryTokenStore';

interface MemoryHaptics extends Haptics {
  readonly played: readonly string[];
}

interface MemorySystemSettings extends SystemSettings {
  languageCode: string | null;
  openCount: number;
}

interface InspectableServices extends MemoryDocuments {
  clock: MemoryClock;
  network: MemoryNetwork;
  storage: MemoryStorage;
  haptics: MemoryHaptics;
  systemSettings: MemorySystemSettings;
  DatePicker: MemoryDatePicker;
  notifications: MemoryNotifications;
  imagePicker: MemoryImagePicker;
  photoFiles: MemoryPhotoFiles;
}

export type MemoryServices = Omit<Services, keyof InspectableServices> & InspectableServices;

function createMemoryHaptics(): MemoryHaptics {
  const played: string[] = [];
  return {
    played,
    playSelection: () => void played.push('selection'),
    playResult: (result) => void played.push(result),
  };
}

export function createMemorySystemSettings(languageCode: string | null): MemorySystemSettings {
  const systemSettings: MemorySystemSettings = {
    languageCode,
    openCount: 0,
    getLanguageCode: () => systemSettings.languageCode,
    isScreenReaderEnabled: async () => false,
    async openAppSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

/** Without `adapter`, or while `network` is offline, requests fail as they do with no signal. */
function createHttpAdapter(network: MemoryNetwork, adapter: Services['httpAdapter']): AxiosAdapter {
  return async (config) => {
    if (!adapter || !network.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return getAdapter(adapter)(config);
  };
}

/**
 * A phone in memory, set to English. It reaches no server unless `overrides` has an `httpAdapter`.
 * To simulate a restart, start the app again with the same object.
 */
export function createMemoryServices(overrides: Partial<MemoryServices> = {}): MemoryServices {
  const { clock = createMemoryClock(), network = createMemoryNetwork() } = overrides;
  return {
    apiUrl: 'https://api.keiroku.test',
    appVersion: '0.0.0-dev',
    openSocket: () => ({ close: () => {} }),
    tokenStore: createMemoryTokenStore(),
    storage: createMemoryStorage(),
    generateId: () => crypto.randomUUID(),
    hideSplashScreen: () => {},
    haptics: createMemoryHaptics(),
    systemSettings: createMemorySystemSettings('en'),
    DatePicker: createMemoryDatePicker(),
    notifications: createMemoryNotifications(clock),
    imagePicker: createMemoryImagePicker(),
    photoFiles: createMemoryPhotoFiles(),
    ...createMemoryDocuments(),
    ...overrides,
    clock,
    network,
    httpAdapter: createHttpAdapter(network, overrides.httpAdapter),
  };
}
