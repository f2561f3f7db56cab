import { DAY, HOUR, MINUTE } from '@workplace/domain/site-time';
import { t } from 'i18next';

export function durationText(elapsed: number): string {
  if (elapsed < MINUTE) return t('duration.moment');
  const minutes = Math.floor((elapsed % HOUR) / MINUTE);
  if (elapsed < HOUR) return t('duration.minutes', { minutes });
  if (elapsed < 2 * DAY) return t('duration.hours', { hours: Math.floor(elapsed / HOUR), minutes });
  return t('duration.days', { days: Math.floor(elapsed / DAY) });
}
