import { useIsFocused } from '@react-navigation/native';
import type { Page } from '@workplace/domain/fields';
import { useEffect, useMemo, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsSlow } from '@/hooks/use-is-slow';
import type { Failure } from '@/services/http';
import { useAppSelector } from '@/store';
import { api, type Address } from '@/store/api';

export interface Read<Data> {
  /** The last answer, from the cache until a newer one comes. */
  data: Data | undefined;
  failure: Failure | undefined;
  /** The server is out of reach or slow, so `data` may be old. */
  offline: boolean;
  refresh(): Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  /** Undefined at the end of the list. */
  loadMore: (() => void) | undefined;
}

interface QueryState {
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Reads again behind the cache each time the screen comes into view, and while in view after any change. */
function useCached<Data>(
  address: Address,
  { error, isFetching, refetch }: QueryState,
  data: Data | undefined,
): Read<Data> {
  const { online, revision } = useAppSelector(({ connection }) => connection);
  const focused = useIsFocused();
  const wanted = `${revision} ${JSON.stringify(address)}`;
  const asked = useRef<string>(undefined);
  useEffect(() => {
    if (!focused) asked.current = undefined;
    // A read already under way may predate the change, so the next one waits for it. On arrival it will do.
    else if (asked.current !== wanted && (!isFetching || asked.current === undefined)) {
      asked.current = wanted;
      void refetch();
    }
  }, [focused, wanted, isFetching, refetch]);

  const failure = isFetching ? undefined : (error as Failure | undefined);
  const slow = useIsSlow(isFetching);
  const withheld = failure?.status === 403 || failure?.status === 404;
  return {
    data: withheld ? undefined : data,
    failure,
    offline: !online || slow || failure?.status === 0,
    refresh: refetch,
  };
}

export function useRead<Data>(url: string, params?: Address['params']): Read<Data> {
  const query = api.useOneQuery({ url, params });
  return useCached({ url, params }, query, query.currentData as Data | undefined);
}

/** Never shows an earlier visit's copy, so that a form starts from what is stored now. */
export function useFreshRead<Data>(url: string): Read<Data> {
  const query = api.useFreshQuery({ url });
  return useCached({ url }, query, query.currentData as Data | undefined);
}

export function usePages<Item>(url: string, params?: Address['params']): PagedRead<Item> {
  const query = api.usePagesInfiniteQuery({ url, params });
  const pages = query.currentData?.pages as Page<Item>[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const loadMore = query.hasNextPage ? (): void => void query.fetchNextPage() : undefined;
  return { ...useCached({ url, params }, query, items), loadMore };
}

/** The whole of a short list, for a picker. */
export function useEveryPage<Item>(url: string, params?: Address['params']): Item[] | undefined {
  const { data, loadMore } = usePages<Item>(url, params);
  const loadRest = useLatestCallback(() => loadMore?.());
  useEffect(loadRest, [loadRest, data]);
  return data;
}
