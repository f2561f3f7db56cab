import { dateInput } from '@workplace/domain/fields';
import type { Problem } from '@workplace/domain/problems';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME = /[t ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|[+-]\d\d:?\d\d)?$/;

/** The three parts of a date, in the order written. */
function partsOf(text: string): string[] {
  const date = text.toLowerCase().replace(WEEKDAY, '').replace(TIME, '');
  return date
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[ ,./-]+/)
    .filter(Boolean);
}

function monthNumber(name: string): number {
  return name.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(name)) + 1;
}

function isoDate(year: string, month: string | number, day: string): string | undefined {
  return dateInput.safeParse(`${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** What a text means if days come before months, and if months do. The two differ only for all-number dates. */
function readings(text: string): { dayFirst?: string; monthFirst?: string } {
  const [first = '', second = '', third = '', ...more] = partsOf(text);
  const either = (date?: string): ReturnType<typeof readings> => ({ dayFirst: date, monthFirst: date });
  if (more.length > 0) return {};
  if (/^\d{4}$/.test(first)) return either(isoDate(first, monthNumber(second) || second, third));
  if (monthNumber(first)) return either(isoDate(third, monthNumber(first), second));
  if (monthNumber(second)) return either(isoDate(third, monthNumber(second), first));
  return { dayFirst: isoDate(third, second, first), monthFirst: isoDate(third, first, second) };
}

/**
 * Gives the reader of a column's dates. 01/02/2027 is read only where the column's other dates
 * leave one order possible, as 31/12/2027 does.
 */
export function dateReader(column: Iterable<string>): (text: string) => string | Problem {
  const known = new Map([...new Set(column)].map((text) => [text, readings(text)]));
  const dates = [...known.values()].filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst);
  const [order, rival] = (['dayFirst', 'monthFirst'] as const).filter((each) =>
    dates.every((date) => date[each]),
  );
  return (value) => {
    const date = known.get(value) ?? {};
    const { dayFirst, monthFirst } = date;
    if (dayFirst && monthFirst && dayFirst !== monthFirst)
      return (order && !rival && date[order]) || { code: 'date_ambiguous', params: { value } };
    const shortYear = /^\w{1,9}\W+\w{1,9}\W+\d\d(\s|$)/.test(value) && !/^\d{4}/.test(value);
    return (
      dayFirst ?? monthFirst ?? { code: shortYear ? 'year_short' : 'date_unreadable', params: { value } }
    );
  };
}
