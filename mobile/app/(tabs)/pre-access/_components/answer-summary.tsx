import { declarationQuestions, type YesNoAnswers } from '@workplace/domain/declaration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/callout';

/** Repeats the answers so that a slip is seen. It looks the same whatever they are, and foretells no outcome. */
export function AnswerSummary({ answers }: { answers: Partial<YesNoAnswers> }): ReactElement | null {
  const { t } = useTranslation();
  const answered = declarationQuestions.filter(({ id }) => answers[id] !== undefined);
  if (answered.length === 0) return null;

  const yes = answered.filter(({ id }) => answers[id]).map(({ id }) => t(`declaration.topics.${id}`));
  const left = declarationQuestions.length - answered.length;
  const notes = [
    answers.fit_for_duty === false && t('declaration.summaryUnfit'),
    left > 0 && t('declaration.summaryLeft', { count: left }),
  ];
  const title = yes.length
    ? t('declaration.summaryYes', { topics: yes.join('; ') })
    : t('declaration.summaryNone');
  return <Callout tone="neutral" icon="list" title={title} text={notes.filter(Boolean).join(' ')} />;
}
