import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import { SIGNATURE_BYTES, TOKEN_LIFE, type Token } from './credential';
import { instant } from './fields';

/** Tokens for consecutive 30-second slots. They differ only in start and signature. Bytes are base64url. */
export const offlineBatchSchema = z.object({
  startsAt: instant,
  expiresAt: instant,
  session: z.string(),
  salt: z.string(),
  /** One a slot, in order. */
  signatures: z.string(),
  /** Known only to this sign-in and the server. It seals a declaration into the QR. */
  sealKey: z.string(),
});
export type OfflineBatch = z.infer<typeof offlineBatchSchema>;

/** Gives a function from an instant to its token, which is null outside the batch. */
export function tokensOf(batch: OfflineBatch): (at: number) => Token | null {
  const [session, salt, signatures] = [batch.session, batch.salt, batch.signatures].map((text) =>
    base64urlnopad.decode(text),
  ) as [Uint8Array, Uint8Array, Uint8Array];
  const first = Date.parse(batch.startsAt);
  return (at) => {
    const slot = Math.floor((at - first) / TOKEN_LIFE);
    if (slot < 0 || at >= Date.parse(batch.expiresAt)) return null;
    const signature = signatures.subarray(slot * SIGNATURE_BYTES, (slot + 1) * SIGNATURE_BYTES);
    return { claim: { session, salt, startsAt: first + slot * TOKEN_LIFE }, signature };
  };
}
