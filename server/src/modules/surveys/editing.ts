import {
  surveyInput,
  valuesOffered,
  type Question,
  type SurveyInput,
  type TalliedSurvey,
} from '@workplace/domain/survey';
import { insertRow, rowById, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db, Transaction } from '../../db/store';
import { checked } from '../../platform/api';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { toSurvey } from './queries';

type Row = Tables['surveys'];

export async function lockedSurvey(db: Transaction, id: string): Promise<Row> {
  db.lock(`survey ${id}`);
  return found(await db.first(rowById('surveys', id)));
}

function unanswered(id: string, input: SurveyInput): Row {
  const questions: Question[] = input.questions.map(({ id = newId(), kind, text, options }) => ({
    id,
    kind,
    text,
    ...(kind === 'choice' && { options: options ?? [] }),
  }));
  return {
    id,
    title: input.title,
    questions: JSON.stringify(questions),
    opensAt: Date.parse(input.opensAt),
    closesAt: Date.parse(input.closesAt),
    status: input.status ?? 'draft',
    responses: 0,
    totals: JSON.stringify(questions.map((question) => valuesOffered(question).map(() => 0))),
  };
}

export async function createSurvey(db: Db, input: SurveyInput): Promise<TalliedSurvey> {
  const row = unanswered(newId(), input);
  await db.run(insertRow('surveys', row));
  return toSurvey(row);
}

export async function changeSurvey(
  db: Transaction,
  id: string,
  change: Partial<SurveyInput>,
): Promise<TalliedSurvey> {
  const current = await lockedSurvey(db, id);
  let row = unanswered(id, checked(surveyInput, { ...toSurvey(current), ...change }));
  if (current.responses > 0) {
    if (row.questions !== current.questions) throw new Refusal(409, 'questions_frozen');
    row = { ...row, responses: current.responses, totals: current.totals };
  }
  await db.run(updateRow('surveys', id, row));
  return toSurvey(row);
}
