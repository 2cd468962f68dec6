import { createMemoryServices, type MemoryServices } from '../dev/standIns/createMemoryServices';
import { createAppStore, type AppStore } from '../src/redux/store';
import { startApp, stopApp } from '../src/redux/thunks/session';
import type { KeyValueStorage } from '../src/services/device/core';
import { parseRecordEntry, type RecordEntry } from '../src/services/storage/RecordEntry';
import type { FaultyNetwork } from './FaultyNetwork';
import type { Scenario } from './Scenario';

const MAX_WRITES_BEFORE_CRASH = 6;

/** One run of the app, from its launch to its crash. */
interface AppProcess {
  remainingWriteCount: number;
  hasCrashed: boolean;
}

function parseRow(key: string, text: string | undefined): RecordEntry | null {
  return parseRecordEntry(key.slice(key.indexOf('/') + 1), text ?? null);
}

/** The app's real data layer, on a phone whose app can crash between two storage writes. */
export class FaultyPhone {
  readonly services: MemoryServices;
  clockOffsetMs = 0;
  store: AppStore;
  private appProcess: AppProcess = { remainingWriteCount: Infinity, hasCrashed: false };

  constructor(
    private readonly scenario: Scenario,
    network: FaultyNetwork,
  ) {
    this.services = createMemoryServices({
      apiUrl: scenario.backend.apiUrl,
      httpAdapter: (request) => network.send(request),
    });
    this.store = this.createStore();
  }

  get hasCrashed(): boolean {
    return this.appProcess.hasCrashed;
  }

  scheduleCrash(): void {
    this.appProcess.remainingWriteCount = this.scenario.random.nextInteger(MAX_WRITES_BEFORE_CRASH);
  }

  cancelCrash(): void {
    this.appProcess.remainingWriteCount = Infinity;
  }

  async relaunch(): Promise<void> {
    await this.store.dispatch(stopApp());
    this.appProcess = { remainingWriteCount: Infinity, hasCrashed: false };
    this.store = this.createStore();
    await this.store.dispatch(startApp());
  }

  listStoredEntries(): RecordEntry[] {
    return [...this.services.storage.rows].flatMap(([key, text]) => parseRow(key, text) ?? []);
  }

  private createStore(): AppStore {
    return createAppStore({
      ...this.services,
      storage: this.createCrashingStorage(this.appProcess),
      clock: { now: () => Date.now() + this.clockOffsetMs },
    });
  }

  /** Writes key by key, so that a crash can also fall in the middle of a `multiSet`. */
  private createCrashingStorage(appProcess: AppProcess): KeyValueStorage {
    const { storage } = this.services;
    const { counts, oracle } = this.scenario;

    async function writeKey(key: string, text?: string): Promise<void> {
      if (appProcess.remainingWriteCount === 0 && !appProcess.hasCrashed) {
        appProcess.hasCrashed = true;
        counts.add('crashes between storage writes');
      }
      if (appProcess.hasCrashed) throw new Error('The app has crashed');
      appProcess.remainingWriteCount -= 1;

      const entry = parseRow(key, text);
      if (entry) oracle.noteStoredEntry(entry, parseRow(key, storage.rows.get(key)));
      await (text === undefined ? storage.removeItem(key) : storage.setItem(key, text));
    }

    return {
      ...storage,
      setItem: writeKey,
      removeItem: writeKey,
      multiSet: async (rows) => {
        for (const [key, text] of rows) await writeKey(key, text);
      },
      multiRemove: async (keys) => {
        for (const key of keys) await writeKey(key);
      },
    };
  }
}
