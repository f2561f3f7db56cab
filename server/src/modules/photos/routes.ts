import { PHOTO_LIMIT, type User } from '@workplace/domain/person';
import { insertRow, query, rowById, updateRow } from '../../db/query';
import type { Transaction } from '../../db/store';
import type { Api } from '../../platform/api';
import { found } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { answersWithUser } from '../people/routes';
import { lockPerson, readUser } from '../people/service';
import { toPortrait } from './portrait';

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

export function photoRoutes(api: Api): void {
  api.file(
    '/photos/:id',
    'signed-in',
    { summary: 'A photo, for the person in it, guards and admins' },
    async ({ db, user }, { id }) => {
      const photo = await db.first(rowById('photos', id));
      const maySee = photo?.userId === user.id || user.roles.some((role) => role !== 'employee');
      return { type: 'image/jpeg', content: found(maySee ? photo : undefined).jpeg };
    },
  );

  api.upload(
    'PUT',
    '/admin/people/:id/photo',
    'admin',
    { summary: 'Set a person’s photo from a JPEG, PNG or WebP file', limit: PHOTO_LIMIT, ...answersWithUser },
    async (_, { id, body }) => {
      const portrait = await toPortrait(body);
      return ({ db }) => setPhoto(db, id, portrait);
    },
  );

  api.write(
    'DELETE',
    '/admin/people/:id/photo',
    'admin',
    { summary: 'Remove a person’s photo', ...answersWithUser },
    ({ db }, { id }) => setPhoto(db, id, null),
  );
}
