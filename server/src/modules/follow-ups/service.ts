import { toAnswerList, unpackAnswers } from '@workplace/domain/declaration';
import type { FollowUp, FollowUpAnswers, FollowUpChange, FollowUpKind } from '@workplace/domain/follow-up';
import { insertRow, query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db } from '../../db/store';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { audit } from '../audit/service';
import { queueMail } from '../notices/mail-outbox';
import { push } from '../notices/push';
import { activeAdminIds } from '../people/service';
import { followUpsWithPeople, toFollowUp } from './queries';

// Mail is stored and forwarded by others, so it names nobody.
const causes: Record<FollowUpKind, string> = {
  fatigue_high: 'A high fatigue result',
  declaration_referred: 'A referred declaration',
};

export const WHERE_TO_LOOK = 'Open the app, go to Admin, then Follow-ups.\n';

/** Telling an admin of their own result tells nobody. */
export function othersAmong(admins: string[], userId: string): number {
  return admins.filter((adminId) => adminId !== userId).length;
}

type Subject = Pick<Tables['followUps'], 'id' | 'kind' | 'userId' | 'score' | 'completedAt'>;

/** Puts an item in the queue and tells every admin. Gives how many were told, apart from the person concerned. */
export async function openFollowUp(
  call: WriteCall,
  { id, kind, userId, score, completedAt }: Subject,
): Promise<number> {
  const { db, now, settings } = call;
  const admins = await activeAdminIds(db);
  const adminsTold = othersAmong(admins, userId);
  const untouched = {
    status: 'open',
    acknowledgedAt: null,
    acknowledgedBy: null,
    action: '',
    closedAt: null,
    closedBy: null,
  } as const;
  db.defer(
    insertRow('followUps', {
      id,
      kind,
      userId,
      score,
      adminsTold,
      completedAt,
      openedAt: now,
      lastToldAt: now,
      ...untouched,
    }),
  );
  push(call, admins, { kind, subjectId: id, aboutUserId: userId });
  queueMail(call, admins, {
    subject: `${causes[kind]} needs follow-up at ${settings.siteName}`,
    text: `${causes[kind]} is waiting for an admin to take it up.\n\n${WHERE_TO_LOOK}`,
  });
  return adminsTold;
}

async function readFollowUp(db: Db, id: string): Promise<FollowUp> {
  return toFollowUp(found(await db.first(followUpsWithPeople.where('followUps.id', '=', id))));
}

/** The first admin to touch an item is the one who acknowledged it. Nothing here changes a result or a referral. */
export async function changeFollowUp(call: WriteCall, id: string, change: FollowUpChange): Promise<FollowUp> {
  const { db, now, user } = call;
  db.lock(`follow-up ${id}`);
  const item = await readFollowUp(db, id);
  const { status, action = item.action } = change;
  if (item.status === 'closed') throw new Refusal(409, 'already_closed');
  if (status === 'closed' && !action) throw new Refusal(400, 'action_required', { field: 'action' });

  const first = item.status === 'open';
  await db.run(
    query
      .updateTable('followUps')
      .set({
        status,
        action,
        ...(first && { acknowledgedAt: now, acknowledgedBy: user.id }),
        ...(status === 'closed' && { closedAt: now, closedBy: user.id }),
      })
      .where('id', '=', id),
  );
  if (first && item.kind === 'fatigue_high')
    push(call, [item.userId], { kind: 'fatigue_seen', subjectId: id, aboutUserId: user.id });
  return readFollowUp(db, id);
}

/** The only way that anyone but the person sees their answers, and it is recorded. */
export async function openAnswers({ db, now, user }: WriteCall, id: string): Promise<FollowUpAnswers> {
  const { kind, userId } = await readFollowUp(db, id);
  const isFatigue = kind === 'fatigue_high';
  await audit(db, {
    action: isFatigue ? 'fatigue_answers_opened' : 'declaration_answers_opened',
    actorId: user.id,
    aboutUserId: userId,
    at: now,
  });
  if (isFatigue) {
    const { answers } = found(
      await db.first(query.selectFrom('fatigueResults').select('answers').where('id', '=', id)),
    );
    return { userId, fatigue: Array.from(answers, Number), declaration: null };
  }
  const { answerBits, note } = found(
    await db.first(query.selectFrom('declarations').selectAll().where('id', '=', id)),
  );
  return { userId, fatigue: null, declaration: toAnswerList({ answers: unpackAnswers(answerBits), note }) };
}
