import type { Direction } from '@workplace/domain/gate';
import { prepared, query } from '../../db/query';
import { personColumns } from '../people/rows';

const holderColumns = [
  'users.id as userId',
  ...personColumns,
  'users.active',
  'users.credentialStatus',
  'users.credentialValidUntil',
] as const;

export const holderBySession = prepared((args: { sessionId: string }) =>
  query
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...holderColumns, 'users.isEmployee', 'sessions.expiresAt'])
    .where('sessions.id', '=', args.sessionId),
);

export const holderByNumber = prepared((args: { employeeKey: string }) =>
  query.selectFrom('users').select(holderColumns).where('employeeKey', '=', args.employeeKey),
);

/** Outcomes only: the gate has no use for answers. */
export const outcomesOn = prepared((args: { userId: string; date: string }) =>
  query
    .selectFrom('declarations')
    .select(['outcome', 'completedAt'])
    .where('userId', '=', args.userId)
    .where('date', '=', args.date),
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
