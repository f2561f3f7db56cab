import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { declaration } from '../test/answers';
import { everyRow, scratchFolder } from '../test/database';
import { caller, startServe } from '../test/process';
import { atOnce, openSite } from '../test/site';

const ROUNDS = 20;

test.each(['SQLite', 'PostgreSQL'])(
  `%s: ${ROUNDS} kills under load lose no acknowledged write, and a repeat adds none`,
  async (engine) => {
    const cluster = engine === 'PostgreSQL' ? await startPostgres() : undefined;
    onTestFinished(() => cluster?.remove());
    const database = cluster?.url ?? join(scratchFolder(), 'site.sqlite');
    const setUp = await openSite({ database, now: new Date().toISOString() });
    const people = await atOnce(16, () => setUp.person({ roles: ['employee', 'guard'] }));
    await setUp.app.close();

    const acknowledged = new Set<string>();
    // As a phone does, each caller repeats the write that it heard nothing of.
    const unanswered = new Map<string, [string, object, string]>();
    for (let round = 0; round <= ROUNDS; round++) {
      const { url, kill } = await startServe(database);
      const before = acknowledged.size;
      const writers = people.map(async ({ token, employeeNo }) => {
        const writes = [
          ['/scan', { employeeNo, checkpoint: 'Main gate' }],
          ['/declarations', declaration()],
          ['/tickets', { subject: 'a', body: 'b' }],
        ] as const;
        for (let turn = round; round < ROUNDS || unanswered.has(token); turn++) {
          const write = unanswered.get(token) ?? [...writes[turn % 3], randomUUID()];
          unanswered.set(token, write);
          const reply = await caller(url, token)
            .post(...write)
            .catch(() => null);
          if (!reply) return;
          expect(reply.status).toBe(200);
          acknowledged.add(reply.body.id);
          unanswered.delete(token);
        }
      });
      if (round === ROUNDS) await Promise.all(writers);
      else
        await expect
          .poll(() => acknowledged.size, { interval: 5, timeout: 20_000 })
          .toBeGreaterThan(before + 30);
      await sleep((round * 37) % 200);
      await kill('SIGKILL');
      await Promise.all(writers);
      // Now and then the database goes down with it.
      if (cluster && round % 5 === 4) [cluster.stop, cluster.start].forEach((step) => step());
    }

    const { accessEvents, declarations, tickets } = await everyRow(database);
    const stored = [...accessEvents, ...declarations, ...tickets].map((row) => JSON.parse(row).id);
    expect(stored.sort()).toEqual([...acknowledged].sort());
    console.log(`${engine}: ${stored.length} writes`);
  },
);
