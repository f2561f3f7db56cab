import {
  declarationOutcome,
  packAnswers,
  standingFiling,
  toAnswerList,
  unpackAnswers,
  type Declaration,
  type DeclarationContent,
} from '@workplace/domain/declaration';
import { iso } from '@workplace/domain/site-time';
import { insertRow } from '../../db/query';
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

export function toDeclaration(row: Row, filings: Row[]): Declaration {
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

export async function fileDeclaration(call: WriteCall, filing: NewFiling): Promise<Declaration> {
  const { db } = call;
  const { userId, answers, note, completedAt, filingKey } = filing;
  const date = filingDate(call, completedAt);
  lockPerson(db, userId);
  const earlier = (await db.all(filingsSince({ userId, date }))).filter((each) => each.date === date);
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
  await db.run(insertRow('declarations', row));
  if (row.outcome === 'referred')
    await openFollowUp(call, { ...row, kind: 'declaration_referred', score: null });
  return toDeclaration(row, [...earlier, row]);
}
