import { useMemo } from 'react';
import type { QueuedWrite, WriteKind } from '@/services/write-queue';
import { useAppSelector } from '@/store';

/**
 * Joins a list from the server (newest first) with what the phone has sent since, or has yet to.
 * Each record shows once, and both results are oldest first.
 */
export function useOwnRecords<Item extends { id: string; filingKey: string | null }>(
  kind: WriteKind,
  listed: Item[] | undefined,
): { stored: Item[]; queued: QueuedWrite[] } {
  const { writes, delivered } = useAppSelector(({ outbox }) => outbox);
  return useMemo(() => {
    const answered = delivered.filter((write) => write.kind === kind).map(({ answer }) => answer as Item);
    const stored = [
      ...[...(listed ?? [])].reverse(),
      ...answered.filter(({ id }) => !listed?.some((item) => item.id === id)),
    ];
    const queued = writes.filter(
      (write) => write.kind === kind && !stored.some(({ filingKey }) => filingKey === write.key),
    );
    return { stored, queued };
  }, [kind, listed, writes, delivered]);
}
