import {
  followUpAnswersSchema,
  followUpChange,
  followUpSchema,
  followUpStatuses,
  followUpSummarySchema,
} from '@workplace/domain/follow-up';
import { isoOrNull } from '@workplace/domain/site-time';
import { query } from '../../db/query';
import type { Api } from '../../platform/api';
import { found } from '../../platform/errors';
import { queueRoutes } from '../../platform/queue-routes';
import { followUpsWithPeople, toFollowUp } from './queries';
import { changeFollowUp, openAnswers } from './service';

const openItems = query
  .selectFrom('followUps')
  .select(({ fn }) => [fn.countAll<number>().as('open'), fn.min<number | null>('openedAt').as('oldest')])
  .where('status', '=', 'open');

export function followUpRoutes(api: Api): void {
  queueRoutes(api, '/admin/follow-ups', {
    plural: 'follow-ups',
    select: followUpsWithPeople,
    by: 'followUps.openedAt',
    statuses: followUpStatuses,
    schema: followUpSchema,
    toItem: toFollowUp,
  });

  api.read(
    '/admin/follow-ups/summary',
    'admin',
    { summary: 'How many items nobody has taken up', answer: followUpSummarySchema },
    async ({ db }) => {
      const { open, oldest } = found(await db.first(openItems));
      return { open, oldestOpenedAt: isoOrNull(oldest) };
    },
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
