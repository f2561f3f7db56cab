import { siteDate } from '@workplace/domain/site-time';
import { LONGEST_WAIT } from '@workplace/domain/waiting';
import type { Caller } from './call';
import { Refusal } from './errors';

/** A form that waited in a phone's queue belongs to the site day on which it was completed. */
export function filingDate({ now, settings }: Caller, completedAt: number): string {
  if (now - completedAt > LONGEST_WAIT) throw new Refusal(409, 'waited_too_long');
  return siteDate(completedAt, settings.timeZone);
}
