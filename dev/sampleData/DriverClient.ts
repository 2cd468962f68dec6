import axios, { type AxiosInstance } from 'axios';

import { getPhotoUrl } from '../../src/domain/records/photoUrls';
import type { RecordType, User } from '../../src/domain/records/recordTypes';
import type { Services } from '../../src/services/Services';
import type { SampleRecord } from './recordBuilders';

/** The real server, with axios's default adapter, or the fake API. */
export type ApiTarget = Pick<Services, 'apiUrl'> & Partial<Pick<Services, 'httpAdapter'>>;

export interface Credentials {
  email: string;
  password: string;
}

export type Profile = Pick<User, 'displayName' | 'businessName'>;

type ServerRecord<T extends RecordType = RecordType> = SampleRecord<T> & {
  version: number;
  updatedAt: number;
  mutationId: string;
  hasConflict: boolean;
};

interface SyncPage {
  records: (Omit<ServerRecord, 'data'> & { data: object | null })[];
  cursor: string | null;
  hasMore: boolean;
}

/** Older than any write from the app, so that a test's clock can be set to any date. */
const SEED_UPDATED_AT = Date.parse('2020-01-01T00:00:00Z');

export function createHttpClient(
  { apiUrl, httpAdapter }: ApiTarget,
  token?: string,
): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export function generateCredentials(): Credentials {
  const email = `driver-${crypto.randomUUID().slice(0, 8)}@example.com`;
  return { email, password: 'test-password' };
}

/** One signed-in session, for arranging and inspecting an account through the API. */
export class DriverClient implements Credentials {
  readonly http: AxiosInstance;

  private constructor(
    target: ApiTarget,
    readonly email: string,
    readonly password: string,
    readonly token: string,
    public user: User,
  ) {
    this.http = createHttpClient(target, token);
  }

  static signUp(target: ApiTarget, credentials = generateCredentials()): Promise<DriverClient> {
    return DriverClient.authenticate(target, '/auth/signup', credentials);
  }

  static signIn(target: ApiTarget, credentials: Credentials): Promise<DriverClient> {
    return DriverClient.authenticate(target, '/auth/login', credentials);
  }

  private static async authenticate(
    target: ApiTarget,
    path: string,
    { email, password }: Credentials,
  ): Promise<DriverClient> {
    const { data } = await createHttpClient(target).post<{ token: string; user: User }>(path, {
      email,
      password,
    });
    return new DriverClient(target, email, password, data.token, data.user);
  }

  async updateProfile(profile: Partial<Profile>): Promise<void> {
    this.user = (await this.http.patch<User>('/account', profile)).data;
  }

  /** To replace a record that already exists, pass a later `updatedAt`. */
  async putRecords(records: readonly SampleRecord[], updatedAt = SEED_UPDATED_AT): Promise<void> {
    for (const { type, id, data } of records) {
      const mutation = { updatedAt, mutationId: crypto.randomUUID(), baseMutationId: null };
      await this.http.put(`/records/${type}/${id}`, { ...mutation, data }).catch((error) => {
        const reason = JSON.stringify(error.response?.data ?? error.message);
        throw new Error(`PUT /records/${type}/${id} failed: ${reason}`);
      });
    }
  }

  /** Every row of the account, tombstones included. */
  async pullRows(): Promise<SyncPage['records']> {
    const rows: SyncPage['records'] = [];
    let page: SyncPage | undefined;
    do {
      page = (await this.http.get<SyncPage>('/sync', { params: { since: page?.cursor } })).data;
      rows.push(...page.records);
    } while (page.hasMore);
    return rows;
  }

  /** The server's records of `type`, without deleted ones. */
  async listRecords<T extends RecordType>(type: T): Promise<ServerRecord<T>[]> {
    const rows = await this.pullRows();
    return rows.filter((row) => row.type === type && row.data !== null) as ServerRecord<T>[];
  }

  /** Stores a JPEG or PNG file, and returns the URL that a record holds. */
  async uploadPhoto(bytes: Uint8Array, mediaId: string = crypto.randomUUID()): Promise<string> {
    const formData = new FormData();
    formData.append('id', mediaId);
    formData.append('file', new Blob([new Uint8Array(bytes)]), 'photo');
    await this.http.post('/media', formData);
    return getPhotoUrl(mediaId);
  }
}
