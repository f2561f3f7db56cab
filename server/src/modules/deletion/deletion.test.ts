import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { assessment, declaration } from '../../../test/answers';
import { everyRow } from '../../../test/database';
import { codesOf, openCatalogue, surveyAnswers, van } from '../../../test/offers';
import { atOnce, openSite, type TestPerson } from '../../../test/site';
import { setPhoto } from '../photos/service';

/** With a key, so that the reply is kept too. */
const keyed = async (caller: TestPerson, method: string, url: string, body: object = {}) => {
  const reply = await caller.call(method, url, body, { 'idempotency-key': randomUUID() });
  expect(reply.status, `${url} ${reply.body.message}`).toBe(200);
  return reply.body;
};

test('one request is pending at a time, and refusing needs a reason', async () => {
  const site = await openSite();
  const [ana, admin] = [await site.person(), await site.admin()];
  expect(codesOf(await atOnce(4, () => ana.post('/deletion-requests')))).toEqual({
    ok: 1,
    deletion_pending: 3,
  });
  const [{ id }] = await admin.items('/admin/deletion-requests?status=pending');
  const decide = async (change: object) => (await admin.patch(`/admin/deletion-requests/${id}`, change)).body;
  expect((await decide({ status: 'refused' })).field).toBe('reason');
  await decide({ status: 'refused', reason: 'Still employed' });
  expect((await decide({ status: 'done' })).code).toBe('already_decided');
  expect(await ana.items('/deletion-requests')).toMatchObject([
    { status: 'refused', reason: 'Still employed' },
  ]);
  expect((await ana.post('/deletion-requests')).status).toBe(200);
});

test('after a deletion no table holds a trace of the person, and every access event is kept', async () => {
  const { site, admin, course, survey } = await openCatalogue();
  const [guard, ben] = [await site.guard(), await site.person()];
  const ana = await site.person({ fullName: 'Anastasia Quill', roles: ['employee', 'guard', 'admin'] });
  const [{ id: courseId }, { id: surveyId }] = [await course({ capacity: 1 }), await survey()];

  await site.client().post('/auth/code/request', { email: ana.email });
  await site.services.store.write((db) => setPhoto(db, ana.id, Buffer.from('portrait')));
  const referral = await keyed(
    ana,
    'POST',
    '/declarations',
    declaration({ fever: true, note: 'Private note' }),
  );
  await keyed(ana, 'POST', '/fatigue', assessment(18));
  await keyed(ana, 'POST', `/courses/${courseId}/book`);
  await keyed(ana, 'POST', `/surveys/${surveyId}/responses`, surveyAnswers());
  const vehicle = await keyed(ana, 'POST', '/vehicles', van);
  const ticket = await keyed(ana, 'POST', '/tickets', { subject: 'Help', body: 'Private ticket' });
  const scan = await keyed(guard, 'POST', '/scan', { token: await ana.code(), checkpoint: 'Main gate' });
  await keyed(guard, 'POST', `/scan/${scan.id}/confirm`, { direction: 'exit' });
  await keyed(ana, 'POST', '/scan', { token: await ben.code(), checkpoint: 'Main gate' });
  const bens = await keyed(ben, 'POST', '/fatigue', assessment(20));
  await keyed(ana, 'PATCH', `/admin/follow-ups/${bens.id}`, { status: 'acknowledged' });
  await keyed(admin, 'PATCH', `/admin/follow-ups/${bens.id}`, { status: 'closed', action: 'Sent home' });
  await keyed(admin, 'POST', `/admin/follow-ups/${referral.id}/answers`);
  await keyed(admin, 'PATCH', `/admin/vehicles/${vehicle.id}`, {
    status: 'approved',
    updatedAt: vehicle.updatedAt,
  });
  await keyed(admin, 'PATCH', `/admin/tickets/${ticket.id}`, { reply: 'Done' });
  await keyed(admin, 'PATCH', `/admin/people/${ana.id}`, { company: 'Acme' });
  const refused = await keyed(ana, 'POST', '/deletion-requests');
  await keyed(admin, 'PATCH', `/admin/deletion-requests/${refused.id}`, {
    status: 'refused',
    reason: 'Anastasia has a radio',
  });
  const request = await keyed(ana, 'POST', '/deletion-requests');

  const traces = [
    ana.id,
    'Anastasia',
    ana.email,
    ana.employeeNo,
    van.plate,
    'Private note',
    'Private ticket',
  ];
  const tracesLeft = async () => {
    const stored = JSON.stringify(await everyRow(site.database)).toLowerCase();
    return traces.filter((trace) => stored.includes(trace.toLowerCase()));
  };
  expect(await tracesLeft()).toEqual(traces);
  await keyed(admin, 'PATCH', `/admin/deletion-requests/${request.id}`, { status: 'done' });
  expect(await tracesLeft()).toEqual([]);

  expect(await site.rows('accessEvents')).toHaveLength(2);
  expect(await site.rows('accessEvents')).toContainEqual(
    expect.objectContaining({ id: scan.id, nonce: null }),
  );
  expect([await site.rows('signInCodes'), await site.rows('photos')]).toEqual([[], []]);
  expect(await site.rows('surveyResponses')).toMatchObject([{ userId: null }]);
  expect(await admin.items('/admin/deletion-requests?status=done')).toMatchObject([
    { id: request.id, userId: null, person: null },
  ]);
  expect((await ana.get('/me')).status).toBe(401);
  expect((await ben.post(`/courses/${courseId}/book`)).status).toBe(200);
});
