import type { AccessEvent, Direction, ScanInput } from '@workplace/domain/gate';
import { iso, SECOND } from '@workplace/domain/site-time';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount } from '@/hooks/auth/use-account';
import { haptics } from '@/services/haptics';
import type { Failure, Reply } from '@/services/http';
import { dataChanged } from '@/store/slices/connection';
import { remembered } from '@/store/slices/device';

export type Stage =
  | { name: 'scanning' | 'checking' | 'typing' }
  | { name: 'verdict'; event: AccessEvent }
  | { name: 'failed'; failure: Failure };

export interface Scanner {
  stage: Stage;
  /** The passage just confirmed, until the next scan. */
  recorded: AccessEvent | undefined;
  onCode(text: string): void;
  startTyping(): void;
  checkNumber(employeeNo: string): Promise<Reply<AccessEvent>>;
  confirm(event: AccessEvent, direction: Direction): Promise<Reply<AccessEvent>>;
  /** Back to the camera, which passes over the code it has just read. */
  dismiss(): void;
  /** Back to the camera, ready for the same code again. */
  rescan(): void;
}

// A verdict that takes longer may no longer be about the person in front of the guard.
const PATIENCE = 6 * SECOND;
const RETRY_WINDOW = 30 * SECOND;
// Longer than any code of ours, and well inside what the server will read.
const LONGEST_CODE = 1000;

export function useScanner(checkpoint: string): Scanner {
  const { send, clock, store } = useAccount();
  const [stage, setStage] = useState<Stage>({ name: 'scanning' });
  const [recorded, setRecorded] = useState<AccessEvent>();
  // Refs, because the camera reports a code many times before React renders once.
  const ready = useRef(true);
  const lastCode = useRef<string>(undefined);
  const unanswered = useRef<{ token: string; key: string; at: number }>(undefined);

  function show(next: Stage): void {
    ready.current = next.name === 'scanning';
    setStage(next);
    if (next.name === 'verdict' && next.event.result === 'allowed') haptics.good();
    else if (next.name === 'verdict' || next.name === 'failed') haptics.bad();
  }

  function check(subject: Partial<ScanInput>, key: string): Promise<Reply<AccessEvent>> {
    setRecorded(undefined);
    const data = { ...subject, checkpoint, direction: store.getState().device.direction };
    return send({
      method: 'POST',
      url: '/scan',
      data,
      timeout: PATIENCE,
      headers: { 'Idempotency-Key': key },
    });
  }

  async function checkCode(token: string): Promise<void> {
    // If only the reply was lost, the server has used the code up. The same key gets that first verdict.
    const earlier = unanswered.current;
    const attempt =
      earlier?.token === token && clock.now() - earlier.at < RETRY_WINDOW
        ? earlier
        : { token, key: randomUUID(), at: clock.now() };
    const { data, error } = await check(
      { token: token.slice(0, LONGEST_CODE), readAt: iso(clock.now()) },
      attempt.key,
    );
    unanswered.current = error ? attempt : undefined;
    show(error ? { name: 'failed', failure: error } : { name: 'verdict', event: data });
  }

  // The web camera keeps the first callback that it is given.
  const onCode = useLatestCallback((token: string): void => {
    if (!ready.current || token === lastCode.current) return;
    lastCode.current = token;
    show({ name: 'checking' });
    void checkCode(token);
  });

  function dismiss(): void {
    show({ name: 'scanning' });
    store.dispatch(dataChanged());
  }

  return {
    stage,
    recorded,
    onCode,
    dismiss,
    startTyping: () => ready.current && show({ name: 'typing' }),
    rescan() {
      lastCode.current = undefined;
      dismiss();
    },
    async checkNumber(employeeNo) {
      const reply = await check({ employeeNo }, randomUUID());
      if (reply.data) show({ name: 'verdict', event: reply.data });
      return reply;
    },
    async confirm({ id }, direction) {
      store.dispatch(remembered({ direction }));
      const reply = await send<AccessEvent>({
        method: 'POST',
        url: `/scan/${id}/confirm`,
        data: { direction },
        timeout: PATIENCE,
      });
      if (reply.data) {
        setRecorded(reply.data);
        dismiss();
      }
      return reply;
    },
  };
}
