import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import { instant } from './fields';
import { SECOND } from './site-time';

export const TOKEN_LIFE = 30 * SECOND;
export const PREFETCH_LEAD = 5 * SECOND;
const CLOCK_ERROR = 2 * SECOND;
const LONGEST_TRANSIT = 5 * SECOND;

export const SESSION_BYTES = 16;
export const SALT_BYTES = 6;
export const SIGNATURE_BYTES = 16;
export const TIME_BYTES = 6;
const CLAIM_BYTES = SESSION_BYTES + SALT_BYTES + TIME_BYTES;

const PREFIX = 'W1.';

/** What the server signs. It names a sign-in, never a person. */
export interface Claim {
  session: Uint8Array;
  /** Random, so that two tokens with one start differ. With the start, it is the nonce. */
  salt: Uint8Array;
  startsAt: number;
}

export interface Token {
  claim: Claim;
  signature: Uint8Array;
}

export function timeToBytes(at: number): Uint8Array {
  const bytes = new Uint8Array(TIME_BYTES);
  for (let index = TIME_BYTES - 1, rest = at; index >= 0; index--, rest = Math.floor(rest / 256))
    bytes[index] = rest % 256;
  return bytes;
}

export function timeFromBytes(bytes: Uint8Array): number {
  return bytes.reduce((at, byte) => at * 256 + byte, 0);
}

export function claimToBytes({ session, salt, startsAt }: Claim): Uint8Array {
  const bytes = new Uint8Array(CLAIM_BYTES);
  bytes.set(session);
  bytes.set(salt, SESSION_BYTES);
  bytes.set(timeToBytes(startsAt), SESSION_BYTES + SALT_BYTES);
  return bytes;
}

/** A QR's text: the claim, then its proof (the bare signature, or a sealed one). */
export function writeCode(claim: Claim, proof: Uint8Array): string {
  return PREFIX + base64urlnopad.encode(Uint8Array.of(...claimToBytes(claim), ...proof));
}

/** Null for text that is not shaped like one of our codes. It says nothing of being genuine. */
export function readCode(text: string): { claim: Claim; proof: Uint8Array } | null {
  if (!text.startsWith(PREFIX) || text.length > 200) return null;
  let bytes: Uint8Array;
  try {
    bytes = base64urlnopad.decode(text.slice(PREFIX.length));
  } catch {
    return null;
  }
  if (bytes.length < CLAIM_BYTES + SIGNATURE_BYTES) return null;
  const claim = {
    session: bytes.subarray(0, SESSION_BYTES),
    salt: bytes.subarray(SESSION_BYTES, SESSION_BYTES + SALT_BYTES),
    startsAt: timeFromBytes(bytes.subarray(SESSION_BYTES + SALT_BYTES, CLAIM_BYTES)),
  };
  return { claim, proof: bytes.subarray(CLAIM_BYTES) };
}

/**
 * A token that was current when the camera read it survives a slow link, but a guard's phone cannot
 * reach further back than that. Its clock has no say in "early", or a slow one would refuse fresh codes.
 */
export function tokenTiming(
  startsAt: number,
  receivedAt: number,
  readAt = receivedAt,
): 'early' | 'good' | 'stale' {
  if (receivedAt < startsAt - CLOCK_ERROR) return 'early';
  const judgedAt = Math.min(receivedAt, Math.max(readAt, receivedAt - LONGEST_TRANSIT));
  return judgedAt < startsAt + TOKEN_LIFE ? 'good' : 'stale';
}

export const credentialTokenSchema = z.object({ token: z.string(), issuedAt: instant, expiresAt: instant });
export type CredentialToken = z.infer<typeof credentialTokenSchema>;
