import type { ComponentType } from 'react';

export interface TokenStore {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  multiGet: (keys: readonly string[]) => Promise<readonly [string, string | null][]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and with each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

export interface Haptics {
  playSelection: () => void;
  playResult: (result: 'success' | 'warning' | 'error') => void;
}

export interface SystemSettings {
  /** The phone's preferred language, as an ISO 639 code. */
  getLanguageCode: () => string | null;
  isScreenReaderEnabled: () => Promise<boolean>;
  openAppSettings: () => Promise<void>;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
}

export type SocketFactory = (
  url: string,
  token: string,
  listeners: SocketListeners,
) => { close: () => void };

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** Epoch milliseconds. The picker shows this and `maximum` in Japan time. */
  value: number;
  maximum?: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
