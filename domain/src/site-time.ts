/**
 * Instants are milliseconds since the epoch; dates are YYYY-MM-DD in the site's zone.
 * Nothing here reads the device's own zone.
 */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Zones change their offset only on a quarter hour, so one look-up serves all of it.
const QUARTER = 15 * MINUTE;
const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

/** Numeric fields only: Hermes lacks the `longOffset` zone name that date-fns's zone package needs. */
function wallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const field = 'numeric';
  const fields = { year: field, month: field, day: field, hour: field, minute: field } as const;
  return new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...fields });
}

function offsetAt(at: number, timeZone: string): number {
  const zone = zones.get(timeZone) ?? {
    format: wallClockFormat(timeZone),
    offsets: new Map<number, number>(),
  };
  zones.set(timeZone, zone);
  const quarter = Math.floor(at / QUARTER) * QUARTER;
  const known = zone.offsets.get(quarter);
  if (known !== undefined) return known;

  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
    zone.format.format(quarter).match(/\d+/g)?.map(Number) ?? [];
  const offset = Date.UTC(year, month - 1, day, hour % 24, minute) - quarter;
  if (zone.offsets.size > 4096) zone.offsets.clear();
  zone.offsets.set(quarter, offset);
  return offset;
}

export function isTimeZone(name: string): boolean {
  try {
    if (!zones.has(name)) wallClockFormat(name);
    return true;
  } catch {
    return false;
  }
}

const dayTexts = new Map<number, string>();
const padded = (value: number, digits = 2): string => String(Math.floor(value)).padStart(digits, '0');

/** Gives what `toISOString` does, in a fraction of its time: a list holds thirty of these. */
export function iso(at: number): string {
  const day = Math.floor(at / DAY);
  let dayText = dayTexts.get(day);
  if (!dayText) {
    if (dayTexts.size > 4096) dayTexts.clear();
    dayTexts.set(day, (dayText = new Date(day * DAY).toISOString().slice(0, -13)));
  }
  const time = at - day * DAY;
  return `${dayText}${padded(time / HOUR)}:${padded((time / MINUTE) % 60)}:${padded((time / SECOND) % 60)}.${padded(time % SECOND, 3)}Z`;
}

export const isoOrNull = (at: number | null): string | null => (at === null ? null : iso(at));

export function siteDate(at: number, timeZone: string): string {
  return iso(at + offsetAt(at, timeZone)).slice(0, 10);
}

/** HH:mm on the site's clocks. */
export function siteTime(at: number, timeZone: string): string {
  return iso(at + offsetAt(at, timeZone)).slice(11, 16);
}

/** When the site's clocks show this time: the first of a repeated one, and as if unchanged for a skipped one. */
export function siteInstant(date: string, time: string, timeZone: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const beforeChange = wall - offsetAt(wall - DAY, timeZone);
  const afterChange = wall - offsetAt(wall + DAY, timeZone);
  return [beforeChange, afterChange].find((at) => at + offsetAt(at, timeZone) === wall) ?? beforeChange;
}

export function addDays(date: string, days: number): string {
  return iso(Date.parse(date) + days * DAY).slice(0, 10);
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  return iso(first.setUTCMonth(first.getUTCMonth() + months)).slice(0, 7);
}

/** The `count` dates that end with `last`, oldest first. */
export function datesUpTo(last: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));
}

/** From `from` up to, but not including, `until`. */
export interface Span {
  from: number;
  until: number;
}

export function daySpan(date: string, timeZone: string): Span {
  const from = siteInstant(date, '00:00', timeZone);
  return { from, until: siteInstant(addDays(date, 1), '00:00', timeZone) };
}

export function monthSpan(month: string, timeZone: string): Span {
  const from = siteInstant(`${month}-01`, '00:00', timeZone);
  return { from, until: siteInstant(`${addMonths(month, 1)}-01`, '00:00', timeZone) };
}
