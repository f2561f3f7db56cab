import { DAY, MINUTE } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { declaration } from '../../../test/answers';
import { openSite } from '../../../test/site';

test('a declaration is due, then stands, with its note kept as typed', async () => {
  const worker = await (await openSite()).person();
  expect((await worker.get('/declarations/today')).body).toEqual({ declaration: null });
  const body = declaration({ note: `<b>O'Neil</b>; drop table users; $1 😀` });
  const filed = (await worker.post('/declarations', body)).body;
  expect(filed).toMatchObject({
    ...body,
    date: '2027-01-06',
    outcome: 'cleared',
    submittedAt: '2027-01-06T06:00:00.000Z',
  });
  expect((await worker.get('/declarations/today')).body).toEqual({ declaration: filed });
});

const { answers } = declaration();
test.each([
  ['no answers', { answers: [] }, 'answers: Answer the question "fever"'],
  ['a missing answer', { answers: answers.slice(0, -1) }, 'answers: Answer the question "fit_for_duty"'],
  [
    'a repeated answer',
    { answers: [...answers, { questionId: 'fever', value: true }] },
    'answers: "fever" is given twice',
  ],
  [
    'an unknown question',
    { answers: [...answers, { questionId: 'mood', value: true }] },
    'answers: There is no question "mood"',
  ],
  [
    'text for Yes',
    { answers: [{ questionId: 'fever', value: 'yes' }, ...answers.slice(1)] },
    'answers: The answer to "fever" is of the wrong kind',
  ],
  ['a long note', declaration({ note: 'x'.repeat(1001) }), 'answers.7.value: Use at most 1000 characters'],
  ['a negative wait', { answers, waitedSeconds: -1 }, 'waitedSeconds: Use 0 or more'],
])('%s is refused by name', async (_, body, message) => {
  const site = await openSite();
  expect(await (await site.person()).post('/declarations', body)).toMatchObject({
    status: 400,
    body: { message },
  });
  expect(await site.rows('declarations')).toEqual([]);
});

test('Cleared is replaced and kept as a revision; Referred is final', async () => {
  const site = await openSite();
  const [worker, guard] = [await site.person(), await site.guard()];
  await worker.post('/declarations', declaration());
  site.advance(MINUTE);
  await worker.post('/declarations', declaration({ fever: true }));
  expect(await worker.post('/declarations', declaration())).toMatchObject({
    status: 409,
    body: { code: 'already_referred' },
  });
  expect(await worker.items('/declarations')).toMatchObject([
    { outcome: 'referred', current: true },
    { outcome: 'cleared', current: false },
  ]);
  expect((await guard.scan(await worker.code())).reason).toBe('referred');
  site.advance(DAY);
  expect((await worker.post('/declarations', declaration())).body.outcome).toBe('cleared');
});

test('a declaration that waited over 7 days is refused', async () => {
  const worker = await (await openSite()).person();
  const waited = (waitedSeconds: number) => worker.post('/declarations', { ...declaration(), waitedSeconds });
  expect((await waited(7 * 86_400)).body.date).toBe('2026-12-30');
  expect((await waited(7 * 86_400 + 1)).body.code).toBe('waited_too_long');
  expect((await waited(1e300)).body.code).toBe('waited_too_long');
});
