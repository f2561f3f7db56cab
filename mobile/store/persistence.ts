import { QueryStatus } from '@reduxjs/toolkit/query';
import type { ServerClock } from '@/services/server-clock';
import type { AppState, AppStore } from '.';
import type { Address } from './api';

type Reads = AppState['api']['queries'];

/** What outlives the app's process, apart from the queue, which is saved write by write. */
export interface Snapshot {
  session: AppState['session'];
  clockOffset: number;
  device?: AppState['device'];
  delivered?: AppState['outbox']['delivered'];
  reads?: Reads;
}

/** A person's own records. What guards and admins read about others stays in memory. */
const KEPT =
  /^\/(activity|bookings|courses|declarations|deletion-requests|fatigue|notices|routes|surveys|tickets|trips|vehicles)\b/;
const MOST_READS = 40;
const SAVE_DELAY = 200;

function keptReads(reads: Reads): Reads {
  const kept = Object.entries(reads)
    .filter(([, read]) => read?.data !== undefined && KEPT.test((read.originalArgs as Address).url))
    .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
    .slice(0, MOST_READS);
  return Object.fromEntries(
    kept.map(([key, read]) => [key, { ...read, status: QueryStatus.fulfilled, error: undefined }]),
  ) as Reads;
}

export function keepSaved(
  store: AppStore,
  clock: ServerClock,
  save: (snapshot: Snapshot) => Promise<void>,
): { flush(): Promise<void>; stop(): Promise<void> } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving = Promise.resolve();

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const { session, device, outbox, api } = store.getState();
    const snapshot = {
      session,
      device,
      delivered: outbox.delivered,
      reads: keptReads(api.queries),
      clockOffset: clock.offset,
    };
    // All of it can be read again, so a full disk must not stop the app.
    saving = saving.then(() => save(snapshot)).catch(() => {});
    return saving;
  }

  const unsubscribe = store.subscribe(() => (timer ??= setTimeout(flush, SAVE_DELAY)));
  return {
    flush,
    stop() {
      unsubscribe();
      return flush();
    },
  };
}
