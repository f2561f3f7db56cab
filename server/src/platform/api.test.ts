import { roles } from '@workplace/domain/person';
import { expect, test } from 'vitest';
import { declaration } from '../../test/answers';
import { atOnce, openSite, type TestSite } from '../../test/site';
import { buildApp } from '../app';

/** Who may call what. A route that no line covers fails the test, so none is left open by accident. */
const expectedAccess: [RegExp, string][] = [
  [/^GET \/(health|openapi\.json)$/, 'public'],
  [/^POST \/auth\/(code\/(request|verify)|passkey\/(options|verify))$/, 'public'],
  [/^GET \/\.well-known\//, 'public'],
  [/^(GET \/(me|site)|POST \/auth\/sign-out)$/, 'signed-in'],
  [/^\w+ \/(credential|declarations|activity|fatigue)\b/, 'employee'],
  [/^(\w+ \/notices\b|PUT \/me\/push-token$)/, 'signed-in'],
  [/^\w+ \/(bookings|courses|routes|trips|surveys|vehicles)\b/, 'employee'],
  [/^\w+ \/(tickets|deletion-requests|photos|passkeys)\b/, 'signed-in'],
  [/^\w+ \/scans?\b/, 'guard'],
  [/^\w+ \/admin\//, 'admin'],
];

/** Every route of a real site, hidden from the OpenAPI document or not. */
async function realRoutes(site: TestSite) {
  const app = buildApp(site.services);
  const routes: { method: string; url: string }[] = [];
  app.addHook(
    'onRoute',
    ({ method, url }) => void (method === 'HEAD' || routes.push({ method: String(method), url })),
  );
  await app.ready();
  await app.close();
  return routes;
}

test('every route refuses a call with no token, a false token, or any role but its own', async () => {
  const site = await openSite();
  const routes = await realRoutes(site);
  expect(routes.length).toBeGreaterThan(10);

  for (const { method, url } of routes) {
    const name = `${method} ${url}`;
    const access = expectedAccess.find(([pattern]) => pattern.test(name))?.[1];
    expect(access, `${name} is not in the table`).toBeDefined();
    if (access === 'public') continue;

    const path = url.replace(':id', 'nobody');
    expect((await site.client().call(method, path)).status, name).toBe(401);
    expect((await site.client('false').call(method, path)).status, name).toBe(401);
    for (const role of roles) {
      const { status } = await (await site.person({ roles: [role] })).call(method, path);
      if (access === role || access === 'signed-in')
        expect([200, 400, 404], `${name} as ${role}`).toContain(status);
      else expect(status, `${name} as ${role}`).toBe(403);
    }
  }
});

test('a route that does not say who may call it stops the server from starting', async () => {
  const { services } = await openSite();
  const app = buildApp(services, { extraRoutes: (api) => void api.app.get('/forgotten', () => 'secret') });
  await expect(app.ready()).rejects.toThrow('/forgotten does not say who may call it');
});

test('a real site has neither the demo’s routes nor the stand-in’s', async () => {
  const site = await openSite();
  expect((await realRoutes(site)).filter(({ url }) => /demo|stand-in/.test(url))).toEqual([]);
  expect((await site.client().get('/health')).body).toEqual({ ready: true, demo: false });
});

test('no malformed body, query or id gets a 500 or files anything', async () => {
  const site = await openSite();
  const caller = await site.person({ roles: [...roles] });
  const bodies = [
    '{',
    'null',
    '[]',
    '"text"',
    '{"answers":{"a":1},"token":7}',
    '{"__proto__":{"a":1}}',
    '{"email":"\\u0000","employeeNo":"\\u0000","checkpoint":"Main gate"}',
  ];
  const queries = [
    '?cursor=%00',
    '?cursor=WzEsIlx1MDAwMCJd',
    '?month=2027-13&date=2027-02-30',
    '?type=a&type=b',
    '?search=%00',
    '?cursor=WzFlOTksIiJd',
  ];

  for (const { method, url } of await realRoutes(site)) {
    if (url === '/auth/sign-out') continue;
    const tries =
      method === 'GET' ? queries.map((text) => [text, undefined]) : bodies.map((text) => ['', text]);
    for (const id of url.includes(':id') ? ['unknown', '%00', '%E0%A4%A', 'x'.repeat(300)] : ['']) {
      for (const [search, payload] of tries) {
        const { status, body } = await caller.call(method, url.replace(':id', id) + search, payload, {
          'content-type': 'application/json',
        });
        expect(status, `${method} ${url} ${id} ${search}${payload}`).toBeLessThan(500);
        if (status >= 400)
          expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      }
    }
  }
  expect(await caller.items('/activity')).toEqual([]);
  expect(await site.rows('accessEvents')).toEqual([]);
});

test('a body past 64 KB is refused by a message that names the limit', async () => {
  const worker = await (await openSite()).person();
  expect(await worker.post('/declarations', declaration({ note: 'x'.repeat(70_000) }))).toMatchObject({
    status: 413,
    body: { code: 'too_large', message: 'This is larger than the limit of 64 KB' },
  });
});

test('a repeated key gets the first answer, also when the repeats race', async () => {
  const site = await openSite();
  const [ana, ben] = [await site.person(), await site.person()];
  const replies = await atOnce(10, () => ana.post('/declarations', declaration(), 'one'));
  expect(replies.map(({ body }) => body)).toEqual(Array(10).fill(replies[0].body));
  expect((await ben.post('/declarations', declaration(), 'one')).body.userId).toBe(ben.id);
  expect(await site.rows('declarations')).toHaveLength(2);
});

test('a key used for another call is refused, not answered with the wrong record', async () => {
  const ana = await (await openSite()).person();
  await ana.post('/declarations', declaration(), 'one');
  expect((await ana.post('/auth/sign-out', {}, 'one')).body.code).toBe('key_reused');
});

test('the OpenAPI document describes bodies and answers', async () => {
  const { paths } = (await (await openSite()).client().get('/openapi.json')).body;
  const { requestBody, responses } = paths['/scan'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['checkpoint']);
  expect(responses['200'].content['application/json'].schema.properties.result.enum).toEqual([
    'allowed',
    'denied',
  ]);
});
