import { MINUTE } from '@workplace/domain/site-time';
import { randomInt } from 'node:crypto';
import { prepared, query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Store, Transaction } from '../../db/store';
import type { Services } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import type { Mail } from '../../platform/mail';
import type { Site } from '../site/service';
import { startSession } from './sessions';
import { audit } from '../audit/service';

const CODE_LIFE = 10 * MINUTE;
const TRIES = 5;
// Counted by address and in the database: a whole site may share one IP address, and several servers.
const REQUESTS_A_WINDOW = 5;
const WINDOW = 30 * MINUTE;

const hashAddress = (site: Site, email: string): string => site.sign('address', email).toString('hex');
const hashCode = (site: Site, email: string, code: string): string =>
  site.sign('code', `${email} ${code}`).toString('hex');

const codeFor = prepared(({ emailHash }: { emailHash: string }) =>
  query.selectFrom('signInCodes').selectAll().where('emailHash', '=', emailHash),
);
const replaceCode = prepared((row: Tables['signInCodes']) => {
  const { emailHash, codeHash, triesLeft, expiresAt, requests, windowEndsAt } = row;
  const code = { codeHash, triesLeft, expiresAt, requests, windowEndsAt };
  return query
    .insertInto('signInCodes')
    .values({ emailHash, ...code })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code));
});
const forgetCode = prepared(({ emailHash }: { emailHash: string }) =>
  query.deleteFrom('signInCodes').where('emailHash', '=', emailHash),
);
const userByEmail = prepared(({ email }: { email: string }) =>
  query.selectFrom('users').select(['id', 'active']).where('email', '=', email),
);

function lockedCode(db: Transaction, emailHash: string): Promise<Tables['signInCodes'] | undefined> {
  db.lock(`code ${emailHash}`);
  return db.first(codeFor({ emailHash }));
}

export function forgetCodeFor(db: Transaction, site: Site, email: string): Promise<number> {
  return db.run(forgetCode({ emailHash: hashAddress(site, email) }));
}

/** Replaces any earlier code for the address. */
async function storeCode(
  db: Transaction,
  site: Site,
  email: string,
  now: number,
  mostRequests: number,
): Promise<string> {
  const emailHash = hashAddress(site, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const earlier = await lockedCode(db, emailHash);
  const window =
    earlier && earlier.windowEndsAt > now ? earlier : { requests: 0, windowEndsAt: now + WINDOW };
  if (window.requests >= mostRequests) throw new Refusal(429, 'too_many_requests');
  db.defer(
    replaceCode({
      emailHash,
      codeHash: hashCode(site, email, code),
      triesLeft: TRIES,
      expiresAt: now + CODE_LIFE,
      requests: window.requests + 1,
      windowEndsAt: window.windowEndsAt,
    }),
  );
  return code;
}

/** For whoever runs the server to pass on. It helps also someone who has used up their requests waiting for mail. */
export function issueCodeByHand(store: Store, site: Site, email: string, now: number): Promise<string> {
  return store.write(async (db) => {
    const user = await db.first(userByEmail({ email }));
    if (!user?.active) throw new Error(`No enabled account has the address ${email}.`);
    await audit(db, { action: 'sign_in_code_issued', actorId: null, aboutUserId: user.id, at: now });
    return storeCode(db, site, email, now, Infinity);
  });
}

/** Does the same work for every address, and gives the mail to send only where there is an account. */
export async function requestCode({ store, clock, site }: Services, email: string): Promise<Mail | null> {
  const { siteName } = await site.settings();
  const { user, code } = await store.write(async (db) => ({
    user: await db.first(userByEmail({ email })),
    code: await storeCode(db, site, email, clock.now(), REQUESTS_A_WINDOW),
  }));
  if (!user) return null;
  const text = `Your sign-in code is ${code}.\n\nIt works once, for ten minutes. If you did not ask for it, ignore this message.\n`;
  return { to: email, subject: `Your sign-in code for ${siteName}`, text };
}

export async function verifyCode(
  { store, clock, site }: Services,
  email: string,
  code: string,
): Promise<string> {
  const now = clock.now();
  const emailHash = hashAddress(site, email);

  // Refusals are returned, not thrown, so that the spent try is committed.
  const outcome = await store.write(async (db) => {
    const stored = await lockedCode(db, emailHash);
    if (!stored || stored.triesLeft === 0 || stored.expiresAt <= now) return new Refusal(401, 'wrong_code');
    const user = await db.first(userByEmail({ email }));
    if (!user || stored.codeHash !== hashCode(site, email, code)) {
      await db.run(
        query
          .updateTable('signInCodes')
          .set({ triesLeft: stored.triesLeft - 1 })
          .where('emailHash', '=', emailHash),
      );
      return new Refusal(401, 'wrong_code');
    }
    db.defer(forgetCode({ emailHash }));
    return user.active ? startSession(db, user.id, now) : new Refusal(403, 'account_not_enabled');
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
