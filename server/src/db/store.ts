import type { EventEmitter } from 'node:events';
import { toStatement, type Runnable, type Statement } from './query';
import type { Tables } from './schema';

export interface Db {
  all<Row>(runnable: Runnable<Row>): Promise<Row[]>;
  first<Row>(runnable: Runnable<Row>): Promise<Row | undefined>;
  /** Gives the number of rows changed. */
  run(runnable: Runnable<unknown>): Promise<number>;
}

export interface Transaction extends Db {
  /** A write that is not waited for. Those in a row may run in any order, so they must not touch the same row. */
  defer(write: Runnable<unknown>): void;
  /** Later statements wait until no other transaction holds `name`, on any server. Held until the end. */
  lock(name: string): void;
  /** Emits `topic` on every server's `wakeUps` once this transaction has committed. */
  wake(topic: string): void;
}

export interface TableRows {
  table: keyof Tables;
  rows: object[];
}

export interface Store {
  /** Sees committed data only. */
  read: Db;
  /** Resolves once the work is on disk; undoes all of it if it throws. Other writes may wait for it, so await nothing slow inside. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** The same, but quicker in a crowd. Its locks may be left out, so a unique index must catch each of its races. */
  writeOptimistically: Store['write'];
  /** Every row of these tables as they stood at one instant, a batch at a time. */
  snapshot(tables: (keyof Tables)[]): AsyncIterable<TableRows>;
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

/** Whether a statement broke a unique index. */
export function isDuplicate(error: unknown): boolean {
  return /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test((error as { code?: string }).code ?? '');
}
