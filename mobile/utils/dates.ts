import { format } from 'date-fns/format';

/** Noon on the phone's own calendar, so that no zone or clock change can move the date. */
export function toLocalDate(date: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(toLocalDate(date), pattern);
}

export function formatDay(date: string): string {
  return formatDate(date, 'EEE d MMM');
}
