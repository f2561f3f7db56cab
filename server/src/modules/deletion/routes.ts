import { deletionDecision, deletionRequestSchema, deletionStatuses } from '@workplace/domain/deletion';
import { pageOf } from '@workplace/domain/fields';
import { pageQuery, readPage } from '../../db/paging';
import type { Api } from '../../platform/api';
import { queueRoutes } from '../../platform/queue-routes';
import { decideDeletion, requestDeletion, requests, toRequest } from './service';

export function deletionRoutes(api: Api): void {
  const readRequest = queueRoutes(api, '/admin/deletion-requests', {
    plural: 'deletion requests',
    select: requests,
    by: 'deletionRequests.createdAt',
    statuses: deletionStatuses,
    schema: deletionRequestSchema,
    toItem: toRequest,
  });

  api.read(
    '/deletion-requests',
    'signed-in',
    {
      summary: 'One’s own deletion requests, newest first',
      query: pageQuery,
      answer: pageOf(deletionRequestSchema),
    },
    ({ db, user }, { query: { cursor } }) =>
      readPage(
        db,
        requests.where('userId', '=', user.id),
        { by: 'deletionRequests.createdAt', direction: 'desc', after: cursor },
        toRequest,
      ),
  );

  api.write(
    'POST',
    '/deletion-requests',
    'signed-in',
    { summary: 'Ask for one’s account and data to be deleted', answer: deletionRequestSchema },
    async (call) => readRequest(call.db, await requestDeletion(call)),
  );

  api.write(
    'PATCH',
    '/admin/deletion-requests/:id',
    'admin',
    {
      summary: 'Erase the person for good, or refuse with a reason',
      body: deletionDecision,
      answer: deletionRequestSchema,
    },
    async ({ db }, { id, body }) => {
      await decideDeletion(db, api.services.site, id, body);
      return readRequest(db, id);
    },
  );
}
