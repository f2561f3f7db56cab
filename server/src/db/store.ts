import type { EventEmitter } from 'node:events';
import { toStatement, type Runnable, type Statement } from './query';

export interface Db {
  all<Row>(runnable: Runnable<Row>): Promise<Row[]>;
  first<Row>(runnable: Runnable<Row>): Promise<Row | undefined>;
  /** Gives the number of rows changed. */
  run(runnable: Runnable<unknown>): Promise<number>;
}

export interface Transaction extends Db {
  /** Later statements wait until no other transaction holds `name`, on any server. Held until the end. */
  lock(name: string): void;
  /** Emits `topic` on every server's `wakeUps` once this transaction has committed. */
  wake(topic: string): void;
}

export interface Store {
  /** Sees committed data only. */
  read: Db;
  /** Resolves once the work is on disk; undoes all of it if it throws. Await only `tx` inside. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  wakeUps: EventEmitter;
  close(): Promise<void>;
}

export type Execute = (statement: Statement<unknown>) => Promise<{ rows: unknown[]; changed: number }>;

export function dbOver(execute: Execute): Db {
  return {
    all: async <Row>(runnable: Runnable<Row>) => (await execute(toStatement(runnable))).rows as Row[],
    first: async <Row>(runnable: Runnable<Row>) =>
      (await execute(toStatement(runnable))).rows[0] as Row | undefined,
    run: async (runnable) => (await execute(toStatement(runnable))).changed,
  };
}

/** The database cannot be reached; the same call may succeed later. */
export class StoreUnavailable extends Error {}
