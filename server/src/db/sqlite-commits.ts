import type Database from 'better-sqlite3';
import type { EventEmitter } from 'node:events';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { LimitFunction } from 'p-limit';
import { toStatement } from './query';
import { isBusy, LONGEST_WAIT } from './sqlite-connection';
import { runnerOn } from './sqlite-statements';
import { dbOver, StoreUnavailable, type Store, type Transaction } from './store';

const LARGE_GROUP = 64;

interface Job {
  work: (tx: Transaction) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** SQLite's own way of waiting would hold up every read too. */
async function beginWriting(connection: Database.Database): Promise<void> {
  for (const giveUpAt = Date.now() + LONGEST_WAIT; Date.now() < giveUpAt; await sleep(2)) {
    try {
      return void connection.exec('begin immediate');
    } catch (error) {
      if (!isBusy(error as NodeJS.ErrnoException)) throw error;
    }
  }
  throw new StoreUnavailable('Another program is holding the database');
}

/**
 * Writes that arrive together share one commit, and so one fsync. Each runs alone in its
 * own savepoint, and none is answered until the commit is on disk.
 */
export function groupCommit(
  connection: Database.Database,
  wakeUps: EventEmitter,
  inTurn: LimitFunction,
): Store['write'] {
  const execute = runnerOn(connection);
  const { all, first, run } = dbOver(async (statement) => execute(statement));
  const defer: Transaction['defer'] = (write) => void execute(toStatement(write));
  const savepoint = connection.prepare('savepoint job');
  const release = connection.prepare('release job');
  const waiting: Job[] = [];
  let busy = false;

  /** Gives what to do once the commit has succeeded. */
  async function runJob(job: Job): Promise<() => void> {
    const topics: string[] = [];
    savepoint.run();
    try {
      // SQLite has one writer at a time, so every lock is already held.
      const result = await job.work({
        all,
        first,
        run,
        defer,
        lock: () => {},
        wake: (topic) => topics.push(topic),
      });
      release.run();
      return () => {
        job.resolve(result);
        for (const topic of topics) wakeUps.emit(topic);
      };
    } catch (error) {
      // A full disk or an I/O error ends the whole transaction.
      if (!connection.inTransaction) throw error;
      connection.exec('rollback to job; release job');
      return () => job.reject(error);
    }
  }

  /** A commit has a fixed cost, so it holds back for as long as each turn brings more. No timer: a lone write goes at once. */
  async function gather(): Promise<void> {
    for (let seen = 0; waiting.length > seen && waiting.length < LARGE_GROUP; await nextTurn())
      seen = waiting.length;
  }

  async function commit(jobs: Job[]): Promise<void> {
    try {
      await beginWriting(connection);
      const answers: (() => void)[] = [];
      for (const job of jobs) answers.push(await runJob(job));
      connection.exec('commit');
      for (const answer of answers) answer();
    } catch (error) {
      if (connection.inTransaction) connection.exec('rollback');
      for (const job of jobs) job.reject(error);
    }
  }

  async function commitWaiting(): Promise<void> {
    await gather();
    await inTurn(() => commit(waiting.splice(0)));
    busy = waiting.length > 0;
    if (busy) setImmediate(commitWaiting);
  }

  return <Result>(work: (tx: Transaction) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve: resolve as Job['resolve'], reject });
      if (!busy) setImmediate(commitWaiting);
      busy = true;
    });
}
