import { SECOND } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { assessment, declaration } from '../../../test/answers';
import { openSite } from '../../../test/site';

const either = [false, true];
const combinations = ['good', 'stale', 'manual'].flatMap((code) =>
  either.flatMap((disabled) =>
    either.flatMap((suspended) =>
      either.flatMap((lapsed) =>
        ['none', 'cleared', 'referred'].map((declared) => ({ code, disabled, suspended, lapsed, declared })),
      ),
    ),
  ),
);

test('every combination of the gate’s conditions gives the right reason and exactly one event', async () => {
  const site = await openSite();
  const guard = await site.guard();
  for (const [index, combination] of combinations.entries()) {
    const { code, disabled, suspended, lapsed, declared } = combination;
    const worker = await site.person({
      credentialStatus: suspended ? 'suspended' : 'active',
      credentialValidUntil: lapsed ? '2027-01-05' : '2027-01-06',
    });
    if (declared !== 'none')
      await worker.post('/declarations', declaration({ fever: declared === 'referred' }));
    const subject = code === 'manual' ? { employeeNo: worker.employeeNo } : { token: await worker.code() };
    if (disabled) await site.editUser(worker.id, { active: 0 });
    if (code === 'stale') site.advance(40 * SECOND);

    const inOrder = {
      expired_code: code === 'stale',
      credential_suspended: disabled || suspended || lapsed,
      referred: declared === 'referred',
      no_declaration_today: declared === 'none',
    };
    const reason = Object.entries(inOrder).find(([, holds]) => holds)?.[0] ?? null;
    const { body } = await guard.post('/scan', { ...subject, checkpoint: 'Main gate' });
    expect(body, JSON.stringify(combination)).toMatchObject({
      result: reason ? 'denied' : 'allowed',
      reason,
      person: { id: worker.id },
    });
    expect(await site.rows('accessEvents')).toHaveLength(index + 1);
  }
});

test('High fatigue does not close the gate, and no reply to a guard holds an answer, a note or a result', async () => {
  const site = await openSite();
  const [worker, guard] = [await site.person(), await site.guard()];
  await worker.post('/fatigue', assessment(20));
  await worker.post('/declarations', declaration({ note: 'private' }));
  const allowed = await guard.scan(await worker.code());
  expect(allowed.result).toBe('allowed');
  await worker.post('/declarations', declaration({ fever: true, note: 'private' }));

  const replies = [
    allowed,
    await guard.scan(await worker.code()),
    (await guard.post(`/scan/${allowed.id}/confirm`, { direction: 'entry' })).body,
  ];
  const { paths } = (await guard.get('/openapi.json')).body;
  for (const path of Object.keys(paths).filter(
    (each) => paths[each].get && !/openapi|stand-in|^\/site$/.test(each),
  )) {
    replies.push((await guard.get(path.replace('{id}', worker.id))).body);
  }
  expect(JSON.stringify(replies)).toContain(worker.fullName);
  expect(JSON.stringify(replies)).not.toMatch(/private|fever|answers|note|score|level|fatigue/i);
});
