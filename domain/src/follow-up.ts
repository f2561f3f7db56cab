import { z } from 'zod';
import { declarationSchema } from './declaration';
import { instant, optionalText } from './fields';
import { followUpKinds } from './notice';
import { personSchema } from './person';

export type FollowUpKind = (typeof followUpKinds)[number];
export const followUpStatuses = ['open', 'acknowledged', 'closed'] as const;
export type FollowUpStatus = (typeof followUpStatuses)[number];

export const ACTION_LIMIT = 1000;

export const followUpSchema = z.object({
  /** Also the id of the result or declaration that opened it. */
  id: z.string(),
  kind: z.enum(followUpKinds),
  status: z.enum(followUpStatuses),
  userId: z.string(),
  person: personSchema,
  score: z.number().nullable(),
  /** Their last recorded passage is an entry. */
  mayBeOnSite: z.boolean(),
  /** When the person filled in the form, which is earlier than `openedAt` if they had no signal. */
  submittedAt: instant,
  openedAt: instant,
  acknowledgedAt: instant.nullable(),
  acknowledgedBy: z.string().nullable(),
  action: z.string(),
  closedAt: instant.nullable(),
  closedBy: z.string().nullable(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const followUpChange = z.object({
  status: z.enum(['acknowledged', 'closed']),
  action: optionalText(ACTION_LIMIT).optional(),
});
export type FollowUpChange = z.infer<typeof followUpChange>;

export const followUpAnswersSchema = z.object({
  userId: z.string(),
  fatigue: z.array(z.number()).nullable(),
  declaration: declarationSchema.shape.answers.nullable(),
});
export type FollowUpAnswers = z.infer<typeof followUpAnswersSchema>;

export const followUpSummarySchema = z.object({ open: z.number(), oldestOpenedAt: instant.nullable() });
export type FollowUpSummary = z.infer<typeof followUpSummarySchema>;
