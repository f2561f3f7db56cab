import { parseOptions, problemOf, problemText } from '@workplace/domain/problems';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { wholeNumber } from '@workplace/domain/fields';

/** Checks an argument by the same rule as the app's forms. */
export function by<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const { data, error } = schema.safeParse(text, parseOptions);
    if (error?.issues[0]) throw new InvalidArgumentError(`${problemText(problemOf(error.issues[0]))}.`);
    return data as Value;
  };
}

export const portNumber = by(z.string().transform(Number).pipe(wholeNumber(0, 65535)));
