import type { Statement } from './query';
import { StoreUnavailable, type Store } from './store';

export interface Changes {
  writes: Statement<unknown>[];
  topics: string[];
}

/** Resolves once all of it is on disk. After any failure but `StoreUnavailable`, none of it is. */
export type Commit = (changes: Changes) => Promise<void>;

interface Job extends Changes {
  resolve(): void;
  reject(error: unknown): void;
}

// A commit that is stuck on a locked row or a silent connection must not hold up the gate.
const PATIENCE = 100;

export function commitThrough(write: Store['write']): Commit {
  return ({ writes, topics }) =>
    write(async (db) => {
      writes.forEach(db.defer);
      topics.forEach(db.wake);
    });
}

/** What arrives while one commit is under way shares the next. A lone write goes at once. */
export function sharingCommits(commit: Commit): Commit {
  const waiting: Job[] = [];
  let busy = false;

  async function settle(jobs: Job[]): Promise<void> {
    try {
      await commit({
        writes: jobs.flatMap(({ writes }) => writes),
        topics: jobs.flatMap(({ topics }) => topics),
      });
      for (const job of jobs) job.resolve();
    } catch (error) {
      // Tried one by one, only the write at fault fails.
      if (jobs.length > 1 && !(error instanceof StoreUnavailable))
        await Promise.all(jobs.map((job) => settle([job])));
      else for (const job of jobs) job.reject(error);
    }
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await new Promise((moveOn) => {
        const timer = setTimeout(moveOn, PATIENCE);
        void settle(waiting.splice(0)).then(() => moveOn(clearTimeout(timer)));
      });
    }
    busy = false;
  }

  return ({ writes, topics }) =>
    new Promise((resolve, reject) => {
      waiting.push({ writes, topics, resolve, reject });
      if (!busy) setImmediate(drain);
      busy = true;
    });
}
