import { deleteRow, query, rowById } from '../../db/query';
import type { Transaction } from '../../db/store';
import { found } from '../../platform/errors';
import { forgetCodeFor } from '../auth/codes';
import { keepAnAdmin, lockPeople, lockPerson } from '../people/service';
import type { Site } from '../site/service';

/**
 * Deleting the user's row erases what they own and unlinks what only mentions them: see `owner` and
 * `mention` in the migrations. The rest of this is for what no foreign key reaches.
 */
export async function erasePerson(db: Transaction, site: Site, userId: string): Promise<void> {
  lockPeople(db);
  lockPerson(db, userId);
  const { email, isAdmin } = found(await db.first(rowById('users', userId)));

  await forgetCodeFor(db, site, email);
  // The nonces of one offline batch share a part, which would tie the kept events together.
  await db.run(query.updateTable('accessEvents').set({ nonce: null }).where('userId', '=', userId));
  await db.run(query.updateTable('deletionRequests').set({ reason: null }).where('userId', '=', userId));

  // Replies kept for other callers: follow-ups that name this person as the admin, and those about them.
  const handled = query
    .selectFrom('followUps')
    .select('userId')
    .where((eb) => eb.or([eb('acknowledgedBy', '=', userId), eb('closedBy', '=', userId)]));
  const kept = query.deleteFrom('idempotencyKeys');
  await db.run(kept.where('aboutUserId', 'in', handled).where('target', 'like', '% /admin/follow-ups/%'));
  await db.run(deleteRow('users', userId));
  // Last, when a scan of them that was under way has either committed or no longer can.
  await db.run(kept.where('aboutUserId', '=', userId));
  if (isAdmin) await keepAnAdmin(db);
}
