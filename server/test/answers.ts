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

/** The body of a fatigue assessment with this score. */
export function assessment(score: number) {
  return { answers: [0, 1, 2, 3, 4].map((position) => Math.floor((score + 4 - position) / 5)) };
}
