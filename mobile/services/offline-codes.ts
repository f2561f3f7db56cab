import type { OfflineBatch } from '@workplace/domain/offline-batch';
import { MINUTE } from '@workplace/domain/site-time';
import type { AppStore } from '@/store';
import { batchStored } from '@/store/slices/credential';
import type { Send } from './http';
import { secrets } from './secrets';
import type { ServerClock } from './server-clock';

const INDEX = 'codes';
const PIECE_LENGTH = 2000;
// A newer batch would gain too little for its 31 KB on a poor link.
const FRESH_FOR = 4 * MINUTE;

type Side = 'a' | 'b';

interface Index {
  userId: string;
  side: Side;
  pieces: number;
}

const pieceName = (side: Side, position: number): string => `${INDEX}.${side}.${position}`;

async function readIndex(): Promise<Index | null> {
  return JSON.parse((await secrets.get(INDEX)) ?? 'null') as Index | null;
}

async function clearSide(side: Side): Promise<void> {
  let count = 0;
  while ((await secrets.get(pieceName(side, count))) !== null) count++;
  // Last first, so that an interrupted clearing can be found and finished.
  while (count > 0) await secrets.remove(pieceName(side, --count));
}

/** Writes the side that is not in use, then points the index at it: a crash leaves the old batch or the new, whole. */
async function saveBatch(userId: string, batch: OfflineBatch): Promise<void> {
  const side = (await readIndex())?.side === 'a' ? 'b' : 'a';
  const pieces = JSON.stringify(batch).match(new RegExp(`.{1,${PIECE_LENGTH}}`, 'g')) ?? [];
  for (const [position, piece] of pieces.entries()) await secrets.set(pieceName(side, position), piece);
  await secrets.set(INDEX, JSON.stringify({ userId, side, pieces: pieces.length } satisfies Index));
}

/** Null rather than a failure: without stored codes, the app still works online. */
export async function readBatch(userId: string): Promise<OfflineBatch | null> {
  try {
    const index = await readIndex();
    if (index?.userId !== userId) return null;
    const pieces = await Promise.all(
      Array.from({ length: index.pieces }, (_, position) => secrets.get(pieceName(index.side, position))),
    );
    return pieces.includes(null) ? null : (JSON.parse(pieces.join('')) as OfflineBatch);
  } catch {
    return null;
  }
}

export async function forgetBatch(): Promise<void> {
  await secrets.remove(INDEX);
  await Promise.all([clearSide('a'), clearSide('b')]);
}

export function keepToppedUp(
  store: AppStore,
  send: Send,
  clock: ServerClock,
): { topUp(): void; stop(): Promise<void> } {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;

  async function fetchBatch(): Promise<void> {
    const { session, credential } = store.getState();
    const age = credential.batch ? clock.now() - Date.parse(credential.batch.startsAt) : Infinity;
    if (!session.user.roles.includes('employee') || (age >= 0 && age < FRESH_FOR)) return;
    const { data } = await send<OfflineBatch>({
      method: 'POST',
      url: '/credential/offline-batch',
      data: {},
      timeout: MINUTE,
      signal: stopping.signal,
    });
    if (!data || stopping.signal.aborted) return;
    store.dispatch(batchStored(data));
    await saveBatch(session.user.id, data);
  }

  return {
    // If the keychain fails, the batch in memory serves until the next top-up tries again.
    topUp: () =>
      void (running ??= fetchBatch()
        .catch(() => {})
        .finally(() => (running = undefined))),
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
