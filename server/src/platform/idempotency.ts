import { insertRow, prepared, query } from '../db/query';
import type { WriteCall } from './call';
import { Refusal } from './errors';

const earlierAnswer = prepared((args: { userId: string; key: string }) =>
  query
    .selectFrom('idempotencyKeys')
    .select(['target', 'answer'])
    .where('userId', '=', args.userId)
    .where('key', '=', args.key),
);

/** Does the work once a person and key. The answer is kept in the work's own transaction, so both last or neither. */
export async function answerOnce(
  call: WriteCall,
  target: string,
  work: () => Promise<{ answer: string; about: string | null }>,
): Promise<string> {
  const { db, idempotencyKey: key } = call;
  if (key === null) return (await work()).answer;

  const userId = call.user.id;
  db.lock(`key ${userId} ${key}`);
  const earlier = await db.first(earlierAnswer({ userId, key }));
  if (earlier && earlier.target !== target) throw new Refusal(409, 'key_reused');
  if (earlier) return earlier.answer;

  const { answer, about } = await work();
  const aboutUserId = about === userId ? null : about;
  await db.run(
    insertRow('idempotencyKeys', { userId, key, target, answer, aboutUserId, createdAt: call.now }),
  );
  return answer;
}
