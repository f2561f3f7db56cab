import { z } from 'zod';
import { TOP_SCORE } from './fatigue';
import { distinct, phoneInput, requiredText, wholeNumber } from './fields';
import { failWith } from './problems';
import { isTimeZone } from './site-time';

export const ADVICE_LIMIT = 500;

export const settingsFields = z.object({
  siteName: requiredText(80),
  timeZone: requiredText(64).refine(isTimeZone, failWith('not_time_zone')),
  checkpoints: z.array(requiredText(60)).min(1).max(50).superRefine(distinct),
  credentialOfflineHours: wholeNumber(1, 24),
  fatigueModerateMin: wholeNumber(1, TOP_SCORE),
  fatigueHighMin: wholeNumber(1, TOP_SCORE),
  adviceLow: requiredText(ADVICE_LIMIT),
  adviceModerate: requiredText(ADVICE_LIMIT),
  adviceHigh: requiredText(ADVICE_LIMIT),
  followUpReminderMinutes: wholeNumber(1, 24 * 60),
  supervisorPhone: phoneInput,
  siteHealthPhone: phoneInput,
  emergencyPhone: phoneInput,
});
export type Settings = z.infer<typeof settingsFields>;

export const settingsInput = settingsFields.refine(
  (settings) => settings.fatigueModerateMin < settings.fatigueHighMin,
  {
    ...failWith('thresholds_order'),
    path: ['fatigueHighMin'],
  },
);

export const defaultSettings: Settings = {
  siteName: 'Workplace',
  timeZone: 'UTC',
  checkpoints: ['Main gate'],
  credentialOfflineHours: 12,
  fatigueModerateMin: 8,
  fatigueHighMin: 14,
  adviceLow: 'Carry on as planned and take your usual breaks. Check again if you start to feel tired.',
  adviceModerate:
    'Tell your supervisor. Take a break before driving or other high-risk work, stay near a colleague, and check again in two hours.',
  adviceHigh:
    'Stop work safely. Do not drive or operate machinery. Go to your supervisor now, and ask for a ride home if you need one.',
  followUpReminderMinutes: 15,
  supervisorPhone: '',
  siteHealthPhone: '',
  emergencyPhone: '',
};
