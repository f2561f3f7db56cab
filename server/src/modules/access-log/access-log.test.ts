import { DAY } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { declaration } from '../../../test/answers';
import { allPages, atOnce, openSite } from '../../../test/site';

async function staffedSite() {
  const site = await openSite({ timeZone: 'America/Santiago' });
  const [ana, ben, guard, admin] = [
    await site.person({ fullName: 'Ana Muñoz' }),
    await site.person(),
    await site.guard(),
    await site.admin(),
  ];
  await admin.patch('/admin/settings', { checkpoints: ['Main gate', 'Plant'] });
  await ana.post('/declarations', declaration());
  return { site, ana, ben, guard, admin };
}

test('the log filters by the site’s day, person, checkpoint and result', async () => {
  const { site, ana, ben, guard, admin } = await staffedSite();
  const first = await guard.scan(await ana.code());
  const second = await guard.scan(await ben.code(), { checkpoint: 'Plant' });
  site.at('2027-01-07T03:00:00Z');
  const third = await guard.scan(await ana.code(), { checkpoint: 'Plant' });
  const log = (filter: string) => admin.items(`/admin/access-events?${filter}`);
  expect(await log('')).toEqual([third, second, first]);
  expect(await log('date=2027-01-06')).toEqual([second, first]);
  expect(await log(`userId=${ana.id}&checkpoint=Plant`)).toEqual([third]);
  expect(await log('result=denied&checkpoint=Plant&date=2027-01-06')).toEqual([second]);
  expect(await log('result=allowed')).toEqual([first]);
  expect([await guard.items('/scans'), await (await site.guard()).items('/scans')]).toEqual([
    [third, second, first],
    [],
  ]);
});

test('the export and the pages hold every event once, across batches', async () => {
  const { ana, guard, admin } = await staffedSite();
  await guard.scan(await ana.code());
  await atOnce(520, () => guard.scan('junk'));
  const lines = (await admin.get('/admin/access-events/export')).body.trim().split('\r\n');
  expect(lines).toHaveLength(522);
  expect(lines[1]).toBe(
    `2027-01-06,03:00,${ana.employeeNo},Ana Muñoz,Example Mining,Main gate,entry,allowed,,no,no,${guard.fullName}`,
  );
  expect(new Set((await allPages(admin, '/admin/access-events')).flat().map(({ id }) => id)).size).toBe(521);
});

test('who is inside follows passages and their corrections, not refusals', async () => {
  const { site, ana, ben, guard, admin } = await staffedSite();
  const inside = async () => (await admin.items('/admin/inside')).map(({ id }) => id);
  await guard.scan(await ana.code());
  await guard.scan(await ben.code());
  expect(await inside()).toEqual([ana.id]);

  site.advance(DAY);
  const { id } = await guard.scan(await ana.code());
  expect(await inside()).toEqual([ana.id]);
  await guard.post(`/scan/${id}/confirm`, { direction: 'exit' });
  expect(await inside()).toEqual([]);
  await guard.post(`/scan/${id}/confirm`, { direction: 'entry' });
  expect(await inside()).toEqual([ana.id]);
});

test('the board counts people by what stands today, and denials by reason', async () => {
  const { site, ana, ben, guard, admin } = await staffedSite();
  await ana.post('/declarations', declaration());
  await guard.scan(await ana.code());
  await guard.scan(await ben.code());
  await ben.post('/declarations', declaration());
  await ben.post('/declarations', declaration({ fever: true }));
  const code = await ben.code();
  for (const text of [code, code, 'junk']) await guard.scan(text);
  const denials = { expired_code: 2, credential_suspended: 0, referred: 1, no_declaration_today: 1 };
  expect((await admin.get('/admin/board')).body).toEqual({
    date: '2027-01-06',
    cleared: 1,
    referred: 1,
    inside: 1,
    denials,
  });
  site.advance(DAY);
  expect((await admin.get('/admin/board')).body).toMatchObject({
    cleared: 0,
    referred: 0,
    denials: { expired_code: 0 },
  });
});

test('people are found without regard to case or accents, and a wildcard is just text', async () => {
  const { ana, admin } = await staffedSite();
  expect(await admin.items('/admin/people?search=MUNOZ+ana')).toMatchObject([{ id: ana.id }]);
  expect(await admin.items('/admin/people?search=%25')).toEqual([]);
});
