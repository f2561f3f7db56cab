import { DAY, HOUR, MINUTE } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { assessment } from '../../../test/answers';
import { atOnce, openSite } from '../../../test/site';

test('the server works out the score and level itself', async () => {
  const worker = await (await openSite()).person();
  const { body } = await worker.post('/fatigue', { answers: [3, 3, 3, 3, 2], score: 0, level: 'low' });
  expect(body).toMatchObject({
    answers: [3, 3, 3, 3, 2],
    score: 14,
    level: 'high',
    submittedAt: '2027-01-06T06:00:00.000Z',
  });
  expect(await worker.items('/fatigue')).toEqual([body]);
  expect(await worker.items('/activity?type=fatigue')).toMatchObject([{ id: body.id, result: 'high' }]);
});

test('anything but five integers from 0 to 4 is refused', async () => {
  const site = await openSite();
  const worker = await site.person();
  const wrong = [
    undefined,
    '11111',
    [],
    [1, 1, 1, 1],
    [1, 1, 1, 1, 1, 1],
    ...[5, -1, 1.5, '1', null, true].map((last) => [1, 1, 1, 1, last]),
  ];
  for (const answers of wrong)
    expect((await worker.post('/fatigue', { answers })).status, String(answers)).toBe(400);
  expect(await site.rows('fatigueResults')).toEqual([]);
});

test('20 submissions at once store 3, and the refused ones tell nobody', async () => {
  const site = await openSite();
  const [worker, admin] = [await site.person(), await site.admin()];
  const replies = await atOnce(20, () => worker.post('/fatigue', assessment(20)));
  expect(replies.filter(({ body }) => body.code === 'daily_limit').map(({ status }) => status)).toEqual(
    Array(17).fill(409),
  );
  expect(await site.rows('fatigueResults')).toHaveLength(3);
  expect(await admin.items('/notices')).toHaveLength(3);
});

test('the limit is by the site’s day of completion', async () => {
  const site = await openSite({ timeZone: 'America/Santiago', now: '2027-01-06T23:00:00Z' });
  const worker = await site.person();
  await atOnce(3, () => worker.post('/fatigue', assessment(1)));
  site.at('2027-01-07T02:59:59Z');
  expect((await worker.post('/fatigue', assessment(1))).status).toBe(409);
  site.at('2027-01-07T03:00:00Z');
  expect((await worker.post('/fatigue', { ...assessment(1), waitedSeconds: 60 })).status).toBe(409);
  expect((await worker.post('/fatigue', assessment(1))).body.date).toBe('2027-01-07');
});

test('history is the last 30, newest first', async () => {
  const site = await openSite();
  const worker = await site.person();
  const ids = [];
  for (let count = 0; count < 31; count++, site.advance(12 * HOUR))
    ids.unshift((await worker.post('/fatigue', assessment(count % 10))).body.id);
  expect((await worker.items('/fatigue')).map(({ id }) => id)).toEqual(ids.slice(0, 30));
});

test('new thresholds grade the next result and regrade none', async () => {
  const site = await openSite();
  const [worker, admin] = [await site.person(), await site.admin()];
  await worker.post('/fatigue', assessment(10));
  await admin.patch('/admin/settings', { fatigueModerateMin: 5, fatigueHighMin: 10 });
  await worker.post('/fatigue', assessment(10));
  expect(await worker.items('/fatigue')).toMatchObject([
    { level: 'high', fatigueHighMin: 10 },
    { level: 'moderate', fatigueHighMin: 14 },
  ]);
});

test('thresholds are whole numbers with 1 ≤ moderate < high ≤ 20, also when two admins race', async () => {
  const admin = await (await openSite()).admin();
  for (const change of [
    { fatigueModerateMin: 0 },
    { fatigueModerateMin: 14 },
    { fatigueHighMin: 8 },
    { fatigueHighMin: 21 },
    { fatigueHighMin: 14.5 },
  ]) {
    expect((await admin.patch('/admin/settings', change)).status).toBe(400);
  }
  const racing = await Promise.all(
    [{ fatigueModerateMin: 12 }, { fatigueHighMin: 10 }].map((change) =>
      admin.patch('/admin/settings', change),
    ),
  );
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('the overview counts 30 days by level, and finds repeats and the median wait', async () => {
  const site = await openSite({ now: '2026-12-07T06:00:00Z' });
  const [ana, ben, admin] = [await site.person(), await site.person(), await site.admin()];
  await ben.post('/fatigue', assessment(20));
  site.advance(29 * DAY);
  await ana.post('/fatigue', assessment(9));
  site.advance(DAY);
  for (const [worker, minutes] of [
    [ana, 2],
    [ana, 5],
    [ben, 0],
  ] as const) {
    const { id } = (await worker.post('/fatigue', assessment(15))).body;
    site.advance(minutes * MINUTE);
    if (minutes) await admin.patch(`/admin/follow-ups/${id}`, { status: 'acknowledged' });
  }
  const { days, countByScore, ...rest } = (await admin.get('/admin/fatigue')).body;
  expect([days.length, days[0], ...days.slice(-2)]).toEqual([
    30,
    { date: '2026-12-08', low: 0, moderate: 0, high: 0 },
    { date: '2027-01-05', low: 0, moderate: 1, high: 0 },
    { date: '2027-01-06', low: 0, moderate: 0, high: 3 },
  ]);
  expect([countByScore[9], countByScore[15], countByScore[20]]).toEqual([1, 3, 0]);
  expect(rest).toMatchObject({
    repeatedHigh: [{ person: { id: ana.id }, count: 2 }],
    medianSecondsToAcknowledge: 210,
  });
});

test('the export keeps formula-like text as text, and is audited', async () => {
  const site = await openSite({ timeZone: 'America/Santiago' });
  const [worker, admin] = [
    await site.person({ fullName: '=HYPERLINK("x")', company: '@a;=1', employeeNo: '00417' }),
    await site.admin(),
  ];
  await worker.post('/fatigue', assessment(7));
  expect((await admin.get('/admin/fatigue/export')).body.split('\r\n')).toEqual([
    '\uFEFFDate,Time,Employee number,Name,Company,Score,Level',
    `2027-01-06,03:00,00417,"'=HYPERLINK(""x"")","'@a;=1",7,low`,
    '',
  ]);
  expect(await admin.items('/admin/audit')).toMatchObject([
    { action: 'fatigue_exported', actor: admin.fullName },
  ]);
});
