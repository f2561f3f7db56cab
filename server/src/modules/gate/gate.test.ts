import { iso, SECOND } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { declaration } from '../../../test/answers';
import { atOnce, openSite } from '../../../test/site';

async function clearedWorker(options = {}) {
  const site = await openSite(options);
  const [worker, guard] = [await site.person({ employeeNo: 'ab-00417' }), await site.guard()];
  await worker.post('/declarations', declaration());
  return { site, worker, guard };
}

test('a cleared worker is allowed, and the guard learns who they are and no more', async () => {
  const { worker, guard } = await clearedWorker();
  const verdict = await guard.scan(await worker.code());
  expect(verdict).toMatchObject({
    result: 'allowed',
    reason: null,
    direction: 'entry',
    confirmed: false,
    manual: false,
  });
  expect(verdict.person).toEqual({
    id: worker.id,
    fullName: worker.fullName,
    employeeNo: 'ab-00417',
    company: 'Example Mining',
    photoUrl: null,
  });
});

test('a code is good until its 30 seconds end, judged when it was read', async () => {
  const { site, worker, guard } = await clearedWorker();
  const codes = await atOnce(4, () => worker.code());
  site.advance(30 * SECOND - 1);
  const readAt = iso(site.clock.now());
  expect((await guard.scan(codes[0])).result).toBe('allowed');
  site.advance(1);
  expect(await guard.scan(codes[1])).toMatchObject({ reason: 'expired_code', cause: 'stale' });
  site.advance(5 * SECOND - 1);
  expect((await guard.scan(codes[2], { readAt })).result).toBe('allowed');
  site.advance(1);
  expect((await guard.scan(codes[3], { readAt })).cause).toBe('stale');
});

test('a token fetched early starts when the current one ends, but none is issued for later', async () => {
  const { site, worker, guard } = await clearedWorker();
  const first = (await worker.get('/credential/token')).body;
  site.advance(25 * SECOND);
  const next = (await worker.get(`/credential/token?startsAt=${first.expiresAt}`)).body;
  expect(next).toMatchObject({ issuedAt: '2027-01-06T06:00:30.000Z', expiresAt: '2027-01-06T06:01:00.000Z' });
  expect((await guard.scan(next.token)).cause).toBe('early');
  expect((await worker.get('/credential/token?startsAt=2027-02-01T00:00:00Z')).body.issuedAt).toBe(
    '2027-01-06T06:00:35.000Z',
  );
});

test('junk, altered and foreign codes are red, name nobody, and are recorded', async () => {
  const { site, worker, guard } = await clearedWorker();
  const code = await worker.code();
  const foreign = await (await (await openSite()).person()).code();
  const altered = [...code].map(
    (letter, index) => code.slice(0, index) + (letter === 'A' ? 'B' : 'A') + code.slice(index + 1),
  );
  const bad = [
    '',
    '\0',
    'https://example.com',
    '😀'.repeat(5000),
    `${code}A`,
    code.slice(0, -1),
    foreign,
    ...altered,
  ];
  for (const text of bad)
    expect(await guard.scan(text)).toMatchObject({
      result: 'denied',
      reason: 'expired_code',
      person: null,
      userId: null,
    });
  expect(await site.rows('accessEvents')).toHaveLength(bad.length);
  expect((await guard.scan(code)).result).toBe('allowed');
});

test('signing out voids the codes of that device', async () => {
  const { worker, guard } = await clearedWorker();
  const code = await worker.code();
  await worker.post('/auth/sign-out');
  expect(await guard.scan(code)).toMatchObject({ reason: 'expired_code', cause: 'signed_out' });
});

test('one token sent by 20 guards at once admits one', async () => {
  const { site, worker } = await clearedWorker();
  const [guards, code] = [await atOnce(20, () => site.guard()), await worker.code()];
  const verdicts = await Promise.all(guards.map((guard) => guard.scan(code)));
  expect(verdicts.filter(({ result }) => result === 'allowed')).toHaveLength(1);
  expect(verdicts.filter(({ cause }) => cause === 'reused')).toHaveLength(19);
  expect(await site.rows('accessEvents')).toHaveLength(20);
});

test('Entry and Exit settle the scan’s own event, and set the direction of the next', async () => {
  const { site, worker, guard } = await clearedWorker();
  const { id } = await guard.scan(await worker.code());
  expect((await (await site.guard()).post(`/scan/${id}/confirm`, { direction: 'exit' })).status).toBe(404);
  await atOnce(2, () => guard.post(`/scan/${id}/confirm`, { direction: 'exit' }));
  expect(await site.rows('accessEvents')).toMatchObject([{ id, direction: 'exit', confirmed: 1 }]);
  expect((await guard.scan(await worker.code())).direction).toBe('exit');
});

test('a night shift leaving with no new declaration is recorded as a denied exit', async () => {
  const { site, worker, guard } = await clearedWorker({ now: '2027-01-06T18:30:00Z' });
  await guard.scan(await worker.code());
  site.at('2027-01-07T07:10:00Z');
  const { id } = await guard.scan(await worker.code());
  expect((await guard.post(`/scan/${id}/confirm`, { direction: 'exit' })).body).toMatchObject({
    result: 'denied',
    reason: 'no_declaration_today',
    direction: 'exit',
  });
});

test('manual entry takes the number in any case, and marks the event', async () => {
  const { site, guard } = await clearedWorker();
  const enter = (employeeNo: string, checkpoint = 'Main gate') =>
    guard.post('/scan', { employeeNo, checkpoint });
  expect((await enter(' AB-00417 ')).body).toMatchObject({ result: 'allowed', manual: true });
  expect(await enter('AB-417')).toMatchObject({ status: 404, body: { code: 'unknown_employee' } });
  expect(await enter('AB-00417', 'Back door')).toMatchObject({
    status: 400,
    body: { code: 'unknown_checkpoint' },
  });
  expect(await site.rows('accessEvents')).toHaveLength(1);
});
