import { dateInput, idInput, pageOf, requiredText } from '@workplace/domain/fields';
import { accessEventSchema, boardSchema, insideSchema, scanResults } from '@workplace/domain/gate';
import { iso } from '@workplace/domain/site-time';
import { z } from 'zod';
import { pageQuery, readPage } from '../../db/paging';
import { query } from '../../db/query';
import { filter, type Api } from '../../platform/api';
import { audit } from '../audit/service';
import { toAccessEvent } from '../gate/rows';
import { personColumns, toPerson } from '../people/rows';
import { accessCsv, filteredEvents, todaysBoard } from './service';

const filters = z.object({
  date: filter(dateInput),
  userId: filter(idInput),
  checkpoint: filter(requiredText(60)),
  result: filter(z.enum(scanResults)),
});

const peopleInside = query
  .selectFrom('inside')
  .innerJoin('users', 'users.id', 'inside.id')
  .selectAll('inside')
  .select(personColumns);

export function accessLogRoutes(api: Api): void {
  api.read(
    '/admin/board',
    'admin',
    { summary: 'Today’s declarations and denials', answer: boardSchema },
    todaysBoard,
  );

  api.read(
    '/admin/access-events',
    'admin',
    {
      summary: 'The access log, newest first',
      query: filters.extend(pageQuery.shape),
      answer: pageOf(accessEventSchema),
    },
    (call, { query }) =>
      readPage(
        call.db,
        filteredEvents(call, query),
        { by: 'accessEvents.at', direction: 'desc', after: query.cursor },
        toAccessEvent,
      ),
  );

  api.file(
    '/admin/access-events/export',
    'admin',
    { summary: 'The access log as CSV, oldest first', query: filters },
    async (call, { query }) => {
      await api.services.store.write((db) =>
        audit(db, { action: 'access_log_exported', actorId: call.user.id, at: call.now }),
      );
      return accessCsv(call, query);
    },
  );

  api.read(
    '/admin/inside',
    'admin',
    {
      summary: 'Those whose last recorded passage is an entry, latest first',
      query: pageQuery,
      answer: pageOf(insideSchema),
    },
    ({ db }, { query }) =>
      readPage(db, peopleInside, { by: 'inside.since', direction: 'desc', after: query.cursor }, (row) => ({
        ...row,
        person: toPerson({ ...row, userId: row.id }),
        since: iso(row.since),
      })),
  );
}
