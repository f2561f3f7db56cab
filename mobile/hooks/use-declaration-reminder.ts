import { addDays, siteInstant } from '@workplace/domain/site-time';
import { t } from 'i18next';
import { useEffect } from 'react';
import { alerts } from '@/services/alerts';
import { useAppSelector } from '@/store';
import { useAccount, useSettings } from './auth/use-account';
import { useToday } from './use-site-time';

// A repeating notification cannot skip a day, so each day is scheduled by itself. This outlasts a usual break.
const DAYS_AHEAD = 21;

export function useDeclarationReminder(declaredToday: boolean): void {
  const { clock } = useAccount();
  const { timeZone } = useSettings();
  const today = useToday();
  const time = useAppSelector(({ device }) => device.reminderTime);

  useEffect(() => {
    const dates = Array.from({ length: DAYS_AHEAD }, (_, ahead) => addDays(today, ahead)).slice(
      declaredToday ? 1 : 0,
    );
    const words = { title: t('declaration.reminder.title'), body: t('declaration.reminder.body') };
    const planned = time
      ? dates.map((date) => ({
          ...words,
          id: `reminder-${date}`,
          data: { reminder: date },
          at: siteInstant(date, time, timeZone) - clock.offset,
        }))
      : [];
    // Without permission there is nothing to schedule, and the reminder's card says so.
    alerts.schedule(planned.filter(({ at }) => at > Date.now())).catch(() => {});
  }, [time, today, declaredToday, timeZone, clock]);
}
