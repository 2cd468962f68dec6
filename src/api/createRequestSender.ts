import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';

import type { Services } from '../services/Services';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const TOKEN_REFUSAL_CODES = ['unauthorized', 'account_deleted'];

export interface RequestSenderOptions {
  services: Pick<Services, 'apiUrl' | 'httpAdapter'>;
  getToken: () => string | undefined;
  /** Called when the server refuses `token`, which may have been replaced since it was sent. */
  onTokenRefused: (token: string, code: string) => void;
  signal?: AbortSignal;
}

export interface ApiRequest extends AxiosRequestConfig {
  /** Sends no token, so a 401 (a failed login) does not end a session. */
  isPublic?: boolean;
  /** Tells the server's success from a captive portal's, which answers 200 to everything. */
  isExpected: (response: AxiosResponse) => boolean;
}

type RequestSender = <Body>(request: ApiRequest) => Promise<Body>;

function parseBinaryJson(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(strFromU8(new Uint8Array(bytes)));
  } catch {
    return null;
  }
}

function createResponseError(response: AxiosResponse, isBinary: boolean): ApiError {
  const { status } = response;
  const body = isBinary ? parseBinaryJson(response.data) : response.data;
  if (status >= 400 && typeof body?.code === 'string' && typeof body.message === 'string') {
    const { code, message, field } = body;
    return new ApiError({ code, message, status, field: field ?? undefined });
  }
  return new ApiError({
    code: status >= 502 && status <= 504 ? 'service_unavailable' : 'network',
    message: `The response with status ${status} is not from the Keiroku server`,
  });
}

function throwTransportError(error: unknown): never {
  const isTimeout = isAxiosError(error) && TIMEOUT_CODES.includes(error.code ?? '');
  throw new ApiError({ code: isTimeout ? 'timeout' : 'network', message: String(error) });
}

/** Returns a function that resolves with a response's body or rejects with an `ApiError`. */
export function createRequestSender(options: RequestSenderOptions): RequestSender {
  const { services, getToken, onTokenRefused, signal } = options;
  const http = create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return async ({ isPublic, isExpected, ...config }) => {
    const token = isPublic ? undefined : getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await http.request({ ...config, headers, signal }).catch(throwTransportError);
    if (response.status < 300 && isExpected(response)) return response.data;

    const error = createResponseError(response, config.responseType === 'arraybuffer');
    const isTokenRefused = error.status === 401 && TOKEN_REFUSAL_CODES.includes(error.code);
    if (token && isTokenRefused) onTokenRefused(token, error.code);
    throw error;
  };
}
