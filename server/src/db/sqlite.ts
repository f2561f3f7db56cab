import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { EventEmitter } from 'node:events';
import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { rowsAtOnce } from './bulk';
import { migrate } from './migrate';
import { groupCommit, LONGEST_WAIT } from './sqlite-commits';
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
