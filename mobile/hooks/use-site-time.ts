import { SECOND, siteDate, siteTime } from '@workplace/domain/site-time';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { formatDate, formatDay } from '@/utils/dates';
import { useAccount, useSettings } from './auth/use-account';

/** Something worked out from the server's clock. The component renders again only when that changes. */
export function useClock<Value extends string | number | boolean>(
  pick: (now: number) => Value,
  every = SECOND,
): Value {
  const { clock } = useAccount();
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = setInterval(tick, every);
      return () => clearInterval(timer);
    },
    [every],
  );
  return useSyncExternalStore(subscribe, () => pick(clock.now()));
}

/** The site's date, which turns over at the site's midnight. */
export function useToday(): string {
  const { timeZone } = useSettings();
  return useClock((now) => siteDate(now, timeZone));
}

type Instant = string | number;

export interface SiteFormat {
  /** YYYY-MM-DD */
  date(at: Instant): string;
  /** With its year, unless that is this one. */
  day(at: Instant): string;
  time(at: Instant): string;
  dayAndTime(at: Instant): string;
}

/** Shows instants as the site's clocks do, whatever the phone's zone. */
export function useSiteFormat(): SiteFormat {
  const { clock } = useAccount();
  const { timeZone } = useSettings();
  return useMemo(() => {
    const date = (at: Instant): string => siteDate(new Date(at).getTime(), timeZone);
    const time = (at: Instant): string => siteTime(new Date(at).getTime(), timeZone);
    const year = (at: Instant): string => date(at).slice(0, 4);
    const day = (at: Instant): string => (year(at) === year(clock.now()) ? formatDay : formatDate)(date(at));
    return { date, day, time, dayAndTime: (at) => `${day(at)}, ${time(at)}` };
  }, [clock, timeZone]);
}
