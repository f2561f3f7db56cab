import { parseOptions, problemOf } from '@workplace/domain/problems';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { identifyCaller } from '../modules/auth/sessions';
import type { Caller, ReadCall, Services, WriteCall } from './call';
import { Refusal } from './errors';
import { answerOnce } from './idempotency';
import { jsonRoute, schemaOf, serialise, type Access, type Method, type Spec } from './route-spec';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

interface Input<Body, Query> {
  body: Body;
  query: Query;
  /** The path's `:id`, where it has one. */
  id: string;
}

type Handler<Call, Body, Query, Answer> = (
  call: Call,
  input: Input<Body, Query>,
) => Promise<NoInfer<Answer>> | NoInfer<Answer>;

type Prepare<Body, Query, Answer> = Handler<
  ReadCall,
  Body,
  Query,
  (call: WriteCall) => Promise<Answer> | Answer
>;

export interface FileAnswer {
  type: string;
  content: Buffer | Readable;
  headers?: Record<string, string>;
}

export const nothing = z.object({});

/** An optional query parameter. Left empty, as in `?type=&month=`, it counts as absent. */
export function filter<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z.preprocess((text) => text || undefined, schema.optional()).optional();
}

export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, parseOptions);
  if (result.success) return result.data;
  const { code, ...detail } = problemOf(result.error.issues[0] as z.core.$ZodIssue);
  throw new Refusal(400, code, detail);
}

function idempotencyKeyOf(request: FastifyRequest): string | null {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return null;
  if (key.length > 200)
    throw new Refusal(400, 'too_long', { field: 'Idempotency-Key', params: { limit: 200 } });
  return key;
}

function inputOf<Body, Query>(request: FastifyRequest): Input<Body, Query> {
  return {
    body: request.body as Body,
    query: request.query as Query,
    id: (request.params as { id: string }).id,
  };
}

/** Declares routes. Whichever way one is added to `app`, it must name who may call it. */
export class Api {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {
    app.decorateRequest('caller');
    app.setValidatorCompiler(({ schema }) => (input) => {
      try {
        return { value: checked(schema as z.ZodType, input ?? {}) };
      } catch (error) {
        return { error: error as Error };
      }
    });
    app.setSerializerCompiler(() => JSON.stringify);
    app.addHook('onRoute', (route) => {
      const access = route.config?.access;
      if (!access) throw new Error(`${route.url} does not say who may call it`);
      if (access === 'public') return;
      // Before the body is read, so that a stranger's upload costs nothing.
      route.onRequest = async (request: FastifyRequest): Promise<void> => {
        request.caller = await identifyCaller(services, request.headers.authorization);
        if (access !== 'signed-in' && !request.caller.user.roles.includes(access))
          throw new Refusal(403, 'forbidden');
      };
    });
  }

  /** A route for callers who have not signed in. */
  open<Body, Query, Answer>(
    method: Method,
    url: string,
    spec: Spec<Body, Query, Answer>,
    handle: (
      input: Input<Body, Query>,
      request: FastifyRequest,
    ) => Promise<NoInfer<Answer>> | NoInfer<Answer>,
  ): void {
    this.add(method, url, 'public', spec, async (request) =>
      serialise(spec, await handle(inputOf(request), request)),
    );
  }

  read<Query, Answer>(
    url: string,
    access: Exclude<Access, 'public'>,
    spec: Spec<never, Query, Answer>,
    handle: Handler<ReadCall, never, Query, Answer>,
  ): void {
    this.add('GET', url, access, spec, async (request) =>
      serialise(spec, await handle(this.readCall(request), inputOf(request))),
    );
  }

  /** Runs in one transaction, at most once an Idempotency-Key. */
  write<Body, Query, Answer>(
    method: Exclude<Method, 'GET'>,
    url: string,
    access: Exclude<Access, 'public'>,
    spec: Spec<Body, Query, Answer>,
    handle: Handler<WriteCall, Body, Query, Answer>,
  ): void {
    this.add(method, url, access, spec, (request) =>
      this.commit(request, spec, (call) => handle(call, inputOf(request))),
    );
  }

  /** A write whose `prepare` does slow work outside the transaction, and gives what to do inside it. */
  writeAfter<Body, Query, Answer>(
    method: 'POST' | 'PUT',
    url: string,
    access: Exclude<Access, 'public'>,
    spec: Spec<Body, Query, Answer>,
    prepare: Prepare<Body, Query, Answer>,
  ): void {
    this.add(method, url, access, spec, (request) => this.commitAfter(request, spec, prepare));
  }

  /** The same, for a body that is a file. */
  upload<Query, Answer>(
    method: 'POST' | 'PUT',
    url: string,
    access: Exclude<Access, 'public'>,
    spec: Spec<never, Query, Answer> & { limit: number },
    prepare: Prepare<Buffer, Query, Answer>,
  ): void {
    void this.app.register(async (scope) => {
      // Clients label files freely, so the content alone decides.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, file, done) => done(null, file));
      const respond = (request: FastifyRequest): Promise<string> => {
        request.body ??= Buffer.alloc(0);
        return this.commitAfter(request, spec, prepare);
      };
      scope.route({ ...jsonRoute(method, url, access, spec, respond), bodyLimit: spec.limit });
    });
  }

  /** A POST whose answer holds a secret or works once, and so must not be kept for a repeat. */
  compute<Answer>(
    url: string,
    access: Exclude<Access, 'public'>,
    spec: Spec<never, never, Answer>,
    handle: Handler<ReadCall, never, never, Answer>,
  ): void {
    this.add('POST', url, access, spec, async (request) =>
      serialise(spec, await handle(this.readCall(request), inputOf(request))),
    );
  }

  /** A GET that answers with a file. */
  file<Query>(
    url: string,
    access: Exclude<Access, 'public'>,
    spec: Omit<Spec<never, Query, never>, 'answer'>,
    handle: Handler<ReadCall, never, Query, FileAnswer>,
  ): void {
    this.app.get(url, { schema: schemaOf(url, access, spec), config: { access } }, async (request, reply) => {
      const { type, content, headers = {} } = await handle(this.readCall(request), inputOf(request));
      return reply.type(type).headers(headers).send(content);
    });
  }

  private readCall(request: FastifyRequest): ReadCall {
    return { db: this.services.store.read, ...request.caller };
  }

  private commit<Answer>(
    request: FastifyRequest,
    spec: Spec<unknown, unknown, Answer>,
    work: (call: WriteCall) => Promise<Answer> | Answer,
  ): Promise<string> {
    return answerOnce(this.services.store, request.caller, {
      target: `${request.method} ${request.url}`,
      key: idempotencyKeyOf(request),
      optimistic: spec.optimistic,
      async work(call) {
        const value = await work(call);
        const about = spec.about?.(value) ?? (value as { userId?: string | null }).userId ?? null;
        return { answer: serialise(spec, value), about };
      },
    });
  }

  private async commitAfter<Body, Query, Answer>(
    request: FastifyRequest,
    spec: Spec<unknown, unknown, Answer>,
    prepare: Prepare<Body, Query, Answer>,
  ): Promise<string> {
    return this.commit(request, spec, await prepare(this.readCall(request), inputOf(request)));
  }

  private add(...route: Parameters<typeof jsonRoute>): void {
    this.app.route(jsonRoute(...route));
  }
}
