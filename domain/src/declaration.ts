import { z } from 'zod';
import { date, instant, optionalText } from './fields';
import { failWith, type ProblemCode } from './problems';
import { waitedSecondsInput } from './waiting';

/** The order is stored: an answer set is kept, and carried in a QR, as one bit a question. */
export const declarationQuestions = [
  { id: 'fever', group: 'symptoms', refersOn: true },
  { id: 'respiratory', group: 'symptoms', refersOn: true },
  { id: 'stomach', group: 'symptoms', refersOn: true },
  { id: 'chest_or_faint', group: 'symptoms', refersOn: true },
  { id: 'infectious_contact', group: 'exposure', refersOn: true },
  { id: 'hazard_exposure', group: 'exposure', refersOn: true },
  { id: 'fit_for_duty', group: 'fitness', refersOn: false },
] as const;

export const NOTE_LIMIT = 1000;

export type QuestionId = (typeof declarationQuestions)[number]['id'];
export type YesNoAnswers = Record<QuestionId, boolean>;
export const outcomes = ['cleared', 'referred'] as const;
export type Outcome = (typeof outcomes)[number];

export function referringQuestions(answers: Partial<YesNoAnswers>): QuestionId[] {
  return declarationQuestions.filter(({ id, refersOn }) => answers[id] === refersOn).map(({ id }) => id);
}

export function declarationOutcome(answers: YesNoAnswers): Outcome {
  return referringQuestions(answers).length > 0 ? 'referred' : 'cleared';
}

export function mayBeEmergency(answers: Partial<YesNoAnswers>): boolean {
  return answers.chest_or_faint === true;
}

export interface Filing {
  outcome: Outcome;
  completedAt: number;
}

/** Of one day's filings, in order of arrival, the one that stands: a referral, or else the newest. */
export function standingFiling<Each extends Filing>(filings: readonly Each[]): Each | undefined {
  return filings.reduce<Each | undefined>((standing, next) => {
    if (!standing) return next;
    if (standing.outcome === 'referred') return standing;
    return next.outcome === 'referred' || next.completedAt >= standing.completedAt ? next : standing;
  }, undefined);
}

export function packAnswers(answers: YesNoAnswers): number {
  return declarationQuestions.reduce((bits, { id }, index) => bits | (Number(answers[id]) << index), 0);
}

export function unpackAnswers(bits: number): YesNoAnswers {
  const entries = declarationQuestions.map(({ id }, index) => [id, (bits & (1 << index)) !== 0]);
  return Object.fromEntries(entries) as YesNoAnswers;
}

const answerSchema = z.object({ questionId: z.string(), value: z.union([z.boolean(), z.string()]) });
export type Answer = z.infer<typeof answerSchema>;

export interface DeclarationContent {
  answers: YesNoAnswers;
  note: string;
}

export function toAnswerList({ answers, note }: DeclarationContent): Answer[] {
  const list = declarationQuestions.map(({ id }): Answer => ({ questionId: id, value: answers[id] }));
  return note ? [...list, { questionId: 'note', value: note }] : list;
}

export function fromAnswerList(list: readonly Answer[]): DeclarationContent {
  const { note = '', ...answers } = Object.fromEntries(list.map((each) => [each.questionId, each.value]));
  return { answers: answers as YesNoAnswers, note: String(note) };
}

function checkAnswerList(list: Answer[], context: z.RefinementCtx): void {
  const refuse = (code: ProblemCode, question: string): void =>
    context.addIssue({ code: 'custom', ...failWith(code, { question, value: question }) });
  const seen = new Set<string>();
  for (const { questionId, value } of list) {
    const isNote = questionId === 'note';
    if (!isNote && !declarationQuestions.some(({ id }) => id === questionId))
      refuse('answer_unknown', questionId);
    else if (seen.has(questionId)) refuse('repeated', questionId);
    else if (typeof value !== (isNote ? 'string' : 'boolean')) refuse('answer_mistyped', questionId);
    seen.add(questionId);
  }
  for (const { id } of declarationQuestions) if (!seen.has(id)) refuse('answer_missing', id);
}

const answerInput = z.object({
  questionId: z.string().max(64),
  value: z.union([z.boolean(), optionalText(NOTE_LIMIT)]),
});

export const declarationInput = z.object({
  answers: z.array(answerInput).max(32).superRefine(checkAnswerList),
  waitedSeconds: waitedSecondsInput,
});

export const declarationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  date,
  answers: z.array(answerSchema),
  outcome: z.enum(outcomes),
  submittedAt: instant,
  /** False once another filing of the same day stands in its place. */
  current: z.boolean(),
  /** The Idempotency-Key it was filed under, by which a phone knows its own. */
  filingKey: z.string().nullable(),
});
export type Declaration = z.infer<typeof declarationSchema>;

export const RECENT_DAYS = 14;
