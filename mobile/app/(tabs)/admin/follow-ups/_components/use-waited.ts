import { SECOND } from '@workplace/domain/site-time';
import { useClock } from '@/hooks/use-site-time';
import { durationText } from '@/utils/duration-text';

const STEP = 10 * SECOND;

/** Gives how long ago an instant was, and keeps that up to date. */
export function useWaited(): (since: string) => string {
  const now = useClock((at) => Math.floor(at / STEP) * STEP);
  return (since) => durationText(now - Date.parse(since));
}
