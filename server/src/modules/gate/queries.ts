import type { Direction } from '@workplace/domain/gate';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import { prepared, query } from '../../db/query';
import type { Tables } from '../../db/schema';
import { personColumns, type PersonFields, type UserRow } from '../people/rows';

export type HolderRow = PersonFields &
  Pick<UserRow, 'active' | 'isEmployee' | 'credentialStatus' | 'credentialValidUntil'> &
  Nullable<Pick<Tables['declarations'], 'outcome' | 'completedAt'>>;

/** One row for each of the day's filings, or one with no outcome. Outcomes only: the gate has no use for answers. */
function holdersOn(date: string): SelectQueryBuilder<Tables, 'users', HolderRow> {
  return query
    .selectFrom('users')
    .leftJoin('declarations', (join) =>
      join.onRef('declarations.userId', '=', 'users.id').on('declarations.date', '=', date),
    )
    .select([
      'users.id as userId',
      ...personColumns,
      'users.active',
      'users.isEmployee',
      'users.credentialStatus',
      'users.credentialValidUntil',
    ])
    .select(['declarations.outcome', 'declarations.completedAt']);
}

export const holderByCode = prepared((args: { sessionId: string; nonce: string; date: string }) =>
  holdersOn(args.date)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select((eb) => [
      'sessions.expiresAt',
      eb.selectFrom('accessEvents').select('id').where('nonce', '=', args.nonce).as('usedBy'),
    ])
    .where('sessions.id', '=', args.sessionId),
);

export const holderByNumber = prepared((args: { employeeKey: string; date: string }) =>
  holdersOn(args.date).where('employeeKey', '=', args.employeeKey),
);

export const lastDirection = prepared((args: { guardId: string }) =>
  query
    .selectFrom('accessEvents')
    .select('direction')
    .where('guardId', '=', args.guardId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(1),
);

export const eventsWithPeople = query
  .selectFrom('accessEvents')
  .leftJoin('users', 'users.id', 'accessEvents.userId')
  .selectAll('accessEvents')
  .select(personColumns);

export const ownEvent = prepared((args: { id: string; guardId: string }) =>
  eventsWithPeople.where('accessEvents.id', '=', args.id).where('guardId', '=', args.guardId),
);

export const confirmEvent = prepared((args: { id: string; direction: Direction }) =>
  query
    .updateTable('accessEvents')
    .set({ direction: args.direction, confirmed: 1 })
    .where('id', '=', args.id),
);
