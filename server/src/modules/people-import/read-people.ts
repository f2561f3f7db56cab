import type { RowError } from '@workplace/domain/people-import';
import { roles, userInput, type Role, type UserInput } from '@workplace/domain/person';
import { parseOptions, problemOf, type Problem } from '@workplace/domain/problems';
import { foldedText } from '../people/rows';
import { columnNamed, type Column } from './columns';
import { dateReader } from './dates';
import type { Sheet, SheetRow } from './read-sheet';
import { rowError } from './row-problem';

export type Field = Exclude<keyof UserInput, 'active' | 'credentialStatus'>;
export type FilePerson = Partial<Pick<UserInput, Field>> & Pick<UserInput, 'employeeNo'>;

export interface PeopleReader {
  ignoredColumns: string[];
  headerOf(field: Field): string | undefined;
  read(row: SheetRow): FilePerson | RowError[];
}

function readRoles(text: string): Role[] | Problem {
  const words = foldedText(text)
    .split(/(?:[\s.,;|/+&]|\band\b)+/)
    .filter(Boolean);
  const named = words.map((word) => (word === 'administrator' ? 'admin' : word));
  const value = named.find((word) => !roles.includes(word as Role));
  return value ? { code: 'role_unknown', params: { value } } : roles.filter((role) => named.includes(role));
}

function readNumber(value: string): string | Problem {
  return /^\d[.,]\d+E\+\d+$/i.test(value) ? { code: 'number_rounded', params: { value } } : value;
}

/** A full name, or else a surname after the first name, which "Name" beside "Surname" is. */
function nameColumns({ fullName, name, firstName, lastName }: Sheet['positions']): Column[] {
  if (fullName !== undefined) return ['fullName'];
  if (lastName !== undefined && firstName !== undefined) return ['firstName', 'lastName'];
  if (name === undefined) return [];
  if (lastName !== undefined) return ['name', 'lastName'];
  return firstName === undefined ? ['name'] : ['firstName', 'name'];
}

export function peopleReader({ header, positions, rows }: Sheet): PeopleReader {
  const textIn = (cells: string[], columns: Column[]): string =>
    columns
      .map((column) => cells[positions[column] ?? -1] ?? '')
      .join(' ')
      .trim();
  const readDate = dateReader(rows.map(({ cells }) => textIn(cells, ['credentialValidUntil'])));
  const all: { field: Field; columns: Column[]; interpret?(text: string): string | Role[] | Problem }[] = [
    { field: 'employeeNo', columns: ['employeeNo'], interpret: readNumber },
    { field: 'fullName', columns: nameColumns(positions) },
    { field: 'email', columns: ['email'] },
    { field: 'company', columns: ['company'] },
    { field: 'credentialValidUntil', columns: ['credentialValidUntil'], interpret: readDate },
    { field: 'roles', columns: ['roles'], interpret: readRoles },
  ];
  const fields = all.filter(({ columns: [column] }) => column && column in positions);
  const used = fields.flatMap(({ columns }) => columns);
  const headerOf = (field: Field): string | undefined =>
    textIn(header.cells, fields.find((each) => each.field === field)?.columns ?? []) || undefined;

  function read({ row, cells }: SheetRow): FilePerson | RowError[] {
    // An unquoted separator has moved the later cells along.
    if (cells.slice(header.cells.length).some(Boolean)) return [rowError(row, { code: 'cells_extra' })];
    const person: Record<string, unknown> = {};
    const errors: RowError[] = [];
    for (const { field, columns, interpret } of fields) {
      const text = textIn(cells, columns);
      if (!text && field === 'roles') continue;
      const value = text ? (interpret?.(text) ?? text) : ({ code: 'required' } satisfies Problem);
      if (typeof value === 'object' && 'code' in value) {
        errors.push(rowError(row, value, headerOf(field)));
        continue;
      }
      const { data, error } = userInput.shape[field].safeParse(value, parseOptions);
      if (error?.issues[0]) errors.push(rowError(row, problemOf(error.issues[0]), headerOf(field)));
      person[field] = data;
    }
    return errors.length > 0 ? errors : (person as FilePerson);
  }

  const ignoredColumns = header.cells.filter((cell) => cell && !used.includes(columnNamed(cell) as Column));
  return { ignoredColumns, headerOf, read };
}
