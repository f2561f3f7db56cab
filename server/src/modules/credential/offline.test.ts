import { readCode, writeCode } from '@workplace/domain/credential';
import { unpackAnswers } from '@workplace/domain/declaration';
import { tokensOf } from '@workplace/domain/offline-batch';
import { writeSealedCode } from '@workplace/domain/sealed-code';
import { HOUR, MINUTE, SECOND } from '@workplace/domain/site-time';
import { randomBytes, randomUUID } from 'node:crypto';
import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import { declaration, well } from '../../../test/answers';
import { atOnce, openSite } from '../../../test/site';

async function offlineWorker(options = {}) {
  const site = await openSite(options);
  const [worker, guard, admin] = [await site.person(), await site.guard(), await site.admin()];
  const batch = (await worker.post('/credential/offline-batch')).body;
  const tokenAt = tokensOf(batch);
  function bare(at = site.clock.now()) {
    const { claim, signature } = tokenAt(at)!;
    return writeCode(claim, signature);
  }
  const waiting = (changes = {}) => ({
    answers: { ...well, ...changes },
    completedAt: site.clock.now(),
    key: randomUUID(),
  });
  const sealed = (carried: ReturnType<typeof waiting>, sealKey = batch.sealKey) =>
    writeSealedCode(tokenAt(site.clock.now())!, carried, Buffer.from(sealKey, 'base64url'), randomBytes(24));
  return { site, worker, guard, admin, batch, tokenAt, bare, waiting, sealed };
}

test('a stored code is good in its own slot, once, until sign-out, for 12 hours', async () => {
  const { site, worker, guard, tokenAt, bare } = await offlineWorker();
  await worker.post('/declarations', declaration());
  site.advance(12 * HOUR - 45 * SECOND);
  const now = site.clock.now();
  const causes = [];
  for (const at of [now - 30 * SECOND, now + 30 * SECOND, now, now])
    causes.push((await guard.scan(bare(at))).cause);
  expect(causes).toEqual(['stale', 'early', null, 'reused']);
  expect(tokenAt(now + 45 * SECOND)).toBeNull();

  await worker.post('/auth/sign-out');
  site.advance(30 * SECOND);
  expect((await guard.scan(bare())).cause).toBe('signed_out');
});

test('a batch follows the setting, is under 40 KB, and is not kept on the server', async () => {
  const { site, worker, admin, batch } = await offlineWorker();
  expect(JSON.stringify(batch).length).toBeLessThan(40_000);
  await admin.patch('/admin/settings', { credentialOfflineHours: 2 });
  expect((await worker.post('/credential/offline-batch', {}, 'key')).body.expiresAt).toBe(
    '2027-01-06T08:00:00.000Z',
  );
  expect(await site.rows('idempotencyKeys')).toEqual([]);
});

test('a carried declaration admits; the queue then adds its note and doubles nothing', async () => {
  const { site, worker, guard, waiting, sealed } = await offlineWorker();
  const carried = waiting();
  site.advance(10 * MINUTE);
  expect((await guard.scan(sealed(carried))).result).toBe('allowed');
  site.advance(MINUTE);
  expect((await guard.scan(sealed(carried))).result).toBe('allowed');

  const body = declaration({ note: 'Slept badly' });
  const { body: drained } = await worker.post('/declarations', { ...body, waitedSeconds: 661 }, carried.key);
  expect(drained).toMatchObject({ ...body, submittedAt: '2027-01-06T06:00:00.000Z' });
  expect(await worker.items('/declarations')).toEqual([drained]);
});

test('a carried symptom turns Cleared into Referred, once, also when the queue races the scan', async () => {
  const { site, worker, guard, admin, waiting, sealed } = await offlineWorker();
  await worker.post('/declarations', declaration());
  const carried = waiting({ fever: true });
  const [verdict, drained] = await Promise.all([
    guard.scan(sealed(carried)),
    worker.post('/declarations', declaration({ fever: true, note: 'Hot' }), carried.key),
  ]);
  expect([verdict.reason, drained.status]).toEqual(['referred', 200]);
  expect(JSON.stringify(verdict)).not.toMatch(/fever|Hot/);
  expect(await site.rows('declarations')).toHaveLength(2);
  expect(await admin.items('/notices')).toHaveLength(1);

  site.advance(MINUTE);
  expect((await guard.scan(sealed(waiting()))).reason).toBe('referred');
});

test('a declaration completed at 23:58 and delivered at 00:05 does not clear the new day, by either way', async () => {
  const { site, worker, guard, waiting, sealed } = await offlineWorker({
    timeZone: 'America/Santiago',
    now: '2027-01-07T02:58:00Z',
  });
  const carried = waiting();
  site.advance(7 * MINUTE);
  expect((await guard.scan(sealed(carried))).reason).toBe('no_declaration_today');
  expect((await worker.post('/declarations', { ...declaration(), waitedSeconds: 420 })).body.date).toBe(
    '2027-01-06',
  );
  expect((await guard.scan(await worker.code())).reason).toBe('no_declaration_today');
});

test('a declaration dated ahead counts as made now', async () => {
  const { worker, guard, waiting, sealed } = await offlineWorker();
  await guard.scan(sealed({ ...waiting(), completedAt: Date.parse('2027-01-07T06:00:00Z') }));
  expect(await worker.items('/declarations')).toMatchObject([{ submittedAt: '2027-01-06T06:00:00.000Z' }]);
});

test('a sealed code that is altered, cut, moved or under another’s key is expired, and files nothing', async () => {
  const { site, worker, guard, bare, waiting, sealed } = await offlineWorker();
  await worker.post('/declarations', declaration());
  const code = sealed(waiting({ fever: true }));
  const { claim, proof } = readCode(code)!;
  const othersKey = (await (await site.person()).post('/credential/offline-batch')).body.sealKey;
  const bad = [
    ...[...code].map(
      (letter, index) => code.slice(0, index) + (letter === 'A' ? 'B' : 'A') + code.slice(index + 1),
    ),
    ...Array.from({ length: proof.length - 15 }, (_, start) =>
      writeCode(claim, proof.subarray(start, start + 16)),
    ),
    writeCode(readCode(bare(site.clock.now() + MINUTE))!.claim, proof),
    sealed(waiting({ fever: true }), othersKey),
  ];
  const verdicts = await atOnce(bad.length, (index) => guard.scan(bad[index]));
  expect(new Set(verdicts.map(({ reason }) => reason))).toEqual(new Set(['expired_code']));
  expect(await site.rows('declarations')).toHaveLength(1);
});

test('a sealed code has one length whatever the answers, and fits a version 9 QR', async () => {
  const { waiting, sealed } = await offlineWorker();
  const codes = Array.from({ length: 128 }, (_, bits) => sealed(waiting(unpackAnswers(bits))));
  expect(new Set(codes.map(({ length }) => length)).size).toBe(1);
  expect(
    Math.max(...codes.map((code) => QRCode.create(code, { errorCorrectionLevel: 'M' }).version)),
  ).toBeLessThanOrEqual(9);
});
