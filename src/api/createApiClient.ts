import type { AxiosResponse } from 'axios';

import type { User } from '../domain/records/recordTypes';
import type {
  AuthResponse,
  Feedback,
  LoginRequest,
  Notice,
  ProfileChanges,
  RecordWrite,
  ResetConfirmation,
  ResetRequest,
  Revision,
  SyncPage,
} from './apiTypes';
import {
  createRequestSender,
  type ApiRequest,
  type RequestSenderOptions,
} from './createRequestSender';

/** One function per route. Each rejects with an `ApiError`. */
export interface ApiClient {
  signUp: (request: LoginRequest) => Promise<AuthResponse>;
  logIn: (request: LoginRequest) => Promise<AuthResponse>;
  logOut: () => Promise<void>;
  requestPasswordReset: (request: ResetRequest) => Promise<void>;
  confirmPasswordReset: (request: ResetConfirmation) => Promise<void>;
  getAccount: () => Promise<User>;
  updateAccount: (changes: ProfileChanges) => Promise<User>;
  deleteAccount: (password: string) => Promise<void>;
  pullRecords: (cursor: string | null) => Promise<SyncPage>;
  /** Null `data` deletes the record. Resolves once the server has acknowledged this mutation. */
  writeRecord: (type: string, id: string, write: RecordWrite) => Promise<void>;
  listRevisions: (type: string, id: string) => Promise<Revision[]>;
  uploadMedia: (form: FormData, options?: { timeout: number }) => Promise<void>;
  downloadMedia: (mediaId: string, options?: { timeout: number }) => Promise<Uint8Array>;
  listNotices: () => Promise<Notice[]>;
  markNoticeRead: (id: string) => Promise<void>;
  sendFeedback: (feedback: Feedback) => Promise<void>;
}

function hasStatus(expectedStatus: number): ApiRequest['isExpected'] {
  return ({ status }) => status === expectedStatus;
}

function hasFields(...names: string[]): ApiRequest['isExpected'] {
  return ({ data }) => names.every((name) => data?.[name] !== undefined);
}

function isImage({ headers }: AxiosResponse): boolean {
  return /^image\/(jpeg|png)/.test(String(headers['content-type']));
}

function getRecordPath(type: string, id: string): string {
  return `/records/${encodeURIComponent(type)}/${encodeURIComponent(id)}`;
}

export function createApiClient(options: RequestSenderOptions): ApiClient {
  const send = createRequestSender(options);
  const isSession = hasFields('token', 'user');
  const isUser = hasFields('id', 'email');

  function postPublic<Body>(
    url: string,
    data: object,
    isExpected: ApiRequest['isExpected'],
  ): Promise<Body> {
    return send({ method: 'POST', url, data, isPublic: true, isExpected });
  }

  return {
    signUp: (request) => postPublic('/auth/signup', request, isSession),
    logIn: (request) => postPublic('/auth/login', request, isSession),
    logOut: () => send({ method: 'POST', url: '/auth/logout', isExpected: hasStatus(204) }),
    requestPasswordReset: (request) => postPublic('/auth/reset', request, hasStatus(202)),
    confirmPasswordReset: (request) => postPublic('/auth/reset/confirm', request, hasStatus(204)),

    getAccount: () => send({ url: '/account', isExpected: isUser }),
    updateAccount: (data) => send({ method: 'PATCH', url: '/account', data, isExpected: isUser }),
    deleteAccount: (password) =>
      send({ method: 'DELETE', url: '/account', data: { password }, isExpected: hasStatus(204) }),

    pullRecords: (cursor) =>
      send({
        url: '/sync',
        params: { since: cursor },
        isExpected: hasFields('records', 'hasMore', 'serverTime'),
      }),
    writeRecord: (type, id, { updatedAt, mutationId, baseMutationId, data }) => {
      const mutation = { updatedAt, mutationId, baseMutationId };
      return send({
        url: getRecordPath(type, id),
        ...(data
          ? { method: 'PUT', data: { ...mutation, data } }
          : { method: 'DELETE', params: mutation }),
        isExpected: (response) => response.data?.mutationId === mutationId,
      });
    },
    listRevisions: async (type, id) => {
      const url = `${getRecordPath(type, id)}/revisions`;
      const body = await send<{ revisions: Revision[] }>({
        url,
        isExpected: hasFields('revisions'),
      });
      return body.revisions;
    },

    uploadMedia: (form, options) =>
      send({ method: 'POST', url: '/media', data: form, ...options, isExpected: hasFields('url') }),
    downloadMedia: async (mediaId, options) => {
      const url = `/media/${encodeURIComponent(mediaId)}`;
      return new Uint8Array(
        await send<ArrayBuffer>({
          url,
          responseType: 'arraybuffer',
          ...options,
          isExpected: isImage,
        }),
      );
    },

    listNotices: async () => {
      const body = await send<{ notices: Notice[] }>({
        url: '/notices',
        isExpected: hasFields('notices'),
      });
      return body.notices;
    },
    markNoticeRead: (id) =>
      send({ method: 'POST', url: `/notices/${id}/read`, isExpected: hasStatus(204) }),
    sendFeedback: (data) =>
      send({ method: 'POST', url: '/feedback', data, isExpected: hasStatus(201) }),
  };
}
