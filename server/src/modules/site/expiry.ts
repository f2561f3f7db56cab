import { DAY } from '@workplace/domain/site-time';
import { sql } from 'kysely';
import { query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Services } from '../../platform/call';

/** As long as a sign-in, so a phone can repeat a write for as long as it can reach the server at all. */
const KEY_LIFE = 31 * DAY;
// One transaction must stay short, since the gate's writes wait for it on SQLite.
const AT_ONCE = 200;

const expiring: { table: keyof Tables; key: string[]; endsAt: string; keptFor?: number }[] = [
  { table: 'signInCodes', key: ['emailHash'], endsAt: 'windowEndsAt', keptFor: DAY },
  { table: 'passkeyChallenges', key: ['id'], endsAt: 'expiresAt' },
  { table: 'sessions', key: ['id'], endsAt: 'keptUntil', keptFor: DAY },
  { table: 'idempotencyKeys', key: ['userId', 'key'], endsAt: 'createdAt', keptFor: KEY_LIFE },
];

/** Deletes what has run out. Nothing depends on this for its limit: each use checks the time itself. */
export async function deleteExpired({ store, clock }: Services, stopping?: AbortSignal): Promise<void> {
  for (const { table, key, endsAt, keptFor = 0 } of expiring) {
    const columns = sql.join(key.map((name) => sql.ref(name)));
    const isOver = sql`${sql.ref(endsAt)} < ${clock.now() - keptFor}`;
    const batch = sql`delete from ${sql.table(table)} where ${isOver} and (${columns}) in
      (select ${columns} from ${sql.table(table)} where ${isOver} limit ${AT_ONCE})`.compile(query);
    let deleted = AT_ONCE;
    while (deleted === AT_ONCE && !stopping?.aborted) deleted = await store.write((db) => db.run(batch));
  }
}
