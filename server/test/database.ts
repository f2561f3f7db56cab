import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'workplace-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A SQLite file, or a PostgreSQL database when the suite runs there. It goes when the test ends. */
export async function emptyDatabase() {
  if (!postgresUrl) return join(scratchFolder(), 'site.sqlite');
  const url = new URL(postgresUrl);
  const name = `test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  url.pathname = name;
  return url.href;
}
