import { z } from 'zod';
import { date, dateInput, emailInput, instant, requiredText } from './fields';

export const roles = ['employee', 'guard', 'admin'] as const;
export type Role = (typeof roles)[number];

const credentialStatus = z.enum(['active', 'suspended']);

/** What a guard or a queue may see of someone. */
export const personSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  employeeNo: z.string(),
  company: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  authSubject: z.string(),
  email: z.string(),
  roles: z.array(z.enum(roles)),
  active: z.boolean(),
  credentialStatus,
  credentialValidUntil: date,
  pushToken: z.string().nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const userInput = z.object({
  fullName: requiredText(120),
  email: emailInput,
  employeeNo: requiredText(32),
  company: requiredText(120),
  roles: z.array(z.enum(roles)).min(1),
  active: z.boolean(),
  credentialStatus,
  credentialValidUntil: dateInput,
});
export type UserInput = z.infer<typeof userInput>;

export const newUserDefaults: Pick<UserInput, 'roles' | 'active' | 'credentialStatus'> = {
  roles: ['employee'],
  active: true,
  credentialStatus: 'active',
};

export const PHOTO_LIMIT = 10 * 2 ** 20;

export const codeRequestInput = z.object({ email: emailInput });
export const codeVerifyInput = z.object({ email: emailInput, code: requiredText(20) });
