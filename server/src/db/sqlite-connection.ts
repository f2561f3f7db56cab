import Database from 'better-sqlite3';

/** For a command in another process, such as an import, to finish its write. */
export const LONGEST_WAIT = 60_000;

/** Every connection that writes is opened here, so that all are equally durable. */
export function openForWriting(file: string): Database.Database {
  const connection = new Database(file, { timeout: LONGEST_WAIT });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  // A page that many commits touch is then copied into the file once.
  connection.pragma('wal_autocheckpoint = 2000');
  connection.pragma('foreign_keys = ON');
  // An erased person must not linger in the file's free pages.
  connection.pragma('secure_delete = ON');
  // Savepoint journals are never needed after a crash.
  connection.pragma('temp_store = MEMORY');
  return connection;
}

export function isBusy({ code }: { code?: string }): boolean {
  return code?.startsWith('SQLITE_BUSY') ?? false;
}
