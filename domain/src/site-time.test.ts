import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, daySpan, HOUR, iso, monthSpan, siteDate, siteInstant, siteTime } from './site-time';

const zones = [
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'America/Havana',
  'UTC',
];
const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2032, 0) });

test('a day with no midnight starts at 01:00', () => {
  const { from, until } = daySpan('2027-09-05', 'America/Santiago');
  expect(iso(from)).toBe('2027-09-05T04:00:00.000Z');
  expect(siteTime(from, 'America/Santiago')).toBe('01:00');
  expect(until - from).toBe(23 * HOUR);
});

test('the day on which the clocks go back has 25 hours', () => {
  const { from, until } = daySpan('2027-04-03', 'America/Santiago');
  expect(until - from).toBe(25 * HOUR);
});

test('a repeated time means the first of the two', () => {
  expect(iso(siteInstant('2027-10-31', '02:30', 'Europe/Berlin'))).toBe('2027-10-31T00:30:00.000Z');
});

test('months begin at the site’s midnight', () => {
  const { from, until } = monthSpan('2026-12', 'America/Santiago');
  expect([iso(from), iso(until)]).toEqual(['2026-12-01T03:00:00.000Z', '2027-01-01T03:00:00.000Z']);
  expect(addMonths('2027-01', -13)).toBe('2025-12');
});

test('dates and times agree with the platform’s, and every instant lies within its day', () => {
  fc.assert(
    fc.property(instants, fc.constantFrom(...zones), (at, timeZone) => {
      const date = siteDate(at, timeZone);
      expect(`${date} ${siteTime(at, timeZone)}`).toBe(
        new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16),
      );
      const { from, until } = daySpan(date, timeZone);
      expect(from <= at && at < until).toBe(true);
      expect(siteDate(from - 1, timeZone) < date && siteDate(until, timeZone) > date).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('an instant is written as the platform writes it', () => {
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), (date) => iso(date.getTime()) === date.toISOString()),
    { seed: 1, numRuns: 2000 },
  );
});
