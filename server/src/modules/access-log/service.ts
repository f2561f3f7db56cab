import {
  denialReasons,
  reasonByCause,
  type AccessFilter,
  type Board,
  type DenialReason,
} from '@workplace/domain/gate';
import { daySpan, siteDate, siteTime } from '@workplace/domain/site-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readAll } from '../../db/paging';
import { query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { FileAnswer } from '../../platform/api';
import type { ReadCall } from '../../platform/call';
import { csvFile } from '../../platform/csv';
import { eventsWithPeople } from '../gate/queries';

export function filteredEvents(
  { settings }: ReadCall,
  { date, userId, checkpoint, result }: AccessFilter,
): typeof eventsWithPeople {
  let events = eventsWithPeople;
  if (date) {
    const { from, until } = daySpan(date, settings.timeZone);
    events = events.where('at', '>=', from).where('at', '<', until);
  }
  if (userId) events = events.where('userId', '=', userId);
  // Joined to '', the column hides its index: a person's own is the narrower, and SQLite can choose wrongly.
  if (checkpoint) events = events.where(userId ? sql`checkpoint || ''` : sql`checkpoint`, '=', checkpoint);
  // A literal, which the index of denials needs.
  return result ? events.where('result', '=', sql.lit(result)) : events;
}

export function accessCsv(call: ReadCall, filter: AccessFilter): FileAnswer {
  const { timeZone } = call.settings;
  const events = filteredEvents(call, filter)
    .leftJoin('users as guard', 'guard.id', 'accessEvents.guardId')
    .select('guard.fullName as guardName');
  return csvFile(
    `access-log-${filter.date ?? 'all'}`,
    readAll(call.db, events, 'accessEvents.at', filter.date ? daySpan(filter.date, timeZone).from : 0),
    {
      Date: (row) => siteDate(row.at, timeZone),
      Time: (row) => siteTime(row.at, timeZone),
      'Employee number': (row) => row.employeeNo,
      Name: (row) => row.fullName,
      Company: (row) => row.company,
      Checkpoint: (row) => row.checkpoint,
      Direction: (row) => row.direction,
      Result: (row) => row.result,
      Reason: (row) => row.cause && reasonByCause[row.cause],
      Manual: (row) => (row.manual ? 'yes' : 'no'),
      Confirmed: (row) => (row.confirmed ? 'yes' : 'no'),
      Guard: (row) => row.guardName,
    },
  );
}

export async function todaysBoard({ db, today, settings }: ReadCall): Promise<Board> {
  const total = query.fn.countAll<number>().as('count');
  const count = async <Table extends keyof Tables>(
    rows: SelectQueryBuilder<Tables, Table, object>,
  ): Promise<number> => (await db.first(rows.select(total).$castTo<{ count: number }>()))?.count ?? 0;
  const { from, until } = daySpan(today, settings.timeZone);
  const filed = query.selectFrom('declarations').where('date', '=', today);
  const denied = query
    .selectFrom('accessEvents')
    .where('result', '=', sql.lit('denied'))
    .where('at', '>=', from)
    .where('at', '<', until);

  // Each person who declared has one first revision, and at most one referral, since nothing can follow it.
  const [declared, referred, inside, causes] = await Promise.all([
    count(filed.where('revision', '=', 1)),
    count(filed.where('outcome', '=', 'referred')),
    count(query.selectFrom('inside')),
    db.all(denied.select(['cause', total]).groupBy('cause')),
  ]);
  const denials = Object.fromEntries(denialReasons.map((reason) => [reason, 0])) as Record<
    DenialReason,
    number
  >;
  for (const { cause, count } of causes) if (cause) denials[reasonByCause[cause]] += count;
  return { date: today, cleared: declared - referred, referred, inside, denials };
}
