import { z } from 'zod';
import { DAY, SECOND } from './site-time';

export const LONGEST_WAIT = 7 * DAY;

/** How long a form sat in the phone's queue. The server dates it by its own clock, less this. */
export const waitedSecondsInput = z.number().min(0).default(0);

export function completedAt(now: number, waitedSeconds: number): number {
  return now - Math.round(waitedSeconds * SECOND);
}
