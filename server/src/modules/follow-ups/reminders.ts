import { MINUTE } from '@workplace/domain/site-time';
import { query } from '../../db/query';
import type { Services } from '../../platform/call';
import { queueMail } from '../notices/mail-outbox';
import { push } from '../notices/push';
import { activeAdminIds } from '../people/service';
import { othersAmong, WHERE_TO_LOOK } from './service';

// One transaction must stay short, since the gate's writes wait for it on SQLite.
const AT_ONCE = 50;

/** Tells admins again of each item that nobody has acknowledged, for as long as that lasts. */
export async function remindAdmins({ store, clock, site }: Services): Promise<void> {
  const now = clock.now();
  const { followUpReminderMinutes: minutes, siteName } = await site.settings();
  const overdue = query
    .selectFrom('followUps')
    .select(['id', 'kind', 'userId'])
    .where('status', '=', 'open')
    .where('lastToldAt', '<=', now - minutes * MINUTE)
    .limit(AT_ONCE);
  if (!(await store.read.first(overdue))) return;

  await store.write(async (db) => {
    db.lock('reminders');
    const [items, admins] = [await db.all(overdue), await activeAdminIds(db)];
    for (const { id, kind, userId } of items) {
      const adminsTold = othersAmong(admins, userId);
      await db.run(query.updateTable('followUps').set({ lastToldAt: now, adminsTold }).where('id', '=', id));
      // A new reminder takes the place of the last, so that an inbox does not fill with one item.
      await db.run(
        query
          .deleteFrom('notices')
          .where('aboutUserId', '=', userId)
          .where('subjectId', '=', id)
          .where('reminder', '=', 1),
      );
      push({ db, now }, admins, { kind, subjectId: id, aboutUserId: userId, reminder: true });
    }
    if (items.length === 0) return;
    queueMail({ db, now }, admins, {
      subject: `A follow-up is still waiting at ${siteName}`,
      text: `Nobody has acknowledged it in over ${minutes} min.\n\n${WHERE_TO_LOOK}`,
    });
  });
}
