import type { User } from '@workplace/domain/person';
import { insertRow, query, updateRow } from '../../db/query';
import type { Transaction } from '../../db/store';
import { newId } from '../../platform/ids';
import { lockPerson, readUser } from '../people/service';

/** Each photo has a new id, so a copy kept under the old one is never taken for it. */
export async function setPhoto(db: Transaction, userId: string, jpeg: Buffer | null): Promise<User> {
  lockPerson(db, userId);
  const photo = jpeg && { id: newId(), userId, jpeg };
  await db.run(updateRow('users', userId, { photoId: photo?.id ?? null }));
  const user = await readUser(db, userId);
  await db.run(query.deleteFrom('photos').where('userId', '=', userId));
  if (photo) await db.run(insertRow('photos', photo));
  return user;
}
