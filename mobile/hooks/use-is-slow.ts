import { SECOND } from '@workplace/domain/site-time';
import { useEffect, useState } from 'react';

const SLOW = 3 * SECOND;

/** Whether the wait has gone on long enough to count as having no signal. */
export function useIsSlow(waiting: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), SLOW);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return slow;
}
