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
import { iso } from '@workplace/domain/site-time';
import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { Caller } from '../../platform/call';
import type { Site } from '../site/service';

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

export interface GenuineCode {
  sessionId: string;
  startsAt: number;
  nonce: string;
}

/** Null unless this site signed the code. */
export function verifyCode(site: Site, text: string): GenuineCode | null {
  const code = readCode(text);
  if (code?.proof.length !== SIGNATURE_BYTES) return null;
  const { claim, proof } = code;
  if (!timingSafeEqual(proof, signatureOf(site, claim))) return null;
  return {
    sessionId: Buffer.from(claim.session).toString('hex'),
    startsAt: claim.startsAt,
    nonce: `${claim.startsAt}.${Buffer.from(claim.salt).toString('base64url')}`,
  };
}
