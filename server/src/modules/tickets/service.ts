import { iso } from '@workplace/domain/site-time';
import type { Ticket } from '@workplace/domain/ticket';
import { insertRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { WriteCall } from '../../platform/call';
import { newId } from '../../platform/ids';

export function toTicket(row: Tables['tickets']): Ticket {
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
