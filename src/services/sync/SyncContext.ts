import type { ApiClient } from '../../api/createApiClient';
import type { Services } from '../Services';
import type { UserStorage } from '../storage/UserStorage';

/** `api` and `storage` belong to one user and one token, so a cycle cannot reach another's. */
export interface SyncContext {
  services: Pick<Services, 'clock' | 'photoFiles'>;
  api: ApiClient;
  storage: UserStorage;
  /** Reports how far the phone's clock is ahead of the server's. */
  onClockOffset: (clockOffsetMs: number) => void;
}
