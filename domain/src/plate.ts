import { z } from 'zod';
import { failWith, type Problem } from './problems';

function normalPlate(typed: string): string {
  // Upper-casing can split a letter from its accent, so they are joined again.
  return typed.normalize('NFKC').replace(/\s/g, '').toUpperCase().normalize('NFC');
}

function plateProblem(plate: string): Problem | null {
  const character = /[^\p{L}\p{Nd}]/u.exec(plate)?.[0];
  if (character === '-') return { code: 'plate_hyphen' };
  if (character) {
    // The number names even a character that cannot be seen.
    const number = character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0') ?? '';
    return { code: 'plate_character', params: { character, number } };
  }
  const { length } = Array.from(plate);
  return length < 4 || length > 10 ? { code: 'plate_length' } : null;
}

export const plateInput = z
  .string()
  .overwrite(normalPlate)
  .superRefine((plate, context) => {
    const problem = plateProblem(plate);
    if (problem) context.addIssue({ code: 'custom', ...failWith(problem.code, problem.params) });
  });
