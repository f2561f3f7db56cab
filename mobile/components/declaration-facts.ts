import { declarationQuestions, type DeclarationContent } from '@workplace/domain/declaration';
import { t } from 'i18next';
import type { Fact } from './ui/facts';

export function declarationFacts({ answers, note }: DeclarationContent): Fact[] {
  const facts = declarationQuestions.map(({ id }): Fact => [
    t(`declaration.topics.${id}`),
    t(answers[id] ? 'common.yes' : 'common.no'),
  ]);
  return note ? [...facts, [t('declaration.noteLabel'), note]] : facts;
}
