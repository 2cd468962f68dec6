import type { CreateAxiosDefaults } from 'axios';

import type {
  Clock,
  DatePicker,
  Haptics,
  KeyValueStorage,
  NetworkStatus,
  SocketFactory,
  SystemSettings,
  TokenStore,
} from './device/core';
import type { ExportFiles, Printing, Sharing } from './device/documents';
import type { Notifications } from './device/notifications';
import type { ImagePicker, PhotoFiles } from './device/photos';

/** Everything that the app takes from the device. The entry point supplies it to `<App>`. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
  openSocket: SocketFactory;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  network: NetworkStatus;
  clock: Clock;
  /** Returns a random lower-case UUID. */
  generateId: () => string;
  /** The splash screen stays until this is called. Later calls do nothing. */
  hideSplashScreen: () => void;
  haptics: Haptics;
  systemSettings: SystemSettings;
  DatePicker: DatePicker;
  notifications: Notifications;
  imagePicker: ImagePicker;
  photoFiles: PhotoFiles;
  exportFiles: ExportFiles;
  sharing: Sharing;
  printing: Printing;
}
