import { SESSION_BYTES } from '@workplace/domain/credential';
import { DAY, siteDate } from '@workplace/domain/site-time';
import { hash, randomBytes } from 'node:crypto';
import { insertRow, prepared, query } from '../../db/query';
import type { Transaction } from '../../db/store';
import type { Caller, Services, WriteCall } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import { rolesOf } from '../people/rows';

const SESSION_LIFE = 31 * DAY;

const sessionByToken = prepared((args: { tokenHash: string; now: number }) =>
  query
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'active', 'isEmployee', 'isGuard', 'isAdmin'])
    .select((eb) => [
      'sessions.id as sessionId',
      eb.selectFrom('site').select('version').$asScalar().as('settingsVersion'),
    ])
    .where('tokenHash', '=', args.tokenHash)
    .where('expiresAt', '>', args.now),
);

function hashOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function startSession(db: Transaction, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const id = randomBytes(SESSION_BYTES).toString('hex');
  const expiresAt = now + SESSION_LIFE;
  await db.run(
    insertRow('sessions', { id, userId, tokenHash: hashOf(token), expiresAt, keptUntil: expiresAt }),
  );
  return token;
}

/** The row stays, so that the gate can tell whose voided code it was shown. */
export async function endSession({ db, sessionId }: WriteCall): Promise<void> {
  await db.run(query.updateTable('sessions').set({ expiresAt: 0 }).where('id', '=', sessionId));
}

/** Passkeys go too, or whoever holds the lost phone could sign in again. */
export async function endSessionsOf(db: Transaction, userId: string): Promise<void> {
  await db.run(query.deleteFrom('passkeys').where('userId', '=', userId));
  await db.run(query.updateTable('sessions').set({ expiresAt: 0 }).where('userId', '=', userId));
}

/** Read afresh on every call, so that a change of roles or a sign-out counts at once. */
export async function identifyCaller({ store, clock, site }: Services, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const now = clock.now();
  const row = token && (await store.read.first(sessionByToken({ tokenHash: hashOf(token), now })));
  if (!row) throw new Refusal(401, 'signed_out');
  if (!row.active) throw new Refusal(403, 'account_not_enabled');
  const settings = await site.settings(row.settingsVersion);
  return {
    user: { id: row.id, roles: rolesOf(row) },
    sessionId: row.sessionId,
    settings,
    now,
    today: siteDate(now, settings.timeZone),
  };
}
