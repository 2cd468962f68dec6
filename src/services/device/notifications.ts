export type NotificationChannel = 'driving' | 'expiry' | 'reminder';

export type NotificationTrigger =
  | { type: 'date'; epochMs: number }
  /** In the phone's time zone. Weekday 0 is Sunday. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface NotificationRequest {
  /** Scheduling an id again replaces its earlier request. */
  id: string;
  /** The `driving` channel is exact on Android and time-sensitive on iOS. */
  channel: NotificationChannel;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  /** Passed to the listener of `subscribeToTaps`. */
  data: Record<string, string>;
}

export interface NotificationPermissions {
  status: 'granted' | 'denied' | 'undetermined';
  /** Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface Notifications {
  /** Creates or renames the Android channels. */
  configureChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  getPermissions: () => Promise<NotificationPermissions>;
  requestPermission: () => Promise<void>;
  requestExactAlarmPermission: () => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => () => void;
}
