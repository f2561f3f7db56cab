import { expect, onTestFinished, test } from 'vitest';
import { emptyDatabase } from '../../test/database';
import { openStore } from './open';
import { insertRow, query } from './query';

const row = (id: number) => insertRow('site', { id, version: 1, settings: '{}', secret: '' });
const ids = query.selectFrom('site').select('id').orderBy('id');

async function emptyStore() {
  const store = await openStore(await emptyDatabase());
  onTestFinished(() => store.close());
  return store;
}

test('a write that fails is undone, and takes none of its neighbours with it', async () => {
  const store = await emptyStore();
  const woken: string[] = [];
  for (const topic of ['1', '2', '3']) store.wakeUps.on(topic, () => woken.push(topic));
  const results = await Promise.allSettled(
    [1, 2, 3].map((id) =>
      store.write(async (db) => {
        await db.run(row(id));
        db.wake(String(id));
        if (id === 2) await db.run(row(id));
      }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await store.read.all(ids)).toEqual([{ id: 1 }, { id: 3 }]);
  await expect.poll(() => woken.toSorted()).toEqual(['1', '3']);
});

test('a read never sees a write that has not committed', async () => {
  const store = await emptyStore();
  const during = await store.write(async (db) => {
    await db.run(row(1));
    return store.read.all(ids);
  });
  expect([during, await store.read.all(ids)]).toEqual([[], [{ id: 1 }]]);
});

test('of optimistic writes that share a commit, one that fails leaves nothing, and the others are kept', async () => {
  const store = await emptyStore();
  const woken: string[] = [];
  for (const topic of ['1', '2', '3']) store.wakeUps.on(topic, () => woken.push(topic));
  await store.write((db) => db.run(row(20)));
  const results = await Promise.allSettled(
    [1, 2, 3].map((id) =>
      store.writeOptimistically(async (db) => {
        db.defer(row(id));
        db.defer(row(10 * id));
        db.wake(String(id));
      }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await store.read.all(ids)).map(({ id }) => id)).toEqual([1, 3, 10, 20, 30]);
  await expect.poll(() => woken.toSorted()).toEqual(['1', '3']);
});

test('an optimistic write reads back what it wrote, and writes it once', async () => {
  const store = await emptyStore();
  const seen = await store.writeOptimistically((db) => {
    db.defer(row(1));
    return db.all(ids);
  });
  expect([seen, await store.read.all(ids)]).toEqual([[{ id: 1 }], [{ id: 1 }]]);
});

test('deferred text is stored as typed, and half an emoji fails nothing', async () => {
  const store = await emptyStore();
  const typed = `"quoted" \\u0000 \\ ' \n {} ñ 😴`;
  await store.writeOptimistically(async (db) =>
    db.defer(insertRow('site', { id: 1, version: 1, settings: typed, secret: 'cut \ud83d' })),
  );
  expect(await store.read.first(query.selectFrom('site').selectAll())).toMatchObject({
    settings: typed,
    secret: expect.stringMatching(/^cut \uFFFD+$/),
  });
});
