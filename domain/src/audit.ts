import { z } from 'zod';
import { instant } from './fields';

export const auditActions = [
  'fatigue_answers_opened',
  'declaration_answers_opened',
  'fatigue_exported',
  'access_log_exported',
  'people_imported',
  'sign_in_code_issued',
] as const;
export type AuditAction = (typeof auditActions)[number];

export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.enum(auditActions),
  /** Names; null once the account is deleted, or where there was none. */
  actor: z.string().nullable(),
  about: z.string().nullable(),
  at: instant,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
