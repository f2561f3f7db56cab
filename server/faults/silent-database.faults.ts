import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { caller, startServe } from '../test/process';

test('a database that goes silent without closing its connections also gives a 503, until it answers again', async () => {
  const cluster = await startPostgres();
  onTestFinished(() => cluster.remove());
  const database = new URL(cluster.url);
  const port = Number(database.port);
  let silent = false;
  const relay = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      from
        .on('data', (bytes) => silent || to.write(bytes))
        .on('error', () => {})
        .on('close', () => to.destroy());
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  database.port = String((relay.address() as AddressInfo).port);

  const { url } = await startServe(database.href);
  const health = async () => (await caller(url).get('/health')).status;
  expect(await health()).toBe(200);
  silent = true;
  expect(await health()).toBe(503);
  silent = false;
  await expect.poll(health, { timeout: 30_000 }).toBe(200);
});
