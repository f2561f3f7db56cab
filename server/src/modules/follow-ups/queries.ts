import type { FollowUp } from '@workplace/domain/follow-up';
import { iso, isoOrNull } from '@workplace/domain/site-time';
import type { InferResult } from 'kysely';
import { query } from '../../db/query';
import { personColumns, toPerson } from '../people/rows';

export const followUpsWithPeople = query
  .selectFrom('followUps')
  .innerJoin('users', 'users.id', 'followUps.userId')
  .leftJoin('users as acknowledger', 'acknowledger.id', 'followUps.acknowledgedBy')
  .leftJoin('users as closer', 'closer.id', 'followUps.closedBy')
  .leftJoin('inside', 'inside.id', 'followUps.userId')
  .selectAll('followUps')
  .select('inside.since')
  .select([...personColumns, 'acknowledger.fullName as acknowledgerName', 'closer.fullName as closerName']);

export function toFollowUp(row: InferResult<typeof followUpsWithPeople>[number]): FollowUp {
  return {
    ...row,
    person: toPerson(row),
    mayBeOnSite: row.since !== null,
    submittedAt: iso(row.completedAt),
    openedAt: iso(row.openedAt),
    acknowledgedAt: isoOrNull(row.acknowledgedAt),
    acknowledgedBy: row.acknowledgerName,
    closedAt: isoOrNull(row.closedAt),
    closedBy: row.closerName,
  };
}
