import type { DatePicker } from '../../../src/services/device/core';
import type { Services } from '../../../src/services/Services';
import { createMemoryClock } from '../createMemoryClock';
import { createMemoryDocuments } from '../createMemoryDocuments';
import { createMemoryNotifications } from '../createMemoryNotifications';
import { createMemoryPhotoFiles } from '../createMemoryPhotoFiles';
import {
  createMemoryServices,
  createMemorySystemSettings,
  type MemoryServices,
} from '../createMemoryServices';
import { createMemoryStorage } from '../createMemoryStorage';
import { createMemoryTokenStore } from '../createMemoryTokenStore';
import type { Table } from '../Table';
import { BrowserDatePicker } from './BrowserDatePicker';
import { downloadFile, openPrintDialog } from './browserDocuments';
import { selectImageFiles } from './selectImageFiles';

export type BrowserServices = Omit<MemoryServices, 'DatePicker'> & { DatePicker: DatePicker };

type ApiConnection = Pick<Services, 'apiUrl' | 'httpAdapter' | 'openSocket'>;

declare global {
  interface Window {
    /** The preview's stand-ins, for Playwright. It is set before the app first renders. */
    keirokuPreview: BrowserServices;
  }
}

export async function createBrowserServices(
  connection: ApiConnection,
  openTable: <Value>(name: string) => Promise<Table<Value>>,
): Promise<BrowserServices> {
  const clock = createMemoryClock();
  const services = createMemoryServices({
    ...connection,
    ...createMemoryDocuments({ onShare: downloadFile, onPrint: openPrintDialog }),
    clock,
    tokenStore: createMemoryTokenStore(await openTable('token')),
    storage: createMemoryStorage(await openTable('storage')),
    photoFiles: createMemoryPhotoFiles(await openTable('photos')),
    notifications: createMemoryNotifications(clock, await openTable('notifications')),
    systemSettings: createMemorySystemSettings(new Intl.Locale(navigator.language).language),
  });
  services.imagePicker.selectImages = selectImageFiles;

  const updateNetwork = (): void => services.network.setOnline(navigator.onLine);
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  updateNetwork();

  return { ...services, DatePicker: BrowserDatePicker };
}
