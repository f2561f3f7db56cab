import fc from 'fast-check';
import { expect, test } from 'vitest';
import { declaration } from '../../../test/answers';
import { atOnce, openSite } from '../../../test/site';

test('whatever the order, delay and repetition of a day’s filings, a referral stands, or else the newest', async () => {
  const site = await openSite({ now: '2027-01-06T23:00:00Z' });
  const filings = fc.uniqueArray(
    fc.record({
      waitedSeconds: fc.integer({ min: 0, max: 23 * 3600 }),
      fever: fc.integer({ min: 0, max: 4 }).map((roll) => roll === 0),
    }),
    {
      selector: ({ waitedSeconds }) => waitedSeconds,
      minLength: 1,
      maxLength: 5,
    },
  );
  await fc.assert(
    fc.asyncProperty(
      filings,
      fc.array(fc.nat(), { maxLength: 4 }),
      fc.boolean(),
      async (day, repeats, racing) => {
        const worker = await site.person();
        const arrivals = [...repeats.map((pick) => day[pick % day.length]), ...day];
        const send = ({ fever, waitedSeconds }) =>
          worker.post(
            '/declarations',
            { ...declaration({ fever, note: `n${waitedSeconds}` }), waitedSeconds },
            `k${waitedSeconds}`,
          );
        if (racing) await Promise.all(arrivals.map(send));
        else for (const filing of arrivals) await send(filing);

        const [{ declaration: standing }, kept] = [
          (await worker.get('/declarations/today')).body,
          await worker.items('/declarations'),
        ];
        expect(new Set(kept.map(({ filingKey }) => filingKey)).size).toBe(kept.length);
        expect(kept.filter(({ current }) => current)).toEqual([standing]);
        if (day.some(({ fever }) => fever))
          expect(kept.filter(({ outcome }) => outcome === 'referred')).toEqual([standing]);
        else
          expect([kept.length, standing.filingKey]).toEqual([
            day.length,
            `k${Math.min(...day.map(({ waitedSeconds }) => waitedSeconds))}`,
          ]);
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});

test('Cleared racing Referred ends Referred', async () => {
  const site = await openSite();
  const guard = await site.guard();
  for (let position = 0; position < 8; position++) {
    const worker = await site.person();
    await atOnce(8, (index) => worker.post('/declarations', declaration({ fever: index === position })));
    expect((await guard.scan(await worker.code())).reason).toBe('referred');
  }
});

test('40 declarations by one person at once are all kept, each as a revision of its own', async () => {
  const site = await openSite();
  const worker = await site.person();
  const replies = await atOnce(40, () => worker.post('/declarations', declaration()));
  expect(replies.map(({ status }) => status)).toEqual(Array(40).fill(200));
  expect(new Set((await site.rows('declarations')).map(({ revision }) => revision)).size).toBe(40);
});

test.each([
  ['still 6 January there', '2027-01-06T23:00:00Z', '2027-01-07T00:30:00Z', null],
  ['23:55 to 00:05', '2027-01-07T02:55:00Z', '2027-01-07T03:05:00Z', 'no_declaration_today'],
  ['into a day with no midnight', '2027-09-05T03:59:59Z', '2027-09-05T04:00:00Z', 'no_declaration_today'],
  ['all of a 23-hour day', '2027-09-05T04:00:00Z', '2027-09-06T02:59:59Z', null],
  ['past a 23-hour day', '2027-09-05T04:00:00Z', '2027-09-06T03:00:00Z', 'no_declaration_today'],
  ['all of a 25-hour day', '2027-04-03T03:00:00Z', '2027-04-04T03:59:59Z', null],
  ['past a 25-hour day', '2027-04-03T03:00:00Z', '2027-04-04T04:00:00Z', 'no_declaration_today'],
])('in Santiago, declared then scanned: %s', async (_, now, scannedAt, reason) => {
  const site = await openSite({ timeZone: 'America/Santiago', now });
  const [worker, guard] = [await site.person(), await site.guard()];
  await worker.post('/declarations', declaration());
  site.at(scannedAt);
  expect((await guard.scan(await worker.code())).reason).toBe(reason);
});

test('a referral tells admins and is flagged while the person is inside; closing it overrides nothing', async () => {
  const site = await openSite();
  const [worker, guard, admin] = [await site.person(), await site.guard(), await site.admin()];
  await worker.post('/declarations', declaration());
  await guard.scan(await worker.code());
  const body = declaration({ stomach: true, note: 'Since lunch' });
  const { id } = (await worker.post('/declarations', body)).body;
  expect(await admin.items('/notices')).toMatchObject([{ kind: 'declaration_referred', subjectId: id }]);
  expect(await admin.items('/admin/follow-ups')).toMatchObject([
    { id, kind: 'declaration_referred', mayBeOnSite: true },
  ]);
  expect((await admin.post(`/admin/follow-ups/${id}/answers`)).body.declaration).toEqual(body.answers);

  await admin.patch(`/admin/follow-ups/${id}`, { status: 'closed', action: 'Sent home' });
  expect((await guard.scan(await worker.code(), { direction: 'exit' })).reason).toBe('referred');
  expect((await admin.get(`/admin/follow-ups/${id}`)).body.mayBeOnSite).toBe(false);
});
