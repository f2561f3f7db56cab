import type { UserInput } from '@workplace/domain/person';
import { onTestFinished } from 'vitest';
import { query } from '../src/db/query';
import type { Tables } from '../src/db/schema';
import type { ServerOptions } from '../src/server';
import { createStandIn } from '../src/stand-in/server';
import { emptyDatabase } from './database';

type Options = Partial<ServerOptions> & { timeZone?: string; now?: string };

/** The real server on a database of its own, with its clock stopped. */
export async function openSite({
  timeZone = 'UTC',
  now = '2027-01-06T06:00:00Z',
  ...overrides
}: Options = {}) {
  const database = overrides.database ?? (await emptyDatabase());
  const server = await createStandIn(timeZone, { ...overrides, database });
  const { app, clock, services } = server;
  onTestFinished(() => app.close());
  clock.set(Date.parse(now));

  function client(token?: string) {
    async function call(
      method: string,
      url: string,
      payload?: unknown,
      headers: Record<string, string> = {},
    ) {
      const reply = await app.inject({
        method: method as 'GET',
        url,
        payload: payload as object,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = String(reply.headers['content-type']).includes('json');
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : reply.body,
        headers: reply.headers,
        bytes: reply.rawPayload,
      };
    }
    return {
      call,
      get: (url: string) => call('GET', url),
      post: (url: string, body: unknown = {}, key?: string) =>
        call('POST', url, body, key ? { 'idempotency-key': key } : {}),
      patch: (url: string, body: unknown) => call('PATCH', url, body),
      delete: (url: string) => call('DELETE', url),
      items: async (url: string) => (await call('GET', url)).body.items,
    };
  }

  async function person(fields: Partial<UserInput> = {}) {
    const made: Record<'id' | 'email' | 'employeeNo' | 'fullName' | 'token', string> = (
      await client().post('/stand-in/people', fields)
    ).body;
    const calls = client(made.token);
    return {
      ...made,
      ...calls,
      code: async (): Promise<string> => (await calls.get('/credential/token')).body.token,
      scan: async (token: string, more: object = {}) =>
        (await calls.post('/scan', { token, checkpoint: 'Main gate', ...more })).body,
    };
  }

  return {
    ...server,
    database,
    client,
    person,
    guard: () => person({ roles: ['guard'] }),
    admin: (fields: Partial<UserInput> = {}) => person({ roles: ['admin'], ...fields }),
    at: (instant: string) => clock.set(Date.parse(instant)),
    advance: (milliseconds: number) => clock.set(clock.now() + milliseconds),
    rows: <Table extends keyof Tables>(table: Table) =>
      services.store.read.all(query.selectFrom(table as keyof Tables).selectAll()) as unknown as Promise<
        Tables[Table][]
      >,
    editUser: (id: string, changes: Partial<Tables['users']>) =>
      services.store.write((db) => db.run(query.updateTable('users').set(changes).where('id', '=', id))),
  };
}

export type TestSite = Awaited<ReturnType<typeof openSite>>;
export type TestPerson = Awaited<ReturnType<TestSite['person']>>;

export function atOnce<Result>(count: number, work: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}

/** Follows a list's cursors to its end. */
export async function allPages(caller: Pick<TestPerson, 'get'>, url: string) {
  const pages = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const { body } = await caller.get(`${url}${url.includes('?') ? '&' : '?'}cursor=${cursor}`);
    pages.push(body.items);
    cursor = body.nextCursor ?? null;
  }
  return pages;
}
