import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { ThunkExtra } from './store';

/** Calls the typed client from a `queryFn`, and returns the result in RTK Query's shape. */
export async function runQuery<Data>(
  extra: unknown,
  request: (api: ApiClient) => Promise<Data>,
): Promise<{ data: Data } | { error: { code: string } }> {
  try {
    return { data: await request((extra as ThunkExtra).api) };
  } catch (error) {
    return { error: { code: error instanceof ApiError ? error.code : 'unknown' } };
  }
}
