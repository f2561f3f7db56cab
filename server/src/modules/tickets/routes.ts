import { pageOf } from '@workplace/domain/fields';
import {
  ownedTicketSchema,
  ticketDecision,
  ticketInput,
  ticketSchema,
  ticketStatuses,
} from '@workplace/domain/ticket';
import { pageQuery, readPage } from '../../db/paging';
import { query, updateRow } from '../../db/query';
import type { Api } from '../../platform/api';
import { Refusal } from '../../platform/errors';
import { queueRoutes } from '../../platform/queue-routes';
import { personColumns, toPerson } from '../people/rows';
import { openTicket, toTicket } from './service';

export function ticketRoutes(api: Api): void {
  api.read(
    '/tickets',
    'signed-in',
    { summary: 'One’s own support tickets, newest first', query: pageQuery, answer: pageOf(ticketSchema) },
    ({ db, user }, { query: { cursor } }) => {
      const own = query.selectFrom('tickets').selectAll().where('userId', '=', user.id);
      return readPage(db, own, { by: 'tickets.createdAt', direction: 'desc', after: cursor }, toTicket);
    },
  );

  api.write(
    'POST',
    '/tickets',
    'signed-in',
    { summary: 'Ask for support', body: ticketInput, answer: ticketSchema },
    (call, { body }) => openTicket(call, body),
  );

  const readTicket = queueRoutes(api, '/admin/tickets', {
    plural: 'tickets',
    select: query
      .selectFrom('tickets')
      .innerJoin('users', 'users.id', 'tickets.userId')
      .selectAll('tickets')
      .select(personColumns),
    by: 'tickets.createdAt',
    statuses: ticketStatuses,
    schema: ownedTicketSchema,
    toItem: (row) => ({ ...toTicket(row), person: toPerson(row) }),
  });

  api.write(
    'PATCH',
    '/admin/tickets/:id',
    'admin',
    { summary: 'Answer, close or reopen a ticket', body: ticketDecision, answer: ownedTicketSchema },
    async ({ db }, { id, body: { status, reply } }) => {
      await db.run(updateRow('tickets', id, reply ? { status, reply } : { status }));
      const ticket = await readTicket(db, id);
      if (status === 'answered' && !ticket.reply)
        throw new Refusal(400, 'reply_required', { field: 'reply' });
      return ticket;
    },
  );
}
