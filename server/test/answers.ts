import { toAnswerList, type YesNoAnswers } from '@workplace/domain/declaration';

export const well: YesNoAnswers = {
  fever: false,
  respiratory: false,
  stomach: false,
  chest_or_faint: false,
  infectious_contact: false,
  hazard_exposure: false,
  fit_for_duty: true,
};

/** The body of a declaration that clears, but for the given answers. */
export function declaration({ note = '', ...changes }: Partial<YesNoAnswers> & { note?: string } = {}) {
  return { answers: toAnswerList({ answers: { ...well, ...changes }, note }) };
}
