import { MINUTE } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { assessment } from '../../../test/answers';
import { atOnce, openSite } from '../../../test/site';
import { remindAdmins } from './reminders';

async function highResult() {
  const site = await openSite();
  const [worker, amy, bob] = [
    await site.person(),
    await site.admin({ fullName: 'Amy' }),
    await site.admin({ fullName: 'Bob' }),
  ];
  const { id } = (await worker.post('/fatigue', assessment(14))).body;
  return { site, worker, amy, bob, id, url: `/admin/follow-ups/${id}` };
}

test('an item is acknowledged by the first admin, whom the worker then sees, and closed with an action', async () => {
  const { site, worker, amy, bob, id, url } = await highResult();
  expect(await amy.items('/admin/follow-ups?status=open')).toMatchObject([
    { id, kind: 'fatigue_high', score: 14, person: { id: worker.id } },
  ]);
  expect((await worker.items('/fatigue'))[0].notice).toEqual({ adminsTold: 2, seenAt: null, seenBy: null });

  site.advance(MINUTE);
  await amy.patch(url, { status: 'acknowledged' });
  await bob.patch(url, { status: 'acknowledged' });
  expect((await worker.items('/fatigue'))[0].notice).toMatchObject({
    seenAt: '2027-01-06T06:01:00.000Z',
    seenBy: 'Amy',
  });
  expect(await worker.items('/notices')).toMatchObject([
    { kind: 'fatigue_seen', about: 'Amy', subjectId: id },
  ]);

  expect((await bob.patch(url, { status: 'closed', action: ' ' })).body.code).toBe('action_required');
  expect((await bob.patch(url, { status: 'closed', action: 'Driven home' })).body).toMatchObject({
    acknowledgedBy: 'Amy',
    closedBy: 'Bob',
  });
  expect((await amy.patch(url, { status: 'acknowledged' })).status).toBe(409);
  expect((await amy.get('/admin/follow-ups/summary')).body).toEqual({ open: 0, oldestOpenedAt: null });
});

test('admins are told again every 15 minutes until one acknowledges, once however many servers look', async () => {
  const { site, amy, url } = await highResult();
  async function after(elapsed: number) {
    site.advance(elapsed);
    await atOnce(3, () => remindAdmins(site.services));
    return (await amy.items('/notices'))
      .filter(({ reminder }) => reminder)
      .map(({ createdAt }) => createdAt.slice(11, 16));
  }
  expect(await after(15 * MINUTE - 1)).toEqual([]);
  expect(await after(1)).toEqual(['06:15']);
  expect(await after(15 * MINUTE)).toEqual(['06:30']);
  await amy.patch(url, { status: 'acknowledged' });
  expect(await after(15 * MINUTE)).toEqual(['06:30']);
  await expect.poll(() => site.mailbox.read(amy.email)).toHaveLength(3);
});

test('answers show only when opened, and opening is audited', async () => {
  const { worker, amy, url } = await highResult();
  expect((await amy.get(url)).body).not.toHaveProperty('answers');
  expect(await amy.items('/admin/audit')).toEqual([]);
  expect((await amy.post(`${url}/answers`)).body.fatigue).toEqual([3, 3, 3, 3, 2]);
  expect(await amy.items('/admin/audit')).toMatchObject([
    { action: 'fatigue_answers_opened', actor: 'Amy', about: worker.fullName },
  ]);
});

test('the only admin’s own High result does not claim that anyone was told', async () => {
  const site = await openSite();
  await site.admin({ active: false });
  const admin = await site.person({ roles: ['employee', 'admin'] });
  expect((await admin.post('/fatigue', assessment(20))).body.notice.adminsTold).toBe(0);
});
