import type { User, UserInput } from '@workplace/domain/person';
import { sql } from 'kysely';
import { insertRow, prepared, query, updateRow } from '../../db/query';
import type { Db, Transaction } from '../../db/store';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { editableColumns, toUser, type UserRow } from './rows';

/** Takes turns with every other write that counts or replaces this person's records. */
export function lockPerson(db: Transaction, userId: string): void {
  db.lock(`person ${userId}`);
}

/** Takes turns with every other write that adds, edits or erases accounts. */
export function lockPeople(db: Transaction): void {
  db.lock('people');
}

const userById = prepared(({ id }: { id: string }) =>
  query.selectFrom('users').selectAll().where('id', '=', id),
);

export async function readUser(db: Db, id: string): Promise<User> {
  return toUser(found(await db.first(userById({ id }))));
}

// A literal, so that the kept plan can count on admins being few.
const activeAdmins = prepared(() =>
  query.selectFrom('users').select('id').where('isAdmin', '=', sql.lit<1>(1)).where('active', '=', 1),
);

export async function activeAdminIds(db: Db): Promise<string[]> {
  return (await db.all(activeAdmins({}))).map(({ id }) => id);
}

/** Undoes the write if it has left the site with nobody to run it. */
export async function keepAnAdmin(db: Transaction): Promise<void> {
  if ((await activeAdminIds(db)).length === 0) throw new Refusal(409, 'last_admin');
}

async function refuseTwin(
  db: Db,
  { id, email, employeeKey }: Pick<UserRow, 'id' | 'email' | 'employeeKey'>,
): Promise<void> {
  const twin = await db.first(
    query
      .selectFrom('users')
      .select('email')
      .where('id', '<>', id)
      .where((eb) => eb.or([eb('email', '=', email), eb('employeeKey', '=', employeeKey)])),
  );
  if (twin) throw new Refusal(409, 'person_exists', { field: twin.email === email ? 'email' : 'employeeNo' });
}

export function newUserRow(input: UserInput, now: number): UserRow {
  return { id: newId(), ...editableColumns(input), photoId: null, pushToken: null, createdAt: now };
}

export async function createUser(db: Transaction, input: UserInput, now: number): Promise<User> {
  const row = newUserRow(input, now);
  lockPeople(db);
  await refuseTwin(db, row);
  await db.run(insertRow('users', row));
  return toUser(row);
}

export async function changeUser(db: Transaction, id: string, change: Partial<UserInput>): Promise<User> {
  lockPeople(db);
  const before = await readUser(db, id);
  const columns = editableColumns({ ...before, ...change });
  await refuseTwin(db, { id, ...columns });
  await db.run(updateRow('users', id, columns));
  if (before.active && before.roles.includes('admin')) await keepAnAdmin(db);
  return readUser(db, id);
}
