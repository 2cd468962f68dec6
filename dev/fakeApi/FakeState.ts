import type { RecordType, User } from '../../src/domain/records/recordTypes';
import type { SampleNotice } from '../sampleData/notices';

export interface Revision {
  type: RecordType;
  id: string;
  mutationId: string;
  baseMutationId: string | null;
  updatedAt: number;
  receivedAt: string;
  cursorToken: string;
  /** Null for a deletion. */
  data: object | null;
}

export interface RecordRow {
  winner: Revision;
  version: number;
  sessionToken: string;
  hasConflict: boolean;
}

export interface ResetCode {
  code: string;
  createdAt: number;
  remainingAttempts: number;
}

export interface Account {
  user: User;
  password: string;
  /** Oldest first. Only the last one is valid. */
  resetCodes: ResetCode[];
  /** Keyed by `<type>/<id>`. */
  records: Map<string, RecordRow>;
  /** The revision with version `n` has the index `n - 1`. */
  revisions: Revision[];
  media: Map<string, { contentType: string; bytes: Uint8Array }>;
  noticeReadTimes: Map<string, string>;
  isDeleted: boolean;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Feedback {
  id: string;
  userId: string;
  type: string;
  text: string;
  screenshotUrl?: string | null;
  appVersion: string;
}

export interface Session {
  token: string;
  account: Account;
}

export interface Socket {
  token: string;
  send: (text: string) => void;
  close: () => void;
}

export interface FakeState {
  now: () => number;
  accountsByEmail: Map<string, Account>;
  sessionsByToken: Map<string, Session>;
  sockets: Set<Socket>;
  notices: SampleNotice[];
  feedback: Feedback[];
  sentMail: Mail[];
}

export function createFakeState(now: () => number): FakeState {
  return {
    now,
    accountsByEmail: new Map(),
    sessionsByToken: new Map(),
    sockets: new Set(),
    notices: [],
    feedback: [],
    sentMail: [],
  };
}

export function getTimestamp(state: FakeState): string {
  return new Date(state.now()).toISOString();
}
