import { expect, test } from 'vitest';
import { declaration } from '../../../test/answers';
import { allPages, openSite } from '../../../test/site';

test('pages of 30 neither repeat nor drop records that share an instant, and hold nobody else’s', async () => {
  const site = await openSite();
  const [worker, other, guard] = [await site.person(), await site.person(), await site.guard()];
  const made = [];
  for (let round = 0; round < 35; round++) {
    made.unshift((await worker.post('/declarations', declaration())).body.id);
    made.unshift((await guard.scan(await worker.code())).id);
  }
  const pages = await allPages(worker, '/activity?type=&month=');
  expect(pages.map((page) => page.length)).toEqual([30, 30, 10]);
  expect(pages.flat().map(({ id }) => id)).toEqual(made);
  expect(await other.items('/activity')).toEqual([]);
});

test('it filters by type, and by the site’s month', async () => {
  const site = await openSite({ timeZone: 'America/Santiago', now: '2027-02-01T02:59:59Z' });
  const [worker, guard] = [await site.person(), await site.guard()];
  await worker.post('/declarations', declaration());
  site.at('2027-02-01T03:00:00Z');
  await guard.scan(await worker.code());
  const denial = {
    type: 'access',
    result: 'denied',
    direction: 'entry',
    reason: 'no_declaration_today',
    title: 'Main gate',
  };
  expect(await worker.items('/activity?month=2027-01')).toMatchObject([
    { type: 'declaration', result: 'cleared' },
  ]);
  expect(await worker.items('/activity?month=2027-02')).toMatchObject([denial]);
  expect(await worker.items('/activity?type=access')).toMatchObject([denial]);
  expect(await worker.items('/activity?type=access&month=2027-01')).toEqual([]);
});
