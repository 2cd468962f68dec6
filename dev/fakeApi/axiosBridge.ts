import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { FakeRequest, FakeResponse } from './router';

export function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(axios.getUri({ url: config.url, params: config.params }), 'http://fake');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: url.searchParams,
    token: /^Bearer (.+)$/.exec(String(config.headers.get('Authorization')))?.[1],
    body: config.data,
  };
}

function encodeBody({ body, file }: FakeResponse, config: InternalAxiosRequestConfig): unknown {
  const text = body ? JSON.stringify(body) : '';
  if (config.responseType === 'arraybuffer') {
    return new Uint8Array(file?.bytes ?? new TextEncoder().encode(text)).buffer;
  }
  return file ? new TextDecoder().decode(file.bytes) : text;
}

/** Throws for a status that `config.validateStatus` refuses, as an axios adapter must. */
export function toAxiosResponse(
  fakeResponse: FakeResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const { status, file } = fakeResponse;
  const response = {
    status,
    statusText: '',
    headers: { 'content-type': file?.contentType ?? 'application/json' },
    data: encodeBody(fakeResponse, config),
    config,
  };
  if (config.validateStatus && !config.validateStatus(status)) {
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
  }
  return response;
}
