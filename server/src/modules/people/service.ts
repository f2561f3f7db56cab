import type { User, UserInput } from '@workplace/domain/person';
import { insertRow, unlessTaken } from '../../db/query';
import type { Transaction } from '../../db/store';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { editableColumns, toUser } from './rows';

export async function createUser(db: Transaction, input: UserInput, now: number): Promise<User> {
  const row = { id: newId(), ...editableColumns(input), photoId: null, pushToken: null, createdAt: now };
  if (!(await db.run(unlessTaken(insertRow('users', row))))) throw new Refusal(409, 'person_exists');
  return toUser(row);
}

/** Takes turns with every other write that counts or replaces this person's records. */
export function lockPerson(db: Transaction, userId: string): void {
  db.lock(`person ${userId}`);
}
