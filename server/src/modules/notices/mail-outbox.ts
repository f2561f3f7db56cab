import { DAY, MINUTE, SECOND } from '@workplace/domain/site-time';
import type { FastifyBaseLogger } from 'fastify';
import { insertRow, query } from '../../db/query';
import type { Transaction } from '../../db/store';
import type { Services } from '../../platform/call';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail';

export const MAIL_TOPIC = 'mail';

// Longer than a send can take. A server that dies holding a claim loses it after this.
const CLAIM = MINUTE;
const LONGEST_PAUSE = MINUTE;
const GIVE_UP_AFTER = 7 * DAY;
const AT_ONCE = 5;

export function queueMail(
  { db, now }: { db: Transaction; now: number },
  userIds: string[],
  { subject, text }: Omit<Mail, 'to'>,
): void {
  for (const userId of userIds) {
    db.defer(
      insertRow('mailOutbox', {
        id: newId(),
        userId,
        subject,
        text,
        attempts: 0,
        dueAt: now,
        createdAt: now,
      }),
    );
  }
  db.wake(MAIL_TOPIC);
}

/** Sends what is due. Mail leaves the outbox only once the mail server has taken it. */
export async function deliverMail({ store, clock, mailer }: Services, log: FastifyBaseLogger): Promise<void> {
  const due = await store.read.all(
    query
      .selectFrom('mailOutbox')
      .innerJoin('users', 'users.id', 'mailOutbox.userId')
      .selectAll('mailOutbox')
      .select('users.email as to')
      .where('dueAt', '<=', clock.now())
      .orderBy('dueAt')
      .limit(10 * AT_ONCE),
  );

  async function deliver(mail: (typeof due)[number]): Promise<void> {
    const row = query.updateTable('mailOutbox').where('id', '=', mail.id);
    const claim = row
      .set({ attempts: mail.attempts + 1, dueAt: clock.now() + CLAIM })
      .where('attempts', '=', mail.attempts);
    if (!(await store.write((db) => db.run(claim)))) return;
    try {
      await mailer.send(mail);
    } catch (error) {
      log.error(
        { code: (error as { code?: string }).code, attempts: mail.attempts + 1 },
        'notice mail not sent',
      );
      if (clock.now() - mail.createdAt < GIVE_UP_AFTER) {
        const dueAt = clock.now() + Math.min(LONGEST_PAUSE, SECOND * 2 ** mail.attempts);
        return void (await store.write((db) => db.run(row.set({ dueAt }))));
      }
    }
    await store.write((db) => db.run(query.deleteFrom('mailOutbox').where('id', '=', mail.id)));
  }

  while (due.length > 0) await Promise.all(due.splice(0, AT_ONCE).map(deliver));
}
