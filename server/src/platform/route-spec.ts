import { idInput } from '@workplace/domain/fields';
import type { Role } from '@workplace/domain/person';
import type { FastifyRequest, FastifySchema, RouteOptions } from 'fastify';
import { z } from 'zod';

export type Access = 'public' | 'signed-in' | Role;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Spec<Body, Query, Answer> {
  summary: string;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** Also a filter: a field that it does not name is never sent. */
  answer: z.ZodType<Answer>;
  status?: number;
  /** A unique index catches every race of this write, so its first try may go without locks. */
  optimistic?: boolean;
  /** Whom a write's answer is about, where it has no `userId` to say so. */
  about?(answer: Answer): string;
}

const idParams = z.object({ id: idInput });
const errorSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

export function schemaOf(
  url: string,
  access: Access,
  { summary, body, query }: Partial<Spec<unknown, unknown, unknown>>,
): FastifySchema {
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(body && { body }),
    ...(query && { querystring: query }),
    ...(url.includes(':id') && { params: idParams }),
  };
}

export function serialise<Answer>({ answer }: { answer: z.ZodType<Answer> }, value: Answer): string {
  return JSON.stringify(answer.parse(value));
}

/** `respond` gives the answer already as JSON. */
export function jsonRoute(
  method: Method,
  url: string,
  access: Access,
  spec: Spec<unknown, unknown, unknown>,
  respond: (request: FastifyRequest) => Promise<string>,
): RouteOptions {
  const { answer, status = 200 } = spec;
  return {
    method,
    url,
    schema: { ...schemaOf(url, access, spec), response: { [status]: answer, '4xx': errorSchema } },
    config: { access },
    handler: async (request, reply) => {
      const json = await respond(request);
      return reply.code(status).type('application/json; charset=utf-8').send(json);
    },
  };
}
