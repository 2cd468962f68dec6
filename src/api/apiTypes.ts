import type { components } from './schema';

type Schemas = components['schemas'];

export type LoginRequest = Schemas['LoginRequest'];
export type AuthResponse = Schemas['AuthResponse'];
export type ResetRequest = Schemas['PasswordResetRequest'];
export type ResetConfirmation = Schemas['ConfirmPasswordResetRequest'];
export type ProfileChanges = Schemas['UpdateAccountRequest'];
export type Notice = Schemas['Notice'];
export type Feedback = Schemas['FeedbackRequest'];
export type Revision = Schemas['Revision'];
export type SyncRow = Schemas['SyncRecord'];
export type SyncPage = Schemas['SyncResponse'];

/** `data` may be of a record type from a later release, or null for a deletion. */
export type RecordWrite = Omit<Schemas['PutRecordRequest'], 'data'> & { data: object | null };
