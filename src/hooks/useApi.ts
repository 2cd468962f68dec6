import { useMemo } from 'react';

import type { ApiClient } from '../api/createApiClient';
import { useAppDispatch } from '../redux/hooks';

/** The store's API client, which sends the signed-in user's token. */
export function useApi(): ApiClient {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, { api }) => api), [dispatch]);
}
