import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hex } from '@scure/base';
import {
  claimToBytes,
  SIGNATURE_BYTES,
  TIME_BYTES,
  timeFromBytes,
  timeToBytes,
  writeCode,
  type Claim,
  type Token,
} from './credential';
import { packAnswers, unpackAnswers, type YesNoAnswers } from './declaration';

export const SEAL_NONCE_BYTES = 24;

/** A declaration that is still in the phone's queue. Its note stays behind. */
export interface CarriedDeclaration {
  answers: YesNoAnswers;
  completedAt: number;
  /** The UUID that the queue will send it under. */
  key: string;
}

/**
 * The signature goes inside the seal, so the declaration cannot be cut off to leave a
 * good code, and the claim is authenticated, so it cannot be moved to another one.
 */
export function writeSealedCode(
  { claim, signature }: Token,
  carried: CarriedDeclaration,
  sealKey: Uint8Array,
  nonce: Uint8Array,
): string {
  const { answers, completedAt, key } = carried;
  const content = Uint8Array.of(
    ...signature,
    packAnswers(answers),
    ...timeToBytes(completedAt),
    ...hex.decode(key.replaceAll('-', '')),
  );
  const sealed = xchacha20poly1305(sealKey, nonce, claimToBytes(claim)).encrypt(content);
  return writeCode(claim, Uint8Array.of(...nonce, ...sealed));
}

/** Null if it was altered, or sealed under another key. */
export function openSeal(
  claim: Claim,
  proof: Uint8Array,
  sealKey: Uint8Array,
): { signature: Uint8Array; carried: CarriedDeclaration } | null {
  let content: Uint8Array;
  try {
    content = xchacha20poly1305(sealKey, proof.subarray(0, SEAL_NONCE_BYTES), claimToBytes(claim)).decrypt(
      proof.subarray(SEAL_NONCE_BYTES),
    );
  } catch {
    return null;
  }
  const keyStart = SIGNATURE_BYTES + 1 + TIME_BYTES;
  if (content.length !== keyStart + 16) return null;
  const carried = {
    answers: unpackAnswers(content[SIGNATURE_BYTES] ?? 0),
    completedAt: timeFromBytes(content.subarray(SIGNATURE_BYTES + 1, keyStart)),
    key: hex.encode(content.subarray(keyStart)).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
  return { signature: content.subarray(0, SIGNATURE_BYTES), carried };
}
