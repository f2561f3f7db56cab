import { pageOf } from '@workplace/domain/fields';
import {
  followUpAnswersSchema,
  followUpChange,
  followUpSchema,
  followUpStatuses,
  followUpSummarySchema,
} from '@workplace/domain/follow-up';
import { z } from 'zod';
import { pageQuery, readPage } from '../../db/paging';
import { query } from '../../db/query';
import { filter, type Api } from '../../platform/api';
import { found } from '../../platform/errors';
import { followUpsWithPeople, isoOrNull, toFollowUp } from './queries';
import { changeFollowUp, openAnswers, readFollowUp } from './service';

const openItems = query
  .selectFrom('followUps')
  .select(({ fn }) => [fn.countAll<number>().as('open'), fn.min<number | null>('openedAt').as('oldest')])
  .where('status', '=', 'open');

export function followUpRoutes(api: Api): void {
  api.read(
    '/admin/follow-ups',
    'admin',
    {
      summary: 'The follow-up queue. Open items come longest-waiting first; any other list newest first',
      query: pageQuery.extend({ status: filter(z.enum(followUpStatuses)) }),
      answer: pageOf(followUpSchema),
    },
    ({ db }, { query: { status, cursor } }) => {
      const items = status ? followUpsWithPeople.where('status', '=', status) : followUpsWithPeople;
      return readPage(
        db,
        items,
        { by: 'followUps.openedAt', direction: status === 'open' ? 'asc' : 'desc', after: cursor },
        toFollowUp,
      );
    },
  );

  api.read(
    '/admin/follow-ups/summary',
    'admin',
    { summary: 'How many items nobody has taken up', answer: followUpSummarySchema },
    async ({ db }) => {
      const { open, oldest } = found(await db.first(openItems));
      return { open, oldestOpenedAt: isoOrNull(oldest) };
    },
  );

  api.read(
    '/admin/follow-ups/:id',
    'admin',
    { summary: 'One follow-up', answer: followUpSchema },
    ({ db }, { id }) => readFollowUp(db, id),
  );

  api.write(
    'PATCH',
    '/admin/follow-ups/:id',
    'admin',
    {
      summary: 'Acknowledge a follow-up, record the action taken, or close it',
      body: followUpChange,
      answer: followUpSchema,
    },
    (call, { id, body }) => changeFollowUp(call, id, body),
  );

  api.write(
    'POST',
    '/admin/follow-ups/:id/answers',
    'admin',
    {
      summary: 'Open the answers behind a follow-up; written to the audit log',
      answer: followUpAnswersSchema,
    },
    (call, { id }) => openAnswers(call, id),
  );
}
