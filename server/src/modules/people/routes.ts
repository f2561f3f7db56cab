import { optionalText, pageOf } from '@workplace/domain/fields';
import { newUserDefaults, userInput, userSchema, type User } from '@workplace/domain/person';
import { namePageQuery } from '../../db/paging';
import { filter, type Api } from '../../platform/api';
import { endSessionsOf } from '../auth/sessions';
import { searchPeople } from './search';
import { changeUser, createUser, readUser } from './service';

export const answersWithUser = { answer: userSchema, about: ({ id }: User): string => id };

export function peopleRoutes(api: Api): void {
  api.read(
    '/admin/people',
    'admin',
    {
      summary: 'People by name, or those whose name, number, e-mail or company has the words searched for',
      query: namePageQuery.extend({ search: filter(optionalText(120)) }),
      answer: pageOf(userSchema),
    },
    ({ db }, { query }) => searchPeople(db, query.search ?? '', query.cursor),
  );

  api.read('/admin/people/:id', 'admin', { summary: 'One person', answer: userSchema }, ({ db }, { id }) =>
    readUser(db, id),
  );

  api.write(
    'POST',
    '/admin/people',
    'admin',
    {
      summary: 'Add a person; by default an active employee',
      body: userInput.partial({ roles: true, active: true, credentialStatus: true }),
      ...answersWithUser,
    },
    ({ db, now }, { body }) => createUser(db, { ...newUserDefaults, ...body }, now),
  );

  api.write(
    'PATCH',
    '/admin/people/:id',
    'admin',
    { summary: 'Edit, suspend or disable a person', body: userInput.partial(), ...answersWithUser },
    ({ db }, { id, body }) => changeUser(db, id, body),
  );

  api.write(
    'POST',
    '/admin/people/:id/sign-out',
    'admin',
    { summary: 'Sign a person out everywhere, which voids their devices’ codes', ...answersWithUser },
    async ({ db }, { id }) => {
      await endSessionsOf(db, id);
      return readUser(db, id);
    },
  );
}
