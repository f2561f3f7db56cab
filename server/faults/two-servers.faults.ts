import { HOUR, iso } from '@workplace/domain/site-time';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { declaration } from '../test/answers';
import { caller, startServe, storedIn, workplace } from '../test/process';
import { atOnce, openSite } from '../test/site';

async function twoServers() {
  const cluster = await startPostgres();
  onTestFinished(() => cluster.remove());
  const setUp = await openSite({ database: cluster.url, now: iso(Date.now()) });
  const admin = await setUp.admin({ roles: ['admin', 'guard'] });
  const workers = await atOnce(60, () => setUp.person());
  await setUp.app.close();
  const servers = await atOnce(2, () => startServe(cluster.url));
  const on = (server: number, who?: { token: string }) => caller(servers[server % 2].url, who?.token);

  /** Raises a High result on one server, and gives what an admin waiting on the other then hears. */
  async function noticeAcross() {
    const waiting = on(1, admin).get(
      `/notices/feed?seen=${(await on(1, admin).get('/notices/feed')).body.version}`,
    );
    await on(1, admin).get('/me');
    const started = Date.now();
    await on(0, workers[1]).post('/fatigue', { answers: [4, 4, 4, 4, 4] });
    const { items } = (await waiting).body;
    // The wait ends by itself after 25 s, which would hide a lost wake-up.
    return { kind: items[0]?.kind, woken: Date.now() - started < 15_000 };
  }
  return { cluster, admin, workers, on, noticeAcross };
}

test('two servers admit a token once, sell each seat once, count code tries together and share notices', async () => {
  const { cluster, admin, workers, on, noticeAcross } = await twoServers();
  const [ana] = workers;
  await on(0, ana).post('/declarations', declaration());
  const { token } = (await on(1, ana).get('/credential/token')).body;
  const scans = await atOnce(20, (n) => on(n, admin).post('/scan', { token, checkpoint: 'Main gate' }));
  expect(scans.filter(({ body }) => body.result === 'allowed')).toHaveLength(1);

  const times = { startsAt: iso(Date.now() + 48 * HOUR), endsAt: iso(Date.now() + 49 * HOUR) };
  const course = await on(0, admin).post('/admin/courses', {
    title: 'a',
    trainer: 'b',
    place: 'c',
    capacity: 10,
    ...times,
  });
  const bookings = await atOnce(60, (n) => on(n, workers[n]).post(`/courses/${course.body.id}/book`));
  expect(bookings.filter(({ status }) => status === 200)).toHaveLength(10);

  const { email } = ana;
  const requests = await atOnce(12, (n) => on(n).post('/auth/code/request', { email }));
  expect(requests.filter(({ status }) => status === 202)).toHaveLength(5);
  const code = (await workplace(storedIn(cluster.url), 'sign-in-code', email)).stdout.trim();
  await atOnce(5, (n) => on(n).post('/auth/code/verify', { email, code: 'wrong' }));
  expect((await on(0).post('/auth/code/verify', { email, code })).status).toBe(401);

  expect(await noticeAcross()).toEqual({ kind: 'fatigue_high', woken: true });
});

test('across two servers the daily limit holds, a referral wins its race, and no count is lost', async () => {
  const { admin, workers, on } = await twoServers();
  const replies = await atOnce(360, (n) =>
    on(n, workers[Math.floor(n / 6)]).post('/fatigue', { answers: [n % 5, n % 3, 0, 0, 0] }),
  );
  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(180).fill(200), ...Array(180).fill(409)]);
  const { countByScore } = (await on(0, admin).get('/admin/fatigue')).body;
  expect(countByScore.reduce((sum, count) => sum + count)).toBe(180);

  for (const [ill, worker] of workers.slice(0, 8).entries()) {
    await atOnce(8, (n) => on(n, worker).post('/declarations', declaration({ fever: n === ill })));
    expect((await on(0, worker).get('/declarations/today')).body.declaration.outcome).toBe('referred');
  }
});

test('while the database is down calls get a 503, and both servers recover by themselves', async () => {
  const { cluster, admin, workers, on, noticeAcross } = await twoServers();
  const scan = (n: number) =>
    on(n, admin).post('/scan', { employeeNo: workers[0].employeeNo, checkpoint: 'Main gate' });
  await atOnce(20, scan);
  const caughtMidway = atOnce(40, scan);
  await scan(0);
  cluster.stop();
  for (const { status } of await caughtMidway) expect([200, 503]).toContain(status);
  for (const reply of [
    await scan(0),
    await on(1).get('/health'),
    await on(1).post('/auth/code/request', { email: admin.email }),
  ])
    expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });

  cluster.start();
  for (const server of [0, 1])
    await expect.poll(async () => (await scan(server)).status, { timeout: 20_000 }).toBe(200);
  expect(await noticeAcross()).toEqual({ kind: 'fatigue_high', woken: true });
});
