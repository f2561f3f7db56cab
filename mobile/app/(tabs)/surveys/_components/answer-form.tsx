import { optionalText } from '@workplace/domain/fields';
import {
  TEXT_ANSWER_LIMIT,
  valuesOffered,
  type OwnSurvey,
  type Question,
  type SurveyAnswer,
} from '@workplace/domain/survey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChoices } from '@/components/form/choice-fields';
import { FormText } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import type { Fact } from '@/components/ui/facts';
import { Text } from '@/components/ui/text';
import { useQueuedWrite } from '@/hooks/api/use-write';
import { useAppSelector } from '@/store';

type Values = Record<string, SurveyAnswer['value'] | undefined>;

/** By position, since a question's id may hold a dot, which a form reads as a path. */
const fieldName = (position: number): string => `answer${position}`;

function schemaFor(questions: Question[]): z.ZodType<Values> {
  const fields = questions.map((question, position) => [
    fieldName(position),
    question.kind === 'text'
      ? optionalText(TEXT_ANSWER_LIMIT).optional()
      : z.literal(valuesOffered(question)),
  ]);
  return z.object(Object.fromEntries(fields)) as z.ZodType<Values>;
}

function QuestionField({ question, name }: { question: Question; name: string }): ReactElement {
  const { t } = useTranslation();
  const { kind, text } = question;
  if (kind === 'text')
    return <FormText name={name} label={text} optional multiline limit={TEXT_ANSWER_LIMIT} />;
  return (
    <FormChoices
      name={name}
      label={text}
      hint={kind === 'rating' ? t('surveys.ratingHint') : undefined}
      segmented={kind === 'rating'}
      options={valuesOffered(question).map((value) => ({ value, label: String(value) }))}
    />
  );
}

export function AnswerForm({
  survey,
  onDone,
}: {
  survey: OwnSurvey;
  onDone(key: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { run } = useQueuedWrite();
  const { id, title, questions } = survey;
  const url = `/surveys/${id}/responses`;
  const waiting = useAppSelector(({ outbox }) =>
    outbox.writes.some((write) => write.url === url && !write.refusal),
  );
  const answered = survey.answered || waiting;

  async function submit(values: Values): ReturnType<typeof run> {
    if (answered) return { error: { status: 409, code: 'already_answered' } };
    const given = questions.flatMap((question, position) => {
      const value = values[fieldName(position)];
      return value ? [{ question, value }] : [];
    });
    return run({
      kind: 'survey',
      method: 'POST',
      url,
      body: { answers: given.map(({ question, value }) => ({ questionId: question.id, value })) },
      entered: [
        [t('surveys.one'), title],
        ...given.map(({ question, value }): Fact => [question.text, String(value)]),
      ],
    });
  }

  return (
    <Form
      schema={schemaFor(answered ? [] : questions)}
      initial={{}}
      submit={{ label: t('surveys.submit') }}
      onSubmit={submit}
      onDone={({ key }) => onDone(key)}
    >
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="detail" color="text-muted">
          {t('surveys.privacy')}
        </Text>
        {survey.answered && <Callout tone="good" title={t('surveys.youAnswered')} />}
      </Card>
      {questions.map((question, position) => (
        <Card key={question.id}>
          <QuestionField question={question} name={fieldName(position)} />
        </Card>
      ))}
    </Form>
  );
}
