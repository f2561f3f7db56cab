import { MINUTE } from '@workplace/domain/site-time';
import getPort from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { assessment } from '../../../test/answers';
import { postgresUrl } from '../../../test/database';
import { startServe } from '../../../test/process';
import { atOnce, openSite } from '../../../test/site';
import { startSmtp } from '../../../test/smtp';
import { smtpMailer, smtpOptions } from '../../platform/mail';

test('a retried High makes one result, and one notice and one nameless mail an admin', async () => {
  const site = await openSite();
  const [worker, guard, ...admins] = [
    await site.person(),
    await site.guard(),
    await site.admin(),
    await site.admin(),
  ];
  await worker.post('/fatigue', assessment(13));
  await atOnce(5, () => worker.post('/fatigue', assessment(17), 'once'));
  expect(await site.rows('fatigueResults')).toHaveLength(2);
  await expect.poll(() => site.rows('mailOutbox')).toEqual([]);
  for (const admin of admins) {
    expect(await admin.items('/notices')).toMatchObject([
      { kind: 'fatigue_high', about: worker.fullName, read: false },
    ]);
    const mail = site.mailbox.read(admin.email).map(({ subject, text }) => subject + text);
    expect(mail).toEqual([
      expect.not.stringMatching(new RegExp(`${worker.fullName}|${worker.employeeNo}|17`)),
    ]);
  }
  expect([await guard.items('/notices'), await worker.items('/notices')]).toEqual([[], []]);
});

test('a waiting app is woken by a notice, on PostgreSQL by one raised on another server', async () => {
  const site = await openSite();
  const other = postgresUrl ? await openSite({ database: site.database }) : site;
  const [worker, admin] = [await other.person(), await site.admin()];
  const { version } = (await admin.get('/notices/feed')).body;
  const waiting = admin.get(`/notices/feed?seen=${version}`);
  expect(await Promise.race([waiting, sleep(200, 'still waiting')])).toBe('still waiting');

  await worker.post('/fatigue', assessment(14));
  const woken = await Promise.race([waiting, sleep(10_000, null, { ref: false })]);
  expect(woken?.body).toMatchObject({ unread: 1, items: [{ kind: 'fatigue_high' }] });
  await expect.poll(() => site.rows('mailOutbox')).toEqual([]);
  expect([...new Set([site, other])].flatMap(({ mailbox }) => mailbox.read(admin.email))).toHaveLength(1);
});

test('reading is one’s own affair, and a former admin no longer sees who was tired', async () => {
  const site = await openSite();
  const [worker, amy, bob] = [await site.person(), await site.admin(), await site.admin()];
  const [first] = await atOnce(2, () => worker.post('/fatigue', assessment(14)));
  await amy.post('/notices/read', { subjectId: first.body.id });
  expect([
    (await amy.get('/notices/feed')).body.unread,
    (await bob.get('/notices/feed')).body.unread,
  ]).toEqual([1, 2]);
  await site.editUser(bob.id, { isAdmin: 0, isEmployee: 1 });
  expect(await bob.items('/notices')).toEqual([]);
});

test('with the mail server down the notice is in the inbox, and the mail follows when it is back', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  const site = await openSite({
    mailer: smtpMailer(smtpOptions(`smtp://127.0.0.1:${port}`), 'site@example.com'),
  });
  const [worker, admin] = [await site.person(), await site.admin()];
  expect((await worker.post('/fatigue', assessment(14))).status).toBe(200);
  expect(await admin.items('/notices')).toHaveLength(1);
  await expect
    .poll(() => site.rows('mailOutbox'))
    .toMatchObject([{ attempts: 1, dueAt: site.clock.now() + 1000 }]);

  const smtp = await startSmtp(port);
  onTestFinished(smtp.close);
  site.advance(1000);
  await expect.poll(() => smtp.received).toMatchObject([{ to: [admin.email] }]);
});

test('an address that the mail server refuses is tried again alone, and the other admins are mailed once', async () => {
  const site = await openSite();
  const [worker, refused, other] = [await site.person(), await site.admin(), await site.admin()];
  const send = site.mailbox.send.bind(site.mailbox);
  site.mailbox.send = (mail) => (mail.to === refused.email ? Promise.reject(new Error('full')) : send(mail));
  await worker.post('/fatigue', assessment(14));
  await expect
    .poll(() => site.rows('mailOutbox'))
    .toMatchObject([{ userId: refused.id, dueAt: site.clock.now() + 1000 }]);

  site.mailbox.send = send;
  site.advance(1000);
  await expect.poll(() => site.rows('mailOutbox')).toEqual([]);
  expect([refused, other].map(({ email }) => site.mailbox.read(email).length)).toEqual([1, 1]);
});

test('a server killed just after it answered loses neither the notice nor the mail', async () => {
  const now = new Date().toISOString();
  const before = await openSite({ now });
  const [worker, admin] = [await before.person(), await before.admin()];
  await before.app.close();

  const server = await startServe(
    before.database,
    `smtp://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`,
  );
  const headers = { authorization: `Bearer ${worker.token}`, 'content-type': 'application/json' };
  const { status } = await fetch(`${server.url}/fatigue`, {
    method: 'POST',
    headers,
    body: JSON.stringify(assessment(14)),
  });
  await server.kill();
  expect(status).toBe(200);

  const after = await openSite({ database: before.database, now });
  after.advance(2 * MINUTE);
  expect(await after.client(admin.token).items('/notices')).toMatchObject([{ kind: 'fatigue_high' }]);
  await expect.poll(() => after.mailbox.read(admin.email)).toHaveLength(1);
}, 60_000);
