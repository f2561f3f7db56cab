import {
  claimToBytes,
  PREFETCH_LEAD,
  readCode,
  SALT_BYTES,
  SIGNATURE_BYTES,
  TOKEN_LIFE,
  writeCode,
  type Claim,
  type CredentialToken,
} from '@workplace/domain/credential';
import type { OfflineBatch } from '@workplace/domain/offline-batch';
import { openSeal, type CarriedDeclaration } from '@workplace/domain/sealed-code';
import { HOUR, iso } from '@workplace/domain/site-time';
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Caller } from '../../platform/call';
import type { Site } from '../site/service';

// A whole shift tops up just as it reaches the gate, so scans are served in between.
const SIGNED_IN_A_TURN = 120;

type Bearer = Pick<Caller, 'sessionId' | 'now'>;

function signatureOf(site: Site, claim: Claim): Buffer {
  return site.sign('token', claimToBytes(claim)).subarray(0, SIGNATURE_BYTES);
}

function newClaim({ sessionId }: Bearer, startsAt: number): Claim {
  return { session: Buffer.from(sessionId, 'hex'), salt: randomBytes(SALT_BYTES), startsAt };
}

/** `wanted` lets a token fetched early start when the one on screen ends. */
export function issueToken(site: Site, caller: Bearer, wanted = caller.now): CredentialToken {
  const startsAt = Math.min(Math.max(wanted, caller.now), caller.now + 2 * PREFETCH_LEAD);
  const claim = newClaim(caller, startsAt);
  return {
    token: writeCode(claim, signatureOf(site, claim)),
    issuedAt: iso(startsAt),
    expiresAt: iso(startsAt + TOKEN_LIFE),
  };
}

export async function issueOfflineBatch(site: Site, caller: Caller): Promise<OfflineBatch> {
  const { session, salt, startsAt } = newClaim(caller, caller.now);
  const slots = (caller.settings.credentialOfflineHours * HOUR) / TOKEN_LIFE;
  const signatures = Buffer.alloc(slots * SIGNATURE_BYTES);
  for (let slot = 0; slot < slots; slot++) {
    if (slot % SIGNED_IN_A_TURN === 0) await nextTurn();
    signatures.set(
      signatureOf(site, { session, salt, startsAt: startsAt + slot * TOKEN_LIFE }),
      slot * SIGNATURE_BYTES,
    );
  }
  const text = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64url');
  return {
    startsAt: iso(startsAt),
    expiresAt: iso(startsAt + slots * TOKEN_LIFE),
    session: text(session),
    salt: text(salt),
    signatures: text(signatures),
    sealKey: text(site.sign('seal', session)),
  };
}

export interface GenuineCode {
  sessionId: string;
  startsAt: number;
  nonce: string;
  carried?: CarriedDeclaration;
}

/** Null unless this site signed the code. */
export function verifyQrCode(site: Site, text: string): GenuineCode | null {
  const code = readCode(text);
  if (!code) return null;
  const { claim, proof } = code;
  const opened =
    proof.length === SIGNATURE_BYTES
      ? { signature: proof, carried: undefined }
      : openSeal(claim, proof, site.sign('seal', claim.session));
  if (!opened || !timingSafeEqual(opened.signature, signatureOf(site, claim))) return null;
  return {
    carried: opened.carried,
    sessionId: Buffer.from(claim.session).toString('hex'),
    startsAt: claim.startsAt,
    nonce: `${claim.startsAt}.${Buffer.from(claim.salt).toString('base64url')}`,
  };
}
