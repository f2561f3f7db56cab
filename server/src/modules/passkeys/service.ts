import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { MOST_PASSKEYS, type Passkey } from '@workplace/domain/passkey';
import { iso, isoOrNull, MINUTE } from '@workplace/domain/site-time';
import { insertRow, query, unlessTaken, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db } from '../../db/store';
import type { ReadCall, Services, WriteCall } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { startSession } from '../auth/sessions';
import { lockPerson, readUser } from '../people/service';
import type { RelyingParty } from './relying-party';

const CHALLENGE_LIFE = 5 * MINUTE;

export function toPasskey({ id, createdAt, lastUsedAt }: Tables['passkeys']): Passkey {
  return { id, createdAt: iso(createdAt), lastUsedAt: isoOrNull(lastUsedAt) };
}

export function passkeysOf(db: Db, userId: string): Promise<Tables['passkeys'][]> {
  return db.all(query.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('id', 'desc'));
}

/** A challenge for adding a passkey belongs to the session that asked. One for signing in has none. */
async function keepChallenge(
  { store, clock }: Services,
  id: string,
  sessionId: string | null,
): Promise<void> {
  await store.write((db) =>
    db.run(insertRow('passkeyChallenges', { id, sessionId, expiresAt: clock.now() + CHALLENGE_LIFE })),
  );
}

/** Gives whether the challenge was ours and unused. */
async function spendChallenge(db: Db, id: string, sessionId: string | null, now: number): Promise<boolean> {
  const unused = query.deleteFrom('passkeyChallenges').where('id', '=', id).where('expiresAt', '>', now);
  return (await db.run(unused.where('sessionId', sessionId === null ? 'is' : '=', sessionId))) === 1;
}

/** Checks all but the challenge, which is handed back to be spent in the same transaction as what it allows. */
async function verified<Result extends { verified: boolean }>(
  { id, origins }: RelyingParty,
  verify: (expected: {
    expectedRPID: string;
    expectedOrigin: string[];
    expectedChallenge(text: string): boolean;
  }) => Promise<Result>,
): Promise<(Result & { verified: true; challenge: string }) | undefined> {
  let challenge = '';
  const result = await verify({
    expectedRPID: id,
    expectedOrigin: origins,
    expectedChallenge: (text) => /^[\w-]{43}$/.test((challenge = text)),
  }).catch(() => undefined);
  return result?.verified ? { ...result, verified: true, challenge } : undefined;
}

export async function registrationOptions(
  services: Services,
  party: RelyingParty,
  call: ReadCall,
): Promise<object> {
  const { db, settings, sessionId } = call;
  const user = await readUser(db, call.user.id);
  const own = await passkeysOf(db, user.id);
  refuseOneMore(own);
  const options = await generateRegistrationOptions({
    rpID: party.id,
    rpName: settings.siteName,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.fullName,
    timeout: CHALLENGE_LIFE,
    excludeCredentials: own.map(({ credentialId }) => ({ id: credentialId })),
    // Discoverable, so that signing in need not tell a stranger which addresses have one.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(services, options.challenge, sessionId);
  return options;
}

function refuseOneMore(own: unknown[]): void {
  if (own.length >= MOST_PASSKEYS)
    throw new Refusal(409, 'too_many_passkeys', { params: { limit: MOST_PASSKEYS } });
}

export async function prepareRegistration(
  party: RelyingParty,
  response: RegistrationResponseJSON,
): Promise<(call: WriteCall) => Promise<Passkey>> {
  const result = await verified(party, (expected) => verifyRegistrationResponse({ response, ...expected }));
  if (!result) throw new Refusal(400, 'passkey_not_added');
  const { id: credentialId, publicKey, counter } = result.registrationInfo.credential;
  return async ({ db, user, sessionId, now }) => {
    lockPerson(db, user.id);
    refuseOneMore(await passkeysOf(db, user.id));
    const row = {
      id: newId(),
      userId: user.id,
      credentialId,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      createdAt: now,
      lastUsedAt: null,
    };
    const added =
      (await spendChallenge(db, result.challenge, sessionId, now)) &&
      (await db.run(unlessTaken(insertRow('passkeys', row))));
    if (!added) throw new Refusal(400, 'passkey_not_added');
    return toPasskey(row);
  };
}

export async function signInOptions(services: Services, party: RelyingParty): Promise<object> {
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    userVerification: 'required',
    timeout: CHALLENGE_LIFE,
  });
  await keepChallenge(services, options.challenge, null);
  return options;
}

/** With `email`, only that person's passkey will do: a shared device may hold several. */
export async function signInByPasskey(
  { store, clock }: Services,
  party: RelyingParty,
  response: AuthenticationResponseJSON,
  email?: string,
): Promise<string> {
  const stored = await store.read.first(
    query
      .selectFrom('passkeys')
      .innerJoin('users', 'users.id', 'passkeys.userId')
      .selectAll('passkeys')
      .select(['users.email', 'users.active'])
      .where('credentialId', '=', response.id),
  );
  const refusal = new Refusal(401, 'wrong_passkey');
  if (!stored || (email && email !== stored.email)) throw refusal;
  const credential = {
    id: stored.credentialId,
    publicKey: new Uint8Array(Buffer.from(stored.publicKey, 'base64url')),
    counter: stored.counter,
  };
  const result = await verified(party, (expected) =>
    verifyAuthenticationResponse({ response, credential, ...expected }),
  );
  if (!result) throw refusal;

  const now = clock.now();
  return store.write(async (db) => {
    const used = updateRow('passkeys', stored.id, {
      counter: result.authenticationInfo.newCounter,
      lastUsedAt: now,
    });
    if (!(await spendChallenge(db, result.challenge, null, now)) || !(await db.run(used))) throw refusal;
    if (!stored.active) throw new Refusal(403, 'account_not_enabled');
    return startSession(db, stored.userId, now);
  });
}
