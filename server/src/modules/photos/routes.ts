import { PHOTO_LIMIT } from '@workplace/domain/person';
import { rowById } from '../../db/query';
import type { Api } from '../../platform/api';
import { found } from '../../platform/errors';
import { answersWithUser } from '../people/routes';
import { toPortrait } from './portrait';
import { setPhoto } from './service';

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
