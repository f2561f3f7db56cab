import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Statement } from './query';
import { isBusy } from './sqlite-connection';
import type { ThreadFailure } from './sqlite-thread';
import { StoreUnavailable } from './store';

/** The built command lies as deep in its package as this file does. */
const script = new URL('../../dist/db/sqlite-thread.js', import.meta.url);

/** Commits on a thread of its own, so that the next calls are judged while the disk takes the last. One commit at a time. */
export class Committer {
  private thread: Worker | undefined;

  constructor(private readonly file: string) {}

  async commit(writes: Statement<unknown>[]): Promise<void> {
    this.thread ??= this.start();
    this.thread.postMessage(writes.map(({ name, sql, parameters }) => ({ name, sql, parameters })));
    const [failure] = (await once(this.thread, 'message').catch((cause: Error) => {
      throw new StoreUnavailable(`The commit thread stopped: ${cause.message}`, { cause });
    })) as [ThreadFailure | null];
    if (!failure) return;
    throw isBusy(failure) ? new StoreUnavailable(failure.message) : new Error(failure.message);
  }

  async close(): Promise<void> {
    await this.thread?.terminate();
  }

  private start(): Worker {
    // It makes little garbage, so a small nursery saves memory at no cost.
    const resourceLimits = { maxYoungGenerationSizeMb: 3 };
    const thread = new Worker(script, { workerData: this.file, execArgv: [], resourceLimits });
    // Only a wait for its answer keeps the process alive.
    thread.unref();
    return thread.once('error', () => (this.thread = undefined));
  }
}
