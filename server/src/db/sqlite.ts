import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { EventEmitter } from 'node:events';
import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import pLimit from 'p-limit';
import { rowsAtOnce } from './bulk';
import { migrate } from './migrate';
import { optimistically } from './optimistic';
import { commitThrough, type Changes } from './shared-commits';
import { groupCommit } from './sqlite-commits';
import { Committer } from './sqlite-committer';
import { openForWriting } from './sqlite-connection';
import { groupReads } from './sqlite-statements';
import { dbOver, type Store, type TableRows } from './store';

export const IN_MEMORY = ':memory:';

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
  const writer = openForWriting(file);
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
  // The two writers take turns here, since SQLite's own lock has no queue.
  const inTurn = pLimit(1);
  const read = dbOver(groupReads(writer, reader));
  const write = groupCommit(writer, wakeUps, inTurn);
  const committer = new Committer(file);
  async function commitOnThread({ writes, topics }: Changes): Promise<void> {
    await inTurn(() => committer.commit(writes));
    for (const topic of topics) wakeUps.emit(topic);
  }
  return {
    read,
    write,
    writeOptimistically: optimistically(
      read,
      write,
      file === IN_MEMORY ? commitThrough(write) : commitOnThread,
    ),
    snapshot: (tables) => snapshot(file, tables),
    wakeUps,
    async close() {
      await write(async () => {});
      await inTurn(() => committer.close());
      reader.close();
      writer.close();
    },
  };
}
