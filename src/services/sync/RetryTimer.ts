const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export class RetryTimer {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS);
    this.attemptCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, maxDelayMs * (0.5 + Math.random() / 2));
  }

  /** Cancels the scheduled retry and returns to the first delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.attemptCount = 0;
  }
}
