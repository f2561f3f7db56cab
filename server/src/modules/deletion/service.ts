import type { DeletionDecision, DeletionRequest } from '@workplace/domain/deletion';
import { iso } from '@workplace/domain/site-time';
import type { InferResult } from 'kysely';
import { insertRow, query, rowById, updateRow } from '../../db/query';
import type { Transaction } from '../../db/store';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { personColumns, toPerson, type PersonFields } from '../people/rows';
import { lockPerson } from '../people/service';
import type { Site } from '../site/service';
import { erasePerson } from './erase';

export const requests = query
  .selectFrom('deletionRequests')
  .leftJoin('users', 'users.id', 'deletionRequests.userId')
  .selectAll('deletionRequests')
  .select(personColumns);

export function toRequest(row: InferResult<typeof requests>[number]): DeletionRequest {
  return { ...row, person: row.userId ? toPerson(row as PersonFields) : null, createdAt: iso(row.createdAt) };
}

/** Gives the request's id. */
export async function requestDeletion({ db, user, now }: WriteCall): Promise<string> {
  lockPerson(db, user.id);
  if (await db.first(requests.where('userId', '=', user.id).where('status', '=', 'pending')))
    throw new Refusal(409, 'deletion_pending');
  const id = newId();
  await db.run(
    insertRow('deletionRequests', { id, userId: user.id, status: 'pending', reason: null, createdAt: now }),
  );
  return id;
}

export async function decideDeletion(
  db: Transaction,
  site: Site,
  id: string,
  decision: DeletionDecision,
): Promise<void> {
  db.lock(`deletion ${id}`);
  const { userId, status } = found(await db.first(rowById('deletionRequests', id)));
  if (status !== 'pending' || !userId) throw new Refusal(409, 'already_decided');
  await db.run(updateRow('deletionRequests', id, decision));
  if (decision.status === 'done') await erasePerson(db, site, userId);
}
