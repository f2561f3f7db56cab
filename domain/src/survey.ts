import { z } from 'zod';
import { distinct, idInput, instant, instantInput, optionalText, requiredText } from './fields';
import { failWith, type Problem } from './problems';

export const surveyStatuses = ['open', 'draft', 'closed'] as const;
export const questionKinds = ['rating', 'choice', 'text'] as const;
const RATINGS = [1, 2, 3, 4, 5];
export const MOST_QUESTIONS = 30;
export const TEXT_ANSWER_LIMIT = 1000;

const questionSchema = z.object({
  id: z.string(),
  kind: z.enum(questionKinds),
  text: z.string(),
  options: z.array(z.string()).optional(),
});
export type Question = z.infer<typeof questionSchema>;

export const surveySchema = z.object({
  id: z.string(),
  title: z.string(),
  questions: z.array(questionSchema),
  opensAt: instant,
  closesAt: instant,
  status: z.enum(surveyStatuses),
});
export type Survey = z.infer<typeof surveySchema>;

export const ownSurveySchema = surveySchema.extend({ answered: z.boolean() });
export type OwnSurvey = z.infer<typeof ownSurveySchema>;

export const talliedSurveySchema = surveySchema.extend({
  responses: z.number(),
  /** For each question, a count for each of its `valuesOffered`. */
  totals: z.array(z.array(z.number())),
});
export type TalliedSurvey = z.infer<typeof talliedSurveySchema>;

export const writtenAnswerSchema = z.object({ id: z.string(), question: z.string(), text: z.string() });
export type WrittenAnswer = z.infer<typeof writtenAnswerSchema>;

const questionInput = z
  .object({
    id: idInput.optional(),
    kind: z.enum(questionKinds),
    text: requiredText(300),
    options: z.array(requiredText(120)).max(12).superRefine(distinct).nullish(),
  })
  .refine(({ kind, options }) => kind !== 'choice' || (options?.length ?? 0) >= 2, {
    ...failWith('too_few', { limit: 2 }),
    path: ['options'],
  });

export const surveyFields = z.object({
  title: requiredText(120),
  questions: z
    .array(questionInput)
    .min(1)
    .max(MOST_QUESTIONS)
    .superRefine((questions, context) =>
      distinct(
        questions.flatMap(({ id }) => id ?? []),
        context,
      ),
    ),
  opensAt: instantInput,
  closesAt: instantInput,
  status: z.enum(surveyStatuses).optional(),
});
export const surveyInput = surveyFields.refine(
  ({ opensAt, closesAt }) => !(Date.parse(closesAt) <= Date.parse(opensAt)),
  { ...failWith('ends_before_start'), path: ['closesAt'] },
);
export type SurveyInput = z.infer<typeof surveyInput>;

const answerInput = z.object({
  questionId: idInput,
  value: z.union([z.number(), optionalText(TEXT_ANSWER_LIMIT)]),
});
export type SurveyAnswer = z.infer<typeof answerInput>;
export const responseInput = z.object({ answers: z.array(answerInput).max(100) });

export const surveyResponseSchema = z.object({
  id: z.string(),
  surveyId: z.string(),
  userId: z.string(),
  answers: z.array(answerInput),
  submittedAt: instant,
});
export type SurveyResponse = z.infer<typeof surveyResponseSchema>;

/** Empty for a question that takes text. */
export function valuesOffered({ kind, options = [] }: Question): SurveyAnswer['value'][] {
  return kind === 'rating' ? RATINGS : options;
}

/** Ratings and choices must be answered; text may be left out. */
export function answersProblem(questions: Question[], answers: SurveyAnswer[]): Problem | null {
  const stray = answers.find(({ questionId }) => !questions.some(({ id }) => id === questionId));
  if (stray) return { code: 'answer_unknown', params: { question: stray.questionId } };
  for (const question of questions) {
    const [answer, second] = answers.filter(({ questionId }) => questionId === question.id);
    const params = { question: question.text };
    if (second) return { code: 'repeated', params: { value: question.id } };
    if (!answer && question.kind === 'text') continue;
    if (!answer) return { code: 'answer_missing', params };
    const fits =
      question.kind === 'text'
        ? typeof answer.value === 'string'
        : valuesOffered(question).includes(answer.value);
    if (!fits) return { code: 'answer_mistyped', params };
  }
  return null;
}
