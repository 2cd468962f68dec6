import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/**
 * The cache for data that is read from the server and not stored on the phone. A feature injects
 * its endpoints, whose `queryFn` reaches the typed client through the thunk extra argument.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<{ code: string }>(),
  endpoints: () => ({}),
});
