import { getErrorCode } from '../../api/ApiError';
import type { Services } from '../Services';
import { createLock } from '../storage/createLock';
import { LiveUpdates } from './LiveUpdates';
import { RetryTimer } from './RetryTimer';
import { runSyncCycle } from './runSyncCycle';
import type { SyncContext } from './SyncContext';

export interface SyncActivity {
  isOnline: boolean;
  isSyncing: boolean;
  /** The failure of the last cycle. */
  errorCode: string | null;
  /** How far the phone's clock is ahead of the server's. */
  clockOffsetMs: number | null;
}

interface SyncClientOptions extends Pick<SyncContext, 'api' | 'storage'> {
  services: Services;
  token: string;
  onActivityChange: (changes: Partial<SyncActivity>) => void;
}

/** Decides when a cycle runs: one at a time, on each trigger, and with backoff after a failure. */
export class SyncClient {
  private readonly lock = createLock();
  private readonly retryTimer = new RetryTimer();
  private readonly liveUpdates: LiveUpdates;
  private waitingCycle: Promise<void> | null = null;
  private unsubscribeFromNetwork: (() => void) | undefined;
  private isOnline: boolean | null = null;
  private isAppActive = false;
  private isStopped = false;
  private hasLastCycleFailed = false;

  constructor(private readonly options: SyncClientOptions) {
    this.liveUpdates = new LiveUpdates({
      services: options.services,
      token: options.token,
      onOpen: () => this.requestSync(),
      // A failing cycle's own pushes cause hints, and following those would defeat the backoff.
      onHint: () => {
        if (!this.hasLastCycleFailed) this.requestSync();
      },
    });
  }

  /** The first report of the network status starts the first cycle. */
  start(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    this.unsubscribeFromNetwork = this.options.services.network.subscribe((isOnline) => {
      if (isOnline === this.isOnline) return;
      this.isOnline = isOnline;
      this.reportActivity({ isOnline });
      this.applyConditions();
      this.requestSync();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromNetwork?.();
    this.applyConditions();
  }

  setAppActive(isAppActive: boolean): void {
    if (isAppActive === this.isAppActive) return;
    this.isAppActive = isAppActive;
    this.applyConditions();
    if (isAppActive) this.requestSync();
  }

  /** Starts a cycle in the background, unless the phone is known to be offline. */
  requestSync(): void {
    // A failure is reported through `onActivityChange`.
    if (this.isOnline !== false) this.syncNow().catch(() => undefined);
  }

  /** Settles after a whole cycle that began after this call. */
  syncNow(): Promise<void> {
    this.waitingCycle ??= this.lock(() => {
      this.waitingCycle = null;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  private canStayConnected(): boolean {
    return this.isAppActive && this.isOnline !== false && !this.isStopped;
  }

  private applyConditions(): void {
    this.retryTimer.reset();
    if (this.canStayConnected()) this.liveUpdates.start();
    else this.liveUpdates.stop();
  }

  private reportActivity(changes: Partial<SyncActivity>): void {
    if (!this.isStopped) this.options.onActivityChange(changes);
  }

  private finishCycle(errorCode: string | null, needsRetry: boolean): void {
    this.reportActivity({ isSyncing: false, errorCode });
    if (needsRetry && this.canStayConnected()) this.retryTimer.schedule(() => this.requestSync());
    else this.retryTimer.reset();
  }

  private async runCycle(): Promise<void> {
    this.reportActivity({ isSyncing: true });
    try {
      const { errorCode, needsRetry } = await runSyncCycle({
        ...this.options,
        onClockOffset: (clockOffsetMs) => this.reportActivity({ clockOffsetMs }),
      });
      this.hasLastCycleFailed = false;
      this.finishCycle(errorCode, needsRetry);
    } catch (error) {
      this.hasLastCycleFailed = true;
      this.finishCycle(getErrorCode(error), true);
      throw error;
    }
  }
}
