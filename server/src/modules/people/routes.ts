import { optionalText, pageOf } from '@workplace/domain/fields';
import { userSchema } from '@workplace/domain/person';
import { namePageQuery } from '../../db/paging';
import { filter, type Api } from '../../platform/api';
import { searchPeople } from './search';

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
}
