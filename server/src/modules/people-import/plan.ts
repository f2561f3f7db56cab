import { ERRORS_LISTED, type ImportReport, type RowError } from '@workplace/domain/people-import';
import { newUserDefaults, type UserInput } from '@workplace/domain/person';
import type { Problem } from '@workplace/domain/problems';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { readAll } from '../../db/paging';
import { query } from '../../db/query';
import type { Db } from '../../db/store';
import { editableColumns, employeeKeyOf, toUser, type UserRow } from '../people/rows';
import { newUserRow } from '../people/service';
import { peopleReader, type Field, type FilePerson } from './read-people';
import { readSheet, type Sheet } from './read-sheet';
import { rowError, UnreadableFile } from './row-problem';

export type OnProgress = (step: 'Reading' | 'Checking' | 'Saving', share: number) => void;

export interface Change {
  before: UserRow;
  /** Only the columns that differ: setting one rewrites its indexes, and on SQLite the gate waits for that. */
  columns: Partial<UserRow>;
}

export interface Plan {
  report: ImportReport;
  additions: UserRow[];
  changes: Change[];
}

const neededForNew = {
  fullName: 'full name',
  email: 'e-mail',
  company: 'company',
  credentialValidUntil: 'valid until',
};

function refused(errors: RowError[], ignoredColumns: string[] = []): Plan {
  const listed = errors.sort((a, b) => a.row - b.row).slice(0, ERRORS_LISTED);
  return {
    additions: [],
    changes: [],
    report: {
      created: 0,
      updated: 0,
      unchanged: 0,
      errors: listed,
      errorCount: errors.length,
      ignoredColumns,
    },
  };
}

async function peopleByKey(db: Db): Promise<Map<string, UserRow>> {
  const people = new Map<string, UserRow>();
  for await (const rows of readAll(db, query.selectFrom('users').selectAll(), 'users.employeeKey', ''))
    for (const row of rows) people.set(row.employeeKey, row);
  return people;
}

function changeTo(before: UserRow, person: FilePerson): Change | undefined {
  const differing = Object.entries(editableColumns({ ...toUser(before), ...person })).filter(
    ([name, value]) => before[name as keyof UserRow] !== value,
  );
  return differing.length > 0 ? { before, columns: Object.fromEntries(differing) } : undefined;
}

async function planFor(db: Db, sheet: Sheet, now: number, onProgress?: OnProgress): Promise<Plan> {
  const { read, headerOf, ignoredColumns } = peopleReader(sheet);
  const existing = await peopleByKey(db);
  const absent = Object.entries(neededForNew).flatMap(([field, name]) =>
    headerOf(field as Field) ? [] : name,
  );
  const [additions, changes, errors] = [[] as UserRow[], [] as Change[], [] as RowError[]];
  const rowOf = { employeeNo: new Map<string, number>(), email: new Map<string, number>() };
  const fail = (row: number, problem: Problem, field?: Field): number =>
    errors.push(rowError(row, problem, field && headerOf(field)));

  for (const [position, sheetRow] of sheet.rows.entries()) {
    if (position % 200 === 0) await nextTurn(onProgress?.('Checking', position / sheet.rows.length));
    const { row } = sheetRow;
    const person = read(sheetRow);
    if (Array.isArray(person)) {
      errors.push(...person);
      continue;
    }
    const key = employeeKeyOf(person.employeeNo);
    for (const [field, value] of [
      ['employeeNo', key],
      ['email', person.email],
    ] as const) {
      const earlier = value && rowOf[field].get(value);
      if (earlier) fail(row, { code: 'also_in_row', params: { value, row: earlier } }, field);
      else if (value) rowOf[field].set(value, row);
    }
    const before = existing.get(key);
    const change = before && changeTo(before, person);
    if (change) changes.push(change);
    if (before) continue;
    if (absent.length > 0)
      fail(row, {
        code: 'columns_missing',
        params: { value: person.employeeNo, columns: absent.join(', ') },
      });
    else additions.push(newUserRow({ ...newUserDefaults, ...person } as UserInput, now));
  }

  // People in the file may swap addresses; someone who is not in it keeps theirs.
  for (const { employeeKey, employeeNo, email } of errors.length > 0 ? [] : existing.values()) {
    const row = rowOf.email.get(email);
    if (row && !rowOf.employeeNo.has(employeeKey))
      fail(row, { code: 'email_taken', params: { value: email, employeeNo } }, 'email');
  }
  const admins = [...existing.values(), ...additions].filter(({ isAdmin, active }) => isAdmin && active);
  const demoted = changes.filter(
    ({ before, columns }) => before.active && before.isAdmin && columns.isAdmin === 0,
  );
  const promoted = changes.some(({ before, columns }) => before.active && columns.isAdmin);
  if (demoted[0] && demoted.length === admins.length && !promoted)
    fail(rowOf.employeeNo.get(demoted[0].before.employeeKey) ?? 0, { code: 'last_admin' }, 'roles');
  if (errors.length > 0) return refused(errors, ignoredColumns);

  const unchanged = sheet.rows.length - additions.length - changes.length;
  return {
    additions,
    changes,
    report: {
      created: additions.length,
      updated: changes.length,
      unchanged,
      errors,
      errorCount: 0,
      ignoredColumns,
    },
  };
}

/** Works out what a file would do, and writes nothing. */
export async function planImport(db: Db, file: Buffer, now: number, onProgress?: OnProgress): Promise<Plan> {
  try {
    return await planFor(
      db,
      await readSheet(file, (share) => onProgress?.('Reading', share)),
      now,
      onProgress,
    );
  } catch (error) {
    if (error instanceof UnreadableFile) return refused([error.error]);
    throw error;
  }
}
