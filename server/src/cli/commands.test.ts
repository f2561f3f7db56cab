import { sql } from 'kysely';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { declaration } from '../../test/answers';
import { emptyDatabase, everyRow, postgresUrl, scratchFolder } from '../../test/database';
import { caller, mailSettings, startServe, storedIn, workplace } from '../../test/process';
import { openSite } from '../../test/site';
import { startSmtp } from '../../test/smtp';
import { openStore } from '../db/open';
import { query } from '../db/query';

const init = [
  'init',
  '--site-name',
  'Ridge',
  '--time-zone',
  'America/Santiago',
  '--admin-name',
  'Amira',
  '--admin-email',
  'Amira@example.com',
  '--admin-number',
  '7',
];

test('from nothing to a worker signed in by mail, with no secret or health answer in the log', async () => {
  const [database, smtp, file] = [
    await emptyDatabase(),
    await startSmtp(),
    join(scratchFolder(), 'people.csv'),
  ];
  onTestFinished(smtp.close);
  const settings = storedIn(database);
  writeFileSync(
    file,
    'Employee No;Name;Email;Company;Valid until\n00417;Ana;ana@example.com;Acme;31.12.2099',
  );
  expect(await workplace(settings, 'import-people', file)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching('no site'),
  });
  expect((await workplace(settings, ...init)).status).toBe(0);
  expect((await workplace(settings, ...init)).stderr).toMatch('already set up');
  const { url, kill } = await startServe(database, { SMTP_URL: smtp.url });
  expect((await workplace(settings, 'import-people', file, '--dry-run')).stdout).toMatch(
    'Preview only: 1 created',
  );
  expect((await workplace(settings, 'import-people', file)).stdout).toMatch(/^1 created/);

  await caller(url).post('/auth/code/request', { email: 'ana@example.com' });
  await expect.poll(() => smtp.received).toHaveLength(1);
  const code = /code is (\d{6})/.exec(smtp.received[0].raw)![1];
  const { token } = (await caller(url).post('/auth/code/verify', { email: 'ana@example.com', code })).body;
  expect((await caller(url, token).post('/declarations', declaration({ note: 'migraine' }))).status).toBe(
    200,
  );

  const byHand = (await workplace(settings, 'sign-in-code', 'amira@example.com')).stdout.trim();
  const admin = caller(
    url,
    (await caller(url).post('/auth/code/verify', { email: 'amira@example.com', code: byHand })).body.token,
  );
  expect((await admin.get('/admin/audit')).body.items[0]).toMatchObject({
    action: 'sign_in_code_issued',
    about: 'Amira',
  });
  expect((await admin.get('/site')).body).toMatchObject({ siteName: 'Ridge', timeZone: 'America/Santiago' });
  await admin.get('/admin/people?search=ana@example.com');
  for (const name of settings.DATA_DIR ? readdirSync(settings.DATA_DIR) : [])
    expect(statSync(join(settings.DATA_DIR!, name)).mode & 0o077, name).toBe(0);

  // A call that is waiting when the server is told to stop is answered.
  const waiting = admin.get(`/notices/feed?seen=${(await admin.get('/notices/feed')).body.version}`);
  await admin.get('/me');
  await admin.get('/me');
  const { status, stdout } = await kill('SIGTERM');
  expect([status, (await waiting).status]).toEqual([0, 200]);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(expect.objectContaining({ route: '/declarations', status: 200 }));
  expect(stdout).not.toMatch(new RegExp(`${token}|\\b${code}\\b|\\b${byHand}\\b|migraine|cleared|ana@`));
});

test('a database of a newer release is refused and left alone, and servers that start together migrate once', async () => {
  const database = await emptyDatabase();
  for (const { kill } of await Promise.all([startServe(database), startServe(database)]))
    await kill('SIGTERM');
  const store = await openStore(database);
  await store.write((db) =>
    db.run(sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00Z')`.compile(query)),
  );
  await store.close();
  expect(await workplace({ ...storedIn(database), ...mailSettings, PORT: '0' }, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching('newer release'),
  });
});

async function busySite() {
  const site = await openSite({ now: new Date().toISOString() });
  const [worker, guard] = [await site.person(), await site.guard()];
  await worker.post('/declarations', declaration({ note: 'Ünïcode \u2028 "and" \\ more' }));
  await site.services.store.write(async (db) => {
    await db.run(
      query.insertInto('photos').values({ id: 'p', userId: worker.id, jpeg: Buffer.from([0, 255, 10, 13]) }),
    );
  });
  return { site, worker, guard };
}

test('a backup taken under load restores to one instant of the site, with its key and photos', async () => {
  const { site, worker, guard } = await busySite();
  const [file, quiet] = ['busy', 'quiet'].map((name) => join(scratchFolder(), name));
  let running = true;
  const load = (async () => {
    while (running) await (await site.person()).post('/fatigue', { answers: [1, 1, 1, 1, 1] }, 'key');
  })();
  expect((await workplace(storedIn(site.database), 'backup', file)).status).toBe(0);
  running = false;
  await load;

  const database = await emptyDatabase();
  expect((await workplace(storedIn(database), 'restore', file)).status).toBe(0);
  const copy = await openSite({ database, now: new Date(site.clock.now()).toISOString() });
  // Each assessment writes to three tables, which are copied at different moments.
  const { length } = await copy.rows('fatigueResults');
  expect(length).toBeGreaterThan(0);
  expect((await copy.rows('fatigueTallies')).reduce((sum, { count }) => sum + count, 0)).toBe(length);
  expect(await copy.rows('idempotencyKeys')).toHaveLength(length);
  expect(
    (await copy.client(guard.token).post('/scan', { token: await worker.code(), checkpoint: 'Main gate' }))
      .body.result,
  ).toBe('allowed');

  const twin = await emptyDatabase();
  await workplace(storedIn(site.database), 'backup', quiet);
  await workplace(storedIn(twin), 'restore', quiet);
  expect(await everyRow(twin)).toEqual(await everyRow(site.database));
  expect(statSync(quiet).mode & 0o077).toBe(0);
});

test('a backup overwrites no file, and a restore overwrites no site and takes no damaged file', async () => {
  const { site } = await busySite();
  const [file, database] = [join(scratchFolder(), 'backup'), await emptyDatabase()];
  await workplace(storedIn(site.database), 'backup', file);
  expect((await workplace(storedIn(site.database), 'backup', file)).stderr).toMatch('exists already');
  expect((await workplace(storedIn(site.database), 'restore', file)).stderr).toMatch('already holds a site');
  writeFileSync(file, readFileSync(file).subarray(0, -9));
  expect((await workplace(storedIn(database), 'restore', file)).stderr).toMatch('nothing was restored');
  expect(Object.values(await everyRow(database)).flat()).toEqual([]);
});

test.runIf(postgresUrl)(
  'a stopped SQLite site moves whole to PostgreSQL, and a running one is refused',
  async () => {
    const sqlite = join(scratchFolder(), 'site.sqlite');
    const site = await openSite({ database: sqlite });
    await (await site.person()).post('/declarations', declaration());
    const target = await emptyDatabase();
    const settings = { ...storedIn(sqlite), ...storedIn(target) };
    expect((await workplace(settings, 'move-to-postgres')).stderr).toMatch('Stop the server first');
    await site.app.close();
    expect((await workplace(settings, 'move-to-postgres')).status).toBe(0);
    expect(await everyRow(target)).toEqual(await everyRow(sqlite));
  },
);
