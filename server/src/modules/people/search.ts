import type { Page } from '@workplace/domain/fields';
import type { User } from '@workplace/domain/person';
import { sql, type SqlBool } from 'kysely';
import { readPage, type Cursor } from '../../db/paging';
import { query } from '../../db/query';
import type { Db } from '../../db/store';
import { foldedText, toUser } from './rows';

export function searchPeople(db: Db, search: string, after: Cursor<string> | undefined): Promise<Page<User>> {
  const patterns = foldedText(search)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => `%${word.replace(/[!%_]/g, '!$&')}%`);
  const matches = patterns.reduce(
    (people, pattern) => people.where(sql<SqlBool>`"searchText" like ${pattern} escape '!'`),
    query.selectFrom('users').selectAll(),
  );
  return readPage(db, matches, { by: 'users.searchText', direction: 'asc', after }, toUser);
}
