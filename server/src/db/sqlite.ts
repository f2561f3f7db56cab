import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { EventEmitter } from 'node:events';
import { migrate } from './migrate';
import { dbOver, type Db, type Execute, type Store, type Transaction } from './store';

export const IN_MEMORY = ':memory:';

interface Job {
  work: (tx: Transaction) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

type Run = (parameters: readonly unknown[]) => Awaited<ReturnType<Execute>>;

function prepare(connection: Database.Database, sql: string): Run {
  const statement = connection.prepare<unknown[], unknown[]>(sql.replace(/\$\d+/g, '?'));
  if (!statement.reader) return (parameters) => ({ rows: [], changed: statement.run(parameters).changes });

  // Copying one blank row is quicker than having the driver build each object.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null as unknown]));
  function toRow(values: unknown[]): object {
    const row = { ...blank };
    names.forEach((name, position) => (row[name] = values[position]));
    return row;
  }
  return (parameters) => {
    const rows = statement.all(parameters).map(toRow);
    return { rows, changed: rows.length };
  };
}

function dbOn(connection: Database.Database): Db {
  const kept = new Map<string, Run>();
  return dbOver(async ({ sql, parameters, name }) => {
    const run = (name && kept.get(name)) || prepare(connection, sql);
    if (name) kept.set(name, run);
    return run(parameters);
  });
}

/**
 * Writes that arrive together share one commit, and so one fsync. Each runs alone in its
 * own savepoint, and none is answered until the commit is on disk.
 */
function groupCommit(connection: Database.Database, wakeUps: EventEmitter): Store['write'] {
  const db = dbOn(connection);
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
      const result = await job.work({ ...db, lock: () => {}, wake: (topic) => topics.push(topic) });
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
      connection.exec('begin immediate');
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

export async function openSqlite(file: string): Promise<Store> {
  const writer = new Database(file);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // An erased person must not linger in the file's free pages.
  writer.pragma('secure_delete = ON');
  // Savepoint journals are never needed after a crash.
  writer.pragma('temp_store = MEMORY');
  await migrate(new Kysely({ dialect: new SqliteDialect({ database: writer }) }));
  // Gives the planner statistics for any table that has grown.
  writer.pragma('optimize = 0x10002');

  const reader = file === IN_MEMORY ? writer : new Database(file, { readonly: true });
  const wakeUps = new EventEmitter().setMaxListeners(0);
  const write = groupCommit(writer, wakeUps);
  return {
    read: dbOn(reader),
    write,
    wakeUps,
    async close() {
      await write(async () => {});
      reader.close();
      writer.close();
    },
  };
}
