import { expect, test } from 'vitest';
import { declarationOutcome, fromAnswerList, packAnswers, toAnswerList, unpackAnswers } from './declaration';

test('of all 128 answer sets, only six Noes and a fit-for-duty Yes clears', () => {
  const sets = Array.from({ length: 128 }, (_, bits) => unpackAnswers(bits));
  expect(new Set(sets.map((answers) => JSON.stringify(answers))).size).toBe(128);
  expect(sets.filter((answers) => declarationOutcome(answers) === 'cleared')).toEqual([
    {
      fever: false,
      respiratory: false,
      stomach: false,
      chest_or_faint: false,
      infectious_contact: false,
      hazard_exposure: false,
      fit_for_duty: true,
    },
  ]);
  expect(
    sets.map((answers) => packAnswers(fromAnswerList(toAnswerList({ answers, note: 'x' })).answers)),
  ).toEqual(sets.map((_, bits) => bits));
});

test('the stored order of the questions is fixed', () => {
  const yesFor = (bit: number) => Object.entries(unpackAnswers(1 << bit)).find(([, yes]) => yes)![0];
  expect([0, 1, 2, 3, 4, 5, 6].map(yesFor).join()).toBe(
    'fever,respiratory,stomach,chest_or_faint,infectious_contact,hazard_exposure,fit_for_duty',
  );
});
