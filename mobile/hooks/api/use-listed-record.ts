import type { Page } from '@workplace/domain/fields';
import { useAppSelector } from '@/store';
import type { Address } from '@/store/api';
import { useRead, type Read } from './use-read';

/** One record of the list at `url`. Until it is read, the list's copy stands in, so that a row opens with no signal. */
export function useListedRecord<Item extends { id: string }>(url: string, id: string): Read<Item> {
  const read = useRead<Item>(`${url}/${id}`);
  const listed = useAppSelector(({ api }) =>
    Object.values(api.queries)
      .filter((entry) => (entry?.originalArgs as Address | undefined)?.url === url)
      .sort((a, b) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
      .flatMap((entry) => (entry?.data as { pages?: Page<Item>[] } | undefined)?.pages ?? [])
      .flatMap(({ items }) => items)
      .find((item) => item.id === id),
  );
  return { ...read, data: read.data ?? (read.failure?.status ? undefined : listed) };
}
