import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Page } from '@workplace/domain/fields';
import type { Failure, Send } from '@/services/http';

export interface Address {
  url: string;
  params?: Record<string, string | undefined>;
}

const overAxios: BaseQueryFn<Address, unknown, Failure> = (address, { extra }) => (extra as Send)(address);

/** The cache of everything read from the server. `hooks/api` decides when to read again. */
export const api = createApi({
  baseQuery: overAxios,
  // A list that is off screen is still wanted when the signal goes.
  keepUnusedDataFor: Infinity,
  endpoints: (build) => ({
    one: build.query<unknown, Address>({ query: (address) => address }),
    fresh: build.query<unknown, Address>({ query: (address) => address, keepUnusedDataFor: 0 }),
    pages: build.infiniteQuery<Page<unknown>, Address, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg: { url, params }, pageParam }) => ({
        url,
        params: { ...params, cursor: pageParam || undefined },
      }),
    }),
  }),
});
