import {
  declarationOutcome,
  packAnswers,
  standingFiling,
  toAnswerList,
  unpackAnswers,
  type Declaration,
  type DeclarationContent,
} from '@workplace/domain/declaration';
import { addDays, iso } from '@workplace/domain/site-time';
import { insertRow, query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db } from '../../db/store';
import type { WriteCall } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import { filingDate } from '../../platform/filing-date';
import { newId } from '../../platform/ids';
import { openFollowUp } from '../follow-ups/service';
import { lockPerson } from '../people/service';
import { filingsSince } from './queries';

type Row = Tables['declarations'];

function toDeclaration(row: Row, filings: Row[]): Declaration {
  const { id, userId, date, outcome, filingKey } = row;
  const answers = toAnswerList({ answers: unpackAnswers(row.answerBits), note: row.note });
  const current = standingFiling(filings.filter((each) => each.date === date))?.id === id;
  return { id, userId, date, answers, outcome, submittedAt: iso(row.completedAt), current, filingKey };
}

/** Every revision since `date`, newest first. */
export async function declarationsSince(db: Db, userId: string, date: string): Promise<Declaration[]> {
  const filings = await db.all(filingsSince({ userId, date }));
  const newestFirst = filings.toReversed().sort((a, b) => b.completedAt - a.completedAt);
  return newestFirst.map((row) => toDeclaration(row, filings));
}

export interface NewFiling extends DeclarationContent {
  userId: string;
  completedAt: number;
  filingKey: string | null;
}

/** A declaration that came first in a QR code gets its note when the phone's queue drains. */
async function withNote(db: Db, row: Row, note: string): Promise<Row> {
  if (row.note || !note) return row;
  await db.run(query.updateTable('declarations').set({ note }).where('id', '=', row.id));
  return { ...row, note };
}

/** Refuses before it writes anything. */
export async function fileDeclaration(call: WriteCall, filing: NewFiling): Promise<Declaration> {
  const { db } = call;
  const { userId, answers, note, completedAt, filingKey } = filing;
  const date = filingDate(call, completedAt);
  lockPerson(db, userId);
  // From the day before: near midnight, a filing's two ways of arriving may date it differently.
  const recent = await db.all(filingsSince({ userId, date: addDays(date, -1) }));
  const twin = recent.find((each) => filingKey !== null && each.filingKey === filingKey);
  if (twin) return toDeclaration(await withNote(db, twin, note), recent);

  const earlier = recent.filter((each) => each.date === date);
  if (standingFiling(earlier)?.outcome === 'referred') throw new Refusal(409, 'already_referred');

  const row: Row = {
    id: newId(),
    userId,
    date,
    revision: earlier.length + 1,
    answerBits: packAnswers(answers),
    note,
    outcome: declarationOutcome(answers),
    completedAt,
    filingKey,
  };
  // First, because it reads, and a read after a write would need a transaction of its own.
  if (row.outcome === 'referred')
    await openFollowUp(call, { ...row, kind: 'declaration_referred', score: null });
  db.defer(insertRow('declarations', row));
  return toDeclaration(row, [...earlier, row]);
}
