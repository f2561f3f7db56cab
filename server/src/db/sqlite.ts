import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { EventEmitter } from 'node:events';
import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { rowsAtOnce } from './bulk';
import { migrate } from './migrate';
import { toStatement } from './query';
import { groupReads, runnerOn } from './sqlite-statements';
import { dbOver, StoreUnavailable, type Store, type TableRows, type Transaction } from './store';

export const IN_MEMORY = ':memory:';

/** For a command in another process, such as an import, to finish its write. */
const LONGEST_WAIT = 60_000;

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
      if (!(error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
    }
  }
  throw new StoreUnavailable('Another program is holding the database');
}

/**
 * Writes that arrive together share one commit, and so one fsync. Each runs alone in its
 * own savepoint, and none is answered until the commit is on disk.
 */
function groupCommit(connection: Database.Database, wakeUps: EventEmitter): Store['write'] {
  const execute = runnerOn(connection);
  const { all, first, run } = dbOver(async (statement) => execute(statement));
  const defer: Transaction['defer'] = (write) => void execute(toStatement(write));
  const savepoint = connection.prepare('savepoint job');
  const release = connection.prepare('release job');
  let waiting: Job[] = [];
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

  async function commitWaiting(): Promise<void> {
    const jobs = waiting;
    waiting = [];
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

async function* snapshot(file: string, tables: TableRows['table'][]): AsyncGenerator<TableRows> {
  const connection = new Database(file, { readonly: true });
  try {
    connection.exec('begin');
    for (const table of tables) {
      let rows: object[] = [];
      for (const row of connection.prepare<[], object>(`select * from "${table}"`).iterate()) {
        if (rows.push(row) < rowsAtOnce(table)) continue;
        yield { table, rows };
        rows = [];
      }
      if (rows.length > 0) yield { table, rows };
    }
  } finally {
    connection.close();
  }
}

/** SQLite gives its log files the same permissions. */
function makePrivate(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // Closing a file drops this process's locks on it, so one that exists is not opened.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  chmodSync(file, 0o600);
}

export async function openSqlite(file: string, version: number): Promise<Store> {
  if (file !== IN_MEMORY) makePrivate(file);
  const writer = new Database(file, { timeout: LONGEST_WAIT });
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  // A page that many commits touch is then copied into the file once.
  writer.pragma('wal_autocheckpoint = 2000');
  writer.pragma('foreign_keys = ON');
  // An erased person must not linger in the file's free pages.
  writer.pragma('secure_delete = ON');
  // Savepoint journals are never needed after a crash.
  writer.pragma('temp_store = MEMORY');
  try {
    // One transaction is both the lock and what keeps a crash from leaving half a schema.
    writer.exec('begin immediate');
    await migrate(new Kysely({ dialect: new SqliteDialect({ database: writer }) }), version);
    writer.exec('commit');
  } catch (error) {
    writer.close();
    throw error;
  }
  // Gives the planner statistics for any table that has grown.
  writer.pragma('optimize = 0x10002');
  writer.pragma('busy_timeout = 0');

  const reader = file === IN_MEMORY ? writer : new Database(file, { readonly: true });
  const wakeUps = new EventEmitter().setMaxListeners(0);
  const write = groupCommit(writer, wakeUps);
  return {
    read: dbOver(groupReads(writer, reader)),
    write,
    snapshot: (tables) => snapshot(file, tables),
    wakeUps,
    async close() {
      await write(async () => {});
      reader.close();
      writer.close();
    },
  };
}
