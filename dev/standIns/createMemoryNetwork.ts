import type { NetworkStatus } from '../../src/services/device/core';

export interface MemoryNetwork extends NetworkStatus {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
