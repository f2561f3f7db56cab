import { OVERVIEW_DAYS, TOP_SCORE, type FatigueOverview } from '@workplace/domain/fatigue';
import { PAGE_SIZE } from '@workplace/domain/fields';
import { addDays, datesUpTo, daySpan, SECOND, siteTime } from '@workplace/domain/site-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readAll } from '../../db/paging';
import { query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db } from '../../db/store';
import type { FileAnswer } from '../../platform/api';
import type { ReadCall } from '../../platform/call';
import { csvFile } from '../../platform/csv';
import { found } from '../../platform/errors';
import { personColumns, toPerson } from '../people/rows';

type HighResults = SelectQueryBuilder<Tables, 'followUps', object>;

export const firstOverviewDate = (today: string): string => addDays(today, 1 - OVERVIEW_DAYS);

async function countsOf({ db, today }: ReadCall): Promise<Pick<FatigueOverview, 'days' | 'countByScore'>> {
  const tallies = await db.all(
    query
      .selectFrom('fatigueTallies')
      .select((eb) => ['date', 'score', 'level', eb.fn.sum<number>('count').as('count')])
      .where('date', '>=', firstOverviewDate(today))
      .groupBy(['date', 'score', 'level']),
  );
  const days = new Map(
    datesUpTo(today, OVERVIEW_DAYS).map((date) => [date, { date, low: 0, moderate: 0, high: 0 }]),
  );
  const countByScore = Array<number>(TOP_SCORE + 1).fill(0);
  for (const { date, score, level, count } of tallies) {
    const day = days.get(date);
    if (day) day[level] += count;
    countByScore[score] = (countByScore[score] ?? 0) + count;
  }
  return { days: [...days.values()], countByScore };
}

async function repeatedHigh(db: Db, highs: HighResults): Promise<FatigueOverview['repeatedHigh']> {
  const count = query.fn.countAll<number>();
  const most = highs
    .select(['userId', count.as('count')])
    .groupBy('userId')
    .having(count, '>', 1)
    .orderBy('count', 'desc')
    .orderBy('userId')
    .limit(PAGE_SIZE);
  const rows = await db.all(
    query
      .selectFrom(most.as('most'))
      .innerJoin('users', 'users.id', 'most.userId')
      .select(['most.userId', 'most.count', ...personColumns])
      .orderBy('most.count', 'desc')
      .orderBy('fullName'),
  );
  return rows.map((row) => ({ person: toPerson(row), count: row.count }));
}

async function medianSecondsToAcknowledge(db: Db, highs: HighResults): Promise<number | null> {
  const wait = sql<number>`("acknowledgedAt" - "openedAt")`;
  const acknowledged = highs.where(wait, 'is not', null);
  const { count } = found(await db.first(acknowledged.select((eb) => eb.fn.countAll<number>().as('count'))));
  if (count === 0) return null;
  const waits = acknowledged.select(wait.as('wait')).orderBy('wait');
  const middle = await db.all(waits.offset(Math.ceil(count / 2) - 1).limit(2 - (count % 2)));
  return middle.reduce((sum, { wait }) => sum + wait, 0) / middle.length / SECOND;
}

export async function fatigueOverview(call: ReadCall): Promise<FatigueOverview> {
  const { db, today, settings } = call;
  const { from } = daySpan(firstOverviewDate(today), settings.timeZone);
  const highs = query
    .selectFrom('followUps')
    .where('kind', '=', 'fatigue_high')
    .where('openedAt', '>=', from);
  const [counts, repeated, median] = await Promise.all([
    countsOf(call),
    repeatedHigh(db, highs),
    medianSecondsToAcknowledge(db, highs),
  ]);
  return { ...counts, repeatedHigh: repeated, medianSecondsToAcknowledge: median };
}

/** Scores and levels. Answers are opened one person at a time, from a follow-up. */
export function fatigueCsv({ db, settings: { timeZone } }: ReadCall, from: string, to: string): FileAnswer {
  const results = query
    .selectFrom('fatigueResults')
    // With an inner join, SQLite starts from the people and sorts the whole month for each batch.
    .leftJoin('users', 'users.id', 'fatigueResults.userId')
    .select(['fatigueResults.id', 'date', 'completedAt', 'score', 'level', ...personColumns])
    .where('completedAt', '<', daySpan(to, timeZone).until);
  return csvFile(
    `fatigue-${from}-to-${to}`,
    readAll(db, results, 'fatigueResults.completedAt', daySpan(from, timeZone).from),
    {
      Date: (row) => row.date,
      Time: (row) => siteTime(row.completedAt, timeZone),
      'Employee number': (row) => row.employeeNo,
      Name: (row) => row.fullName,
      Company: (row) => row.company,
      Score: (row) => row.score,
      Level: (row) => row.level,
    },
  );
}
