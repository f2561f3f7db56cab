import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { emptyDatabase, everyRow } from '../../test/database';
import { atOnce, openSite } from '../../test/site';
import { loadCopy } from '../modules/backup/copy';
import { deleteExpired } from '../modules/site/expiry';
import type { TableRows } from './store';

const at = Date.parse('2027-01-06T05:00:00Z');
const own = { userId: 'ana', date: '2027-01-06', completedAt: at, filingKey: null };

/** Rows as the schema of four migrations held them. */
const released = {
  site: { id: 1, version: 1, settings: '{"siteName":"Ridge"}', secret: 'ab'.repeat(32) },
  users: {
    id: 'ana',
    email: 'ana@example.com',
    fullName: 'Ana',
    employeeNo: '007',
    employeeKey: '007',
    company: 'Ridge',
    searchText: 'ana',
    photoId: null,
    isEmployee: 1,
    isGuard: 1,
    isAdmin: 0,
    active: 1,
    credentialStatus: 'active',
    credentialValidUntil: '2030-01-01',
    pushToken: null,
    createdAt: at,
  },
  sessions: {
    id: '1'.repeat(32),
    userId: 'ana',
    tokenHash: hash('sha256', 'token', 'base64url'),
    expiresAt: at + 86_400_000,
  },
  idempotencyKeys: {
    userId: 'ana',
    key: 'queued',
    target: 'POST /fatigue',
    answer: '{"id":"f"}',
    createdAt: at,
  },
  declarations: { id: 'd', ...own, revision: 1, answerBits: 64, note: 'Fine', outcome: 'cleared' },
  fatigueResults: {
    id: 'f',
    ...own,
    answers: '11111',
    score: 5,
    level: 'low',
    fatigueModerateMin: 8,
    fatigueHighMin: 14,
  },
  accessEvents: {
    id: 'e',
    userId: 'ana',
    guardId: 'ana',
    checkpoint: 'Main gate',
    direction: 'entry',
    result: 'allowed',
    cause: null,
    manual: 0,
    confirmed: 1,
    nonce: 'n',
    at,
  },
};

test('a site from the four-migration schema opens whole, with its sign-ins and its answers to queued writes', async () => {
  const database = await emptyDatabase();
  async function* batches() {
    for (const [table, row] of Object.entries(released)) yield { table, rows: [row] } as TableRows;
  }
  await loadCopy(database, { schemaVersion: 4, batches: batches() });
  const site = await openSite({ database });
  await deleteExpired(site.services);
  const stored = await everyRow(database);
  for (const [table, row] of Object.entries(released))
    expect(
      stored[table].map((text) => JSON.parse(text)),
      table,
    ).toMatchObject([row]);

  const ana = site.client('token');
  expect((await ana.post('/fatigue', { answers: [1, 1, 1, 1, 1] }, 'queued')).body).toEqual({ id: 'f' });
  expect((await ana.items('/activity')).map(({ id }) => id)).toEqual(['f', 'e', 'd']);
  expect((await ana.post('/scan', { employeeNo: '007', checkpoint: 'Main gate' })).body.result).toBe(
    'allowed',
  );

  const more = await atOnce(5, () => ana.post('/fatigue', { answers: [0, 0, 0, 0, 0] }));
  expect(more.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409]);
});
