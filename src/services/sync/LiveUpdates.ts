import type { Services } from '../Services';
import { isJsonObject, parseJson } from '../storage/parseJson';
import { RetryTimer } from './RetryTimer';

interface LiveUpdatesOptions {
  services: Pick<Services, 'apiUrl' | 'openSocket'>;
  token: string;
  onOpen: () => void;
  /** Called for a change on the server, and when an open socket closes, as on a revocation. */
  onHint: () => void;
}

/** Keeps a socket open while it is started. Sync is correct without it, only slower. */
export class LiveUpdates {
  private readonly retryTimer = new RetryTimer();
  private disconnect: (() => void) | null = null;

  constructor(private readonly options: LiveUpdatesOptions) {}

  start(): void {
    if (!this.disconnect) this.connect();
  }

  stop(): void {
    this.retryTimer.reset();
    this.disconnect?.();
    this.disconnect = null;
  }

  private connect(): void {
    const { services, token, onOpen, onHint } = this.options;
    const url = `${services.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
    let state: 'connecting' | 'open' | 'closed' = 'connecting';

    const socket = services.openSocket(url, token, {
      onOpen: () => {
        if (state === 'closed') return;
        state = 'open';
        this.retryTimer.reset();
        onOpen();
      },
      onMessage: (text) => {
        const message = parseJson(text);
        if (state === 'open' && isJsonObject(message) && message.type === 'changed') onHint();
      },
      onClose: () => {
        if (state === 'closed') return;
        if (state === 'open') onHint();
        state = 'closed';
        this.retryTimer.schedule(() => this.connect());
      },
    });
    this.disconnect = () => {
      state = 'closed';
      socket.close();
    };
  }
}
