import { ValidationError, type Schema } from 'yup';

import type { FakeState } from './FakeState';
import { HttpError, type ErrorCode } from './HttpError';

const MAX_JSON_BYTES = 64 * 1024;

export interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  token: string | undefined;
  /** JSON text, `FormData` or nothing. */
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: object;
  file?: { contentType: string; bytes: Uint8Array };
}

type Handler = (
  state: FakeState,
  request: FakeRequest,
  pathParameters: string[],
) => FakeResponse | Promise<FakeResponse>;

/** Keyed by method and path template, such as `GET /media/{id}`. */
export type Routes = Record<string, Handler>;

/** Returns the response of the matching route. Throws `HttpError`. */
export async function routeRequest(
  routes: Routes,
  state: FakeState,
  request: FakeRequest,
): Promise<FakeResponse> {
  const matches = Object.entries(routes).flatMap(([route, handler]) => {
    const [method, template = ''] = route.split(' ');
    const match = new RegExp(`^${template.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(request.path);
    return match ? [{ method, handler, parameters: match.slice(1).map(decodeURIComponent) }] : [];
  });
  const match = matches.find(({ method }) => method === request.method);
  if (!match) {
    const code = matches.length > 0 ? 'method_not_allowed' : 'not_found';
    throw new HttpError(code, `No route matches ${request.method} ${request.path}`);
  }
  return match.handler(state, request, match.parameters);
}

function parseJson(text: string): unknown {
  if (new TextEncoder().encode(text).length > MAX_JSON_BYTES) {
    throw new HttpError('payload_too_large', `The body exceeds ${MAX_JSON_BYTES} bytes`);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError('invalid_request', 'The body is not JSON');
  }
}

export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
  errorCode: ErrorCode = 'validation_failed',
): Value {
  try {
    return schema.validateSync(input);
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new HttpError(errorCode, `${error.path} is invalid`, error.path);
    }
    throw error;
  }
}

export function readJsonBody<Value>(
  request: FakeRequest,
  schema: Schema<Value>,
  errorCode?: ErrorCode,
): Value {
  return validateInput(schema, parseJson(String(request.body)), errorCode);
}
