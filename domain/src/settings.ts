import { z } from 'zod';
import { distinct, phoneInput, requiredText, wholeNumber } from './fields';
import { failWith } from './problems';
import { isTimeZone } from './site-time';

export const settingsFields = z.object({
  siteName: requiredText(80),
  timeZone: requiredText(64).refine(isTimeZone, failWith('not_time_zone')),
  checkpoints: z.array(requiredText(60)).min(1).max(50).superRefine(distinct),
  credentialOfflineHours: wholeNumber(1, 24),
  siteHealthPhone: phoneInput,
  emergencyPhone: phoneInput,
});
export type Settings = z.infer<typeof settingsFields>;

export const defaultSettings: Settings = {
  siteName: 'Workplace',
  timeZone: 'UTC',
  checkpoints: ['Main gate'],
  credentialOfflineHours: 12,
  siteHealthPhone: '',
  emergencyPhone: '',
};
