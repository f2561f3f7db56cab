import { pageOf } from '@workplace/domain/fields';
import { iso } from '@workplace/domain/site-time';
import {
  ownedTicketSchema,
  ticketDecision,
  ticketInput,
  ticketSchema,
  ticketStatuses,
  type Ticket,
} from '@workplace/domain/ticket';
import { pageQuery, readPage } from '../../db/paging';
import { insertRow, query, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Api } from '../../platform/api';
import type { WriteCall } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { queueRoutes } from '../../platform/queue-routes';
import { personColumns, toPerson } from '../people/rows';

function toTicket(row: Tables['tickets']): Ticket {
  return { ...row, createdAt: iso(row.createdAt) };
}

export async function openTicket(
  { db, user, now }: WriteCall,
  input: Pick<Ticket, 'subject' | 'body'>,
): Promise<Ticket> {
  const row = {
    id: newId(),
    userId: user.id,
    ...input,
    status: 'open',
    reply: null,
    createdAt: now,
  } as const;
  await db.run(insertRow('tickets', row));
  return toTicket(row);
}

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
