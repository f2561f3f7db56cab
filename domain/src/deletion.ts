import { z } from 'zod';
import { instant, optionalText, REASON_LIMIT } from './fields';
import { personSchema } from './person';
import { failWith } from './problems';

export const deletionStatuses = ['pending', 'done', 'refused'] as const;

export const deletionRequestSchema = z.object({
  id: z.string(),
  /** Null once the deletion is done. */
  userId: z.string().nullable(),
  person: personSchema.nullable(),
  status: z.enum(deletionStatuses),
  /** Why it was refused. */
  reason: z.string().nullable(),
  createdAt: instant,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionDecision = z
  .object({ status: z.enum(['done', 'refused']), reason: optionalText(REASON_LIMIT).optional() })
  .refine(({ status, reason }) => status !== 'refused' || reason, {
    ...failWith('reason_required'),
    path: ['reason'],
  });
export type DeletionDecision = z.infer<typeof deletionDecision>;
