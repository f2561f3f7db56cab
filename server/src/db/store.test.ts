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
