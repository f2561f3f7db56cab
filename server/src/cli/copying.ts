import { existsSync } from 'node:fs';
import { isPostgres } from '../db/open';
import { copyOf, loadCopy } from '../modules/backup/copy';
import { readBackup, writeBackup } from '../modules/backup/file';
import { readStorage } from '../platform/config';
import { withSite } from './storage';

export async function backUp(path: string): Promise<void> {
  const rows = await withSite(readStorage(process.env).database, (store) => writeBackup(path, copyOf(store)));
  console.log(
    `Backed up ${rows} rows to ${path}. It holds health records and the site’s key: store it encrypted.`,
  );
}

export async function restore(path: string): Promise<void> {
  console.log(`Restored ${await loadCopy(readStorage(process.env).database, await readBackup(path))} rows.`);
}

export async function moveToPostgres(): Promise<void> {
  const { sqliteFile, database } = readStorage(process.env);
  if (!isPostgres(database)) throw new Error('DATABASE_URL: give the empty PostgreSQL database to move to');
  // The last program to close a SQLite database removes its log.
  await withSite(sqliteFile, async () => {});
  if (existsSync(`${sqliteFile}-wal`))
    throw new Error(
      'The site is in use. Stop the server first, or what it writes from now on would be left behind.',
    );
  const rows = await withSite(sqliteFile, (store) => loadCopy(database, copyOf(store)));
  console.log(
    `Moved ${rows} rows. Start the server with this DATABASE_URL, and delete ${sqliteFile} once you have checked the site.`,
  );
}
