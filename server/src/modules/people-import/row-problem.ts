import type { RowError } from '@workplace/domain/people-import';
import { problemText, type Problem } from '@workplace/domain/problems';

export function rowError(row: number, { code, params }: Problem, column?: string): RowError {
  const text = problemText({ code, params });
  return { row, column, code, params, message: column ? `${column}: ${text}` : text };
}

/** Ends the reading of a file: the rows after it would mean nothing. */
export class UnreadableFile extends Error {
  constructor(readonly error: RowError) {
    super(error.message);
  }
}
