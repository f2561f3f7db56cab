import type { Page } from '@workplace/domain/fields';
import { iso } from '@workplace/domain/site-time';
import {
  answersProblem,
  valuesOffered,
  type Question,
  type SurveyAnswer,
  type SurveyResponse,
  type WrittenAnswer,
} from '@workplace/domain/survey';
import { randomUUID } from 'node:crypto';
import { readPage, type Cursor } from '../../db/paging';
import { insertRow, query, rowById, updateRow } from '../../db/query';
import { flag } from '../../db/schema';
import type { Db } from '../../db/store';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { lockedSurvey } from './editing';
import { openSurveys, toSurvey } from './queries';

function valueFor({ id }: Question, answers: SurveyAnswer[]): SurveyAnswer['value'] | undefined {
  return answers.find(({ questionId }) => questionId === id)?.value;
}

function writtenIn(questions: Question[], answers: SurveyAnswer[]): Omit<WrittenAnswer, 'id'>[] {
  return questions.flatMap((question) => {
    const value = valueFor(question, answers);
    return question.kind === 'text' && value ? { question: question.text, text: String(value) } : [];
  });
}

export async function respond(
  call: WriteCall,
  surveyId: string,
  answers: SurveyAnswer[],
): Promise<SurveyResponse> {
  const { db, user, now } = call;
  const { questions, responses, totals } = toSurvey(await lockedSurvey(db, surveyId));
  const open = await db.first(openSurveys(call).where('id', '=', surveyId));
  if (!open) throw new Refusal(409, 'survey_not_open');
  if (open.responseId) throw new Refusal(409, 'already_answered');
  const problem = answersProblem(questions, answers);
  if (problem) throw new Refusal(400, problem.code, { ...problem, field: 'answers' });

  // Not ordered by time as other ids are, since admins read the texts in this order.
  const response = { id: randomUUID(), surveyId, userId: user.id };
  const hasText = flag(writtenIn(questions, answers).length > 0);
  await db.run(
    insertRow('surveyResponses', {
      ...response,
      answers: JSON.stringify(answers),
      hasText,
      submittedAt: now,
    }),
  );
  const counted = questions.map((question, position) =>
    valuesOffered(question).map(
      (value, index) => (totals[position]?.[index] ?? 0) + Number(value === valueFor(question, answers)),
    ),
  );
  await db.run(updateRow('surveys', surveyId, { responses: responses + 1, totals: JSON.stringify(counted) }));
  return { ...response, answers, submittedAt: iso(now) };
}

/** With no name and no time. */
export async function writtenAnswers(
  db: Db,
  surveyId: string,
  after: Cursor<string> | undefined,
): Promise<Page<WrittenAnswer>> {
  const { questions } = toSurvey(found(await db.first(rowById('surveys', surveyId))));
  const withText = query
    .selectFrom('surveyResponses')
    .select(['id', 'answers'])
    .where('surveyId', '=', surveyId)
    .where('hasText', '=', 1);
  const page = await readPage(db, withText, { by: 'surveyResponses.id', direction: 'asc', after }, (row) =>
    writtenIn(questions, JSON.parse(row.answers) as SurveyAnswer[]).map((written, index) => ({
      id: `${row.id}.${index}`,
      ...written,
    })),
  );
  return { ...page, items: page.items.flat() };
}
