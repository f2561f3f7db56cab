import { insertRow, prepared, query } from '../db/query';
import { isDuplicate, type Store } from '../db/store';
import type { Caller, WriteCall } from './call';
import { Refusal } from './errors';

const TRIES = 10;

const earlierAnswer = prepared((args: { userId: string; key: string }) =>
  query
    .selectFrom('idempotencyKeys')
    .select(['target', 'answer'])
    .where('userId', '=', args.userId)
    .where('key', '=', args.key),
);

interface Write {
  /** The method and URL. */
  target: string;
  key: string | null;
  optimistic?: boolean;
  work(call: WriteCall): Promise<{ answer: string; about: string | null }>;
}

/**
 * Commits the work once a person and key. The answer is kept in the work's own transaction, so both last
 * or neither. Repeats are rare, so one is not looked for first: it runs, clashes with the kept answer and is undone.
 */
export async function answerOnce(
  store: Store,
  caller: Caller,
  { target, key, optimistic, work }: Write,
): Promise<string> {
  const { user, sessionId, settings, now, today } = caller;
  const userId = user.id;
  for (let tries = 1; ; tries++) {
    const write = optimistic && tries === 1 ? store.writeOptimistically : store.write;
    try {
      return await write(async (db) => {
        const { answer, about } = await work({
          user,
          sessionId,
          settings,
          now,
          today,
          db,
          idempotencyKey: key,
        });
        const aboutUserId = about === userId ? null : about;
        if (key !== null)
          db.defer(
            insertRow('idempotencyKeys', { userId, key, target, answer, aboutUserId, createdAt: now }),
          );
        return answer;
      });
    } catch (error) {
      const clashed = isDuplicate(error);
      const earlier =
        key !== null &&
        (clashed || error instanceof Refusal) &&
        (await store.read.first(earlierAnswer({ userId, key })));
      if (earlier && earlier.target !== target) throw new Refusal(409, 'key_reused');
      if (earlier) return earlier.answer;
      // Otherwise it lost a race for something unique, such as a token, and will see that on its next run.
      if (!clashed || tries === TRIES) throw error;
    }
  }
}
