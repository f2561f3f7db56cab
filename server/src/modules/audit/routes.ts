import { auditEntrySchema } from '@workplace/domain/audit';
import { pageOf } from '@workplace/domain/fields';
import { iso } from '@workplace/domain/site-time';
import { pageQuery, readPage } from '../../db/paging';
import { query } from '../../db/query';
import type { Api } from '../../platform/api';

const entries = query
  .selectFrom('auditLog')
  .leftJoin('users as actor', 'actor.id', 'auditLog.actorId')
  .leftJoin('users as about', 'about.id', 'auditLog.aboutUserId')
  .select(['auditLog.id', 'action', 'at', 'actor.fullName as actor', 'about.fullName as about']);

export function auditRoutes(api: Api): void {
  api.read(
    '/admin/audit',
    'admin',
    { summary: 'Who opened whose answers, newest first', query: pageQuery, answer: pageOf(auditEntrySchema) },
    ({ db }, { query: { cursor } }) =>
      readPage(db, entries, { by: 'auditLog.at', direction: 'desc', after: cursor }, (row) => ({
        ...row,
        at: iso(row.at),
      })),
  );
}
