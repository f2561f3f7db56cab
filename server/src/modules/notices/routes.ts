import { idInput, pageOf, requiredText } from '@workplace/domain/fields';
import { noticeFeedSchema, noticeSchema } from '@workplace/domain/notice';
import { z } from 'zod';
import { pageQuery } from '../../db/paging';
import { query } from '../../db/query';
import { nothing, type Api } from '../../platform/api';
import { awaitFeed, listNotices, markRead } from './inbox';

export function noticeRoutes(api: Api): void {
  const waiting = new Set<() => void>();
  api.app.addHook('preClose', async () => waiting.forEach((wake) => wake()));

  api.read(
    '/notices',
    'signed-in',
    { summary: 'One’s inbox, newest first', query: pageQuery, answer: pageOf(noticeSchema) },
    (call, { query: { cursor } }) => listNotices(call, cursor),
  );

  api.read(
    '/notices/feed',
    'signed-in',
    {
      summary: 'Wait up to 25 s for the inbox to differ from the version seen',
      query: z.object({ seen: z.string().optional() }),
      answer: noticeFeedSchema,
    },
    (call, { query: { seen } }) => awaitFeed(call, seen, api.services.store.wakeUps, waiting),
  );

  api.write(
    'POST',
    '/notices/read',
    'signed-in',
    {
      summary: 'Mark as read the notices about one record, or all',
      body: z.object({ subjectId: idInput.optional() }),
      answer: nothing,
    },
    async (call, { body }) => {
      await markRead(call, body.subjectId);
      return {};
    },
  );

  api.write(
    'PUT',
    '/me/push-token',
    'signed-in',
    {
      summary: 'Record the push token of one’s device',
      body: z.object({ pushToken: requiredText(400) }),
      answer: nothing,
    },
    async ({ db, user }, { body }) => {
      await db.run(query.updateTable('users').set(body).where('id', '=', user.id));
      return {};
    },
  );
}
