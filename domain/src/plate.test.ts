import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plateInput } from './plate';
import { problemOf, problemText } from './problems';

const verdict = (typed: string) => {
  const { data, error } = plateInput.safeParse(typed);
  return error ? problemText(problemOf(error.issues[0])) : data;
};

test.each([
  ['ab 12 cd', 'AB12CD'],
  ['töl ab 12', 'TÖLAB12'],
  ['to\u0308l\u00a0ab 12', 'TÖLAB12'],
  ['ａｂ１２', 'AB12'],
  ['京A 12345', '京A12345'],
  ['AB-12-CD', expect.stringContaining('hyphen "-"')],
  ['AB.12', expect.stringContaining('"."')],
  ['AB\u200b12', expect.stringContaining('U+200B')],
  ['A B 1', expect.stringContaining('4 to 10')],
  ['ABCDE123456', expect.stringContaining('4 to 10')],
])('the plate %j', (typed, expected) => expect(verdict(typed)).toEqual(expected));

test('a stored plate is accepted again unchanged, and case and spaces never tell two apart', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'abzßöǰΐж京१٣09 '), minLength: 4, maxLength: 10 });
  fc.assert(
    fc.property(letters, (typed) => {
      const { data: plate } = plateInput.safeParse(typed);
      fc.pre(plate !== undefined);
      expect(verdict(plate)).toBe(plate);
      expect(verdict(Array.from(typed.toUpperCase()).join('').replace(/9/g, ' 9 '))).toBe(plate);
    }),
    { seed: 6 },
  );
});
