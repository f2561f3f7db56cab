import { z } from 'zod';
import { instant, optionalText, requiredText } from './fields';
import { personSchema } from './person';

export const TICKET_LIMIT = 4000;
export const ticketStatuses = ['open', 'answered', 'closed'] as const;

export const ticketInput = z.object({ subject: requiredText(120), body: requiredText(TICKET_LIMIT) });

export const ticketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  subject: z.string(),
  body: z.string(),
  status: z.enum(ticketStatuses),
  reply: z.string().nullable(),
  createdAt: instant,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ownedTicketSchema = ticketSchema.extend({ person: personSchema });
export type OwnedTicket = z.infer<typeof ownedTicketSchema>;

export const ticketDecision = z.object({
  status: z.enum(ticketStatuses).default('answered'),
  reply: optionalText(TICKET_LIMIT).optional(),
});
