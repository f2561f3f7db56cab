import { SECOND } from '@workplace/domain/site-time';
import type { AxiosRequestConfig } from 'axios';
import { useRef, useState } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import { NOT_SAVED, type Failure, type Reply, type Send } from '@/services/http';
import type { WriteRequest } from '@/services/write-queue';
import { dataChanged } from '@/store/slices/connection';

export interface Write<Request, Data> {
  /** Resolves to null, having done nothing, when the last run is still under way: a double tap counts once. */
  run(request: Request): Promise<Reply<Data> | null>;
  busy: boolean;
  failure: Failure | undefined;
}

export function useWrite<Request, Data>(
  perform: (request: Request) => Promise<Reply<Data>>,
): Write<Request, Data> {
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });
  const running = useRef(false);

  async function run(request: Request): Promise<Reply<Data> | null> {
    if (running.current) return null;
    running.current = true;
    setState({ busy: true });
    const reply = await perform(request);
    running.current = false;
    setState({ busy: false, failure: reply.error });
    return reply;
  }
  return { run, busy: state.busy, failure: state.failure };
}

/** Sends at once, and has the screens in view read again. */
export function useLiveSend(): Send {
  const { send, store } = useAccount();
  return async <Data>(request: AxiosRequestConfig) => {
    const reply = await send<Data>({ method: 'POST', ...request });
    store.dispatch(dataChanged());
    return reply.error?.status === 0 ? { error: { status: 0, code: 'needs_connection' } } : reply;
  };
}

/** For what only the server can decide now: bookings, and the work of guards and admins. */
export function useLiveWrite<Data>(): Write<AxiosRequestConfig, Data> {
  return useWrite(useLiveSend()<Data>);
}

/** Longer than this at a form, and a person is better served by "Not sent yet". */
const PATIENCE = 3 * SECOND;

/** For forms. Succeeds once the write is safe on the phone, unless the server refuses it while the person waits. */
export function useQueuedWrite(): Write<WriteRequest, { key: string }> {
  const { queue, store } = useAccount();
  return useWrite(async (request: WriteRequest) => {
    const write = await queue.add(request).catch(() => null);
    if (!write) return { error: NOT_SAVED };
    const reply = store.getState().connection.online ? await queue.answerTo(write.key, PATIENCE) : null;
    if (!reply?.error) return { data: { key: write.key } };
    // The form is still open and holds what was typed.
    await queue.discard(write.key).catch(() => {});
    store.dispatch(dataChanged());
    return reply;
  });
}
