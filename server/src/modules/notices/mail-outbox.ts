import { DAY, MINUTE, SECOND } from '@workplace/domain/site-time';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { insertRow, prepared, query, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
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

const dueMail = prepared((args: { now: number }) =>
  query
    .selectFrom('mailOutbox')
    .innerJoin('users', 'users.id', 'mailOutbox.userId')
    .selectAll('mailOutbox')
    .select('users.email as to')
    .where('dueAt', '<=', args.now)
    .orderBy('dueAt')
    .limit(sql.lit(10 * AT_ONCE)),
);

const forgetMail = prepared((args: { id: string }) =>
  query.deleteFrom('mailOutbox').where('id', '=', args.id),
);

type DueMail = Tables['mailOutbox'] & Mail;

/** Gives those that no other server has taken meanwhile. */
async function claim({ store, clock }: Services, batch: DueMail[]): Promise<DueMail[]> {
  const now = clock.now();
  const take = query
    .updateTable('mailOutbox')
    .set((eb) => ({ attempts: eb('attempts', '+', 1), dueAt: now + CLAIM }))
    .where(
      'id',
      'in',
      batch.map(({ id }) => id),
    )
    .where('dueAt', '<=', now)
    .returning('id');
  const taken = await store.write((db) => db.all(take));
  return batch.filter((mail) => taken.some(({ id }) => id === mail.id));
}

/** Gives when to try again, or null when there is no more to do. */
async function send(
  { clock, mailer }: Services,
  log: FastifyBaseLogger,
  mail: DueMail,
): Promise<number | null> {
  try {
    await mailer.send(mail);
    return null;
  } catch (error) {
    log.error(
      { code: (error as { code?: string }).code, attempts: mail.attempts + 1 },
      'notice mail not sent',
    );
    if (clock.now() - mail.createdAt >= GIVE_UP_AFTER) return null;
    return clock.now() + Math.min(LONGEST_PAUSE, SECOND * 2 ** mail.attempts);
  }
}

/** Sends what is due. Mail leaves the outbox only once the mail server has taken it. */
export async function deliverMail(services: Services, log: FastifyBaseLogger): Promise<void> {
  const { store, clock } = services;
  const due = await store.read.all(dueMail({ now: clock.now() }));
  while (due.length > 0) {
    const batch = await claim(services, due.splice(0, AT_ONCE));
    const outcomes = await Promise.all(
      batch.map(async (mail) => ({ id: mail.id, dueAt: await send(services, log, mail) })),
    );
    // Claimed rows have no race to lose, so this can share the commit of the calls under way.
    await store.writeOptimistically(async (db) => {
      for (const { id, dueAt } of outcomes)
        db.defer(dueAt === null ? forgetMail({ id }) : updateRow('mailOutbox', id, { dueAt }));
    });
  }
}
