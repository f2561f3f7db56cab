import { z } from 'zod';
import { instant } from './fields';

export const MOST_PASSKEYS = 10;

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
