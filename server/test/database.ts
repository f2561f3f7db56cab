import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openStore } from '../src/db/open';
import { query } from '../src/db/query';
import { runOnPostgres } from '../../scripts/postgres';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'workplace-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A SQLite file, or a PostgreSQL database when the suite runs there. It goes when the test ends. */
export async function emptyDatabase() {
  if (!postgresUrl) return join(scratchFolder(), 'site.sqlite');
  const url = new URL(postgresUrl);
  const name = `test_${randomBytes(6).toString('hex')}`;
  await runOnPostgres(postgresUrl, `create database ${name}`);
  onTestFinished(() => runOnPostgres(postgresUrl, `drop database ${name} with (force)`));
  url.pathname = name;
  return url.href;
}

/** The rows of every table that the database itself lists, each table's in a fixed order. */
export async function everyRow(database: string) {
  const store = await openStore(database);
  const all = <Row>(text: string) => store.read.all(sql.raw<Row>(text).compile(query));
  const tables = await all<{ name: string }>(
    database.startsWith('postgres')
      ? `select tablename as name from pg_tables where schemaname = 'public'`
      : `select name from sqlite_master where type = 'table'`,
  );
  const rows: Record<string, string[]> = {};
  for (const { name } of tables.filter(({ name }) => !/^(sqlite|kysely)_/.test(name)))
    rows[name] = (await all(`select * from "${name}"`)).map((row) => JSON.stringify(row)).sort();
  await store.close();
  return rows;
}
