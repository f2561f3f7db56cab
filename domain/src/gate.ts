import { z } from 'zod';
import type { Outcome } from './declaration';
import { date, instant, instantInput, requiredText } from './fields';
import { personSchema, type User } from './person';
import { failWith } from './problems';

export const denialReasons = [
  'expired_code',
  'credential_suspended',
  'referred',
  'no_declaration_today',
] as const;
export type DenialReason = (typeof denialReasons)[number];

/** A guard reads one of four headlines; the cause is the line beneath it. */
export const reasonByCause = {
  not_ours: 'expired_code',
  signed_out: 'expired_code',
  early: 'expired_code',
  stale: 'expired_code',
  reused: 'expired_code',
  disabled: 'credential_suspended',
  suspended: 'credential_suspended',
  lapsed: 'credential_suspended',
  referred: 'referred',
  undeclared: 'no_declaration_today',
} as const satisfies Record<string, DenialReason>;
export type DenialCause = keyof typeof reasonByCause;
export type PersonCause = Extract<
  DenialCause,
  'disabled' | 'suspended' | 'lapsed' | 'referred' | 'undeclared'
>;

export type CredentialHolder = Pick<User, 'active' | 'credentialStatus' | 'credentialValidUntil'>;

/** What keeps someone out whatever they declare. */
export function holderDenial(
  holder: CredentialHolder,
  today: string,
): 'disabled' | 'suspended' | 'lapsed' | null {
  if (!holder.active) return 'disabled';
  if (holder.credentialStatus !== 'active') return 'suspended';
  return holder.credentialValidUntil < today ? 'lapsed' : null;
}

/** Why the gate would refuse this person with a good code in hand, or null if it would admit them. */
export function personDenial(
  holder: CredentialHolder,
  outcome: Outcome | undefined,
  today: string,
): PersonCause | null {
  const barred = holderDenial(holder, today);
  if (barred) return barred;
  if (outcome === 'referred') return 'referred';
  return outcome === 'cleared' ? null : 'undeclared';
}

export const directions = ['entry', 'exit'] as const;
export type Direction = (typeof directions)[number];
export const scanResults = ['allowed', 'denied'] as const;
export type ScanResult = (typeof scanResults)[number];

/** Whether the person went through. Nobody is kept from leaving, so a denied exit is still an exit. */
export function isPassage({ result, direction }: { result: ScanResult; direction: Direction }): boolean {
  return result === 'allowed' || direction === 'exit';
}

export const scanInput = z
  .object({
    token: z.string().optional(),
    employeeNo: requiredText(32).optional(),
    checkpoint: requiredText(60),
    direction: z.enum(directions).optional(),
    /** When the camera read the code, by the server's clock as the phone knows it. */
    readAt: instantInput.optional(),
  })
  .refine(
    (scan) => (scan.token === undefined) !== (scan.employeeNo === undefined),
    failWith('token_or_number'),
  );
export type ScanInput = z.infer<typeof scanInput>;

export const confirmInput = z.object({ direction: z.enum(directions) });

export const accessEventSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  guardId: z.string().nullable(),
  checkpoint: z.string(),
  direction: z.enum(directions),
  result: z.enum(scanResults),
  reason: z.enum(denialReasons).nullable(),
  cause: z.enum(Object.keys(reasonByCause) as DenialCause[]).nullable(),
  manual: z.boolean(),
  confirmed: z.boolean(),
  at: instant,
  person: personSchema.nullable(),
});
export type AccessEvent = z.infer<typeof accessEventSchema>;

export interface AccessFilter {
  date?: string;
  userId?: string;
  checkpoint?: string;
  result?: ScanResult;
}

export const insideSchema = z.object({
  id: z.string(),
  person: personSchema,
  checkpoint: z.string(),
  since: instant,
});
export type Inside = z.infer<typeof insideSchema>;

export const boardSchema = z.object({
  date,
  /** People, by the declaration that stands. */
  cleared: z.number(),
  referred: z.number(),
  inside: z.number(),
  /** Scans. */
  denials: z.record(z.enum(denialReasons), z.number()),
});
export type Board = z.infer<typeof boardSchema>;
