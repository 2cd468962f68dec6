import type { User } from '../domain/records/recordTypes';

export type LoginRequest = { email: string; password: string };
export type AuthResponse = { token: string; user: User };
export type ResetRequest = { email: string; language?: 'ja' | 'en' };
export type ResetConfirmation = { email: string; code: string; password: string };
export type ProfileChanges = { displayName?: string; businessName?: string };
export type Notice = {
  id: string;
  category: 'legal' | 'update' | 'news';
  title: string;
  body: string;
  titleEn?: string | null;
  bodyEn?: string | null;
  publishedAt: string;
  readAt?: string | null;
};
export type Feedback = {
  id: string;
  type: 'bug' | 'request';
  text: string;
  screenshotUrl?: string | null;
  appVersion: string;
};
export type Revision = {
  mutationId: string;
  baseMutationId?: string | null;
  updatedAt: number;
  receivedAt: string;
  data?: object | null;
};
export type SyncRow = {
  type: string;
  id: string;
  version: number;
  updatedAt: number;
  mutationId: string;
  hasConflict: boolean;
  data?: object | null;
};
export type SyncPage = {
  records: SyncRow[];
  cursor?: string | null;
  hasMore: boolean;
  serverTime: string;
};
export type RecordWrite = {
  updatedAt: number;
  mutationId: string;
  baseMutationId?: string | null;
  data: object | null;
};
