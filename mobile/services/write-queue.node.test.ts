import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { assessment, declaration } from '../../server/test/answers';
import { openSite, type TestPerson, type TestSite } from '../../server/test/site';
import { WriteQueue, type QueuedWrite, type WriteRequest } from './write-queue';

const faults = [
  'none',
  'dropped',
  'reply lost',
  '500',
  '429',
  '401',
  'killed before',
  'killed after',
  'disk fails',
] as const;

/** The real queue and the real server, with a link and a disk between them that fail to order. */
function unreliablePhone(site: TestSite, worker: TestPerson, planned: (typeof faults)[number][]) {
  const disk = new Map<string, string>();
  let diskFails = false;
  let inFlight = 0;
  let overlapped = false;
  const onDisk = (): QueuedWrite[] => [...disk.values()].map((text) => JSON.parse(text)).reverse();

  async function send({ method, url, data, headers }) {
    expect(disk.has(headers['Idempotency-Key'])).toBe(true);
    const fault = planned.shift() ?? 'none';
    if (Number(fault)) return { error: { status: Number(fault), code: 'fault' } };
    if (fault === 'killed before') restart();
    if (fault === 'dropped' || fault === 'killed before')
      return { error: { status: 0, code: 'no_connection' } };

    overlapped ||= inFlight++ > 0;
    const { status, body } = await worker.call(method, url, data, headers);
    inFlight--;
    diskFails = fault === 'disk fails';
    if (fault === 'killed after') restart();
    if (fault === 'reply lost') return { error: { status: 0, code: 'no_connection' } };
    return status < 300 ? { data: body } : { error: { ...body, status } };
  }

  function start() {
    const parts = {
      send,
      now: () => site.clock.now(),
      newKey: randomUUID,
      onChange() {},
      async onDelivered() {},
      disk: {
        save: async (write: QueuedWrite) => void disk.set(write.key, JSON.stringify(write)),
        async remove({ key }: QueuedWrite) {
          if (diskFails) throw new Error('Disk failed');
          disk.delete(key);
        },
      },
    };
    return new WriteQueue(parts as never, onDisk());
  }
  let queue = start();
  function restart() {
    queue.stop();
    queue = start();
  }

  async function settle() {
    while (onDisk().some(({ refusal }) => !refusal)) {
      queue.drain();
      await nextTurn();
    }
  }
  return { queue: () => queue, onDisk, settle, overlapped: () => overlapped };
}

const filing = (note: string): WriteRequest => ({
  kind: 'declaration',
  method: 'POST',
  url: '/declarations',
  body: declaration({ note }),
});
const fatigue = (score: number): WriteRequest => ({
  kind: 'fatigue',
  method: 'POST',
  url: '/fatigue',
  body: assessment(score),
});

test('under dropped requests, lost replies, 5xx, 429, 401 and restarts, each write lands once, in order', async () => {
  const site = await openSite();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 6 }),
      fc.array(fc.constantFrom(...faults), { maxLength: 20 }),
      async (drainsAfter, planned) => {
        const worker = await site.person();
        const phone = unreliablePhone(site, worker, [...planned]);
        for (const [index, drains] of drainsAfter.entries()) {
          await phone.queue().add(filing(`write ${index}`));
          if (drains) phone.queue().drain();
          await nextTurn();
        }
        await phone.settle();
        phone.queue().stop();

        const stored = (await site.rows('declarations'))
          .filter(({ userId }) => userId === worker.id)
          .sort((a, b) => a.revision - b.revision);
        expect(stored.map(({ note }) => note)).toEqual(drainsAfter.map((_, index) => `write ${index}`));
        expect([phone.onDisk(), phone.overlapped()]).toEqual([[], false]);
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});

test('a refused write keeps its content and reason, the queue moves on, and a lost reply uses no daily limit', async () => {
  const site = await openSite();
  const worker = await site.person();
  const phone = unreliablePhone(site, worker, ['reply lost', 'reply lost']);
  await Promise.all(
    [fatigue(1), fatigue(2), fatigue(3), fatigue(4), filing('after')].map((write) =>
      phone.queue().add(write),
    ),
  );
  site.advance(90_000);
  await phone.settle();
  expect(phone.onDisk()).toMatchObject([{ body: assessment(4), refusal: { code: 'daily_limit' } }]);
  expect(await worker.items('/fatigue')).toMatchObject(
    [3, 2, 1].map((score) => ({ score, submittedAt: '2027-01-06T06:00:00.000Z' })),
  );
  expect(await worker.items('/declarations')).toHaveLength(1);
});

test('a clock that went back sends no negative wait', async () => {
  const site = await openSite();
  const worker = await site.person();
  const phone = unreliablePhone(site, worker, []);
  await phone.queue().add(fatigue(1));
  site.advance(-60_000);
  await phone.settle();
  expect(await worker.items('/fatigue')).toHaveLength(1);
});
