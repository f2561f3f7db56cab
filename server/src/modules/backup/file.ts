import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import type { TableRows } from '../../db/store';
import type { SiteCopy } from './copy';

// Gzipped lines of JSON: a heading, then batches of rows. Gzip's own checksum shows a file that is cut short or damaged.
const FORMAT = 'workplace-backup';
const heading = z.object({ format: z.literal(FORMAT), schemaVersion: z.int().positive() });

type Cell = string | number | null | { base64: string };
interface Line {
  table: TableRows['table'];
  columns: string[];
  values: Cell[][];
}

function toLine({ table, rows }: TableRows): Line {
  const toCell = (value: unknown): Cell =>
    Buffer.isBuffer(value) ? { base64: value.toString('base64') } : (value as Cell);
  return {
    table,
    columns: Object.keys(rows[0] ?? {}),
    values: rows.map((row) => Object.values(row).map(toCell)),
  };
}

function fromLine({ table, columns, values }: Line): TableRows {
  const fromCell = (cell: Cell): unknown =>
    typeof cell === 'object' && cell ? Buffer.from(cell.base64, 'base64') : cell;
  return {
    table,
    rows: values.map((cells) =>
      Object.fromEntries(cells.map((cell, position) => [columns[position], fromCell(cell)])),
    ),
  };
}

/** The file appears only once it is whole and on disk. Gives the number of rows. */
export async function writeBackup(path: string, { schemaVersion, batches }: SiteCopy): Promise<number> {
  if (existsSync(path)) throw new Error(`${path} exists already. Give a new name.`);
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: FORMAT, schemaVersion })}\n`;
    for await (const batch of batches) {
      count += batch.rows.length;
      yield `${JSON.stringify(toLine(batch))}\n`;
    }
  }
  const partial = `${path}.${process.pid}.partial`;
  try {
    await pipeline(lines, createGzip({ level: 3 }), createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  return count;
}

async function* jsonLines(path: string): AsyncGenerator<unknown> {
  const lines = connect(createReadStream(path), createGunzip(), split(), () => {});
  try {
    for await (const line of lines) yield JSON.parse(line);
  } catch (error) {
    throw new Error(
      `${path} cannot be read as a backup, and nothing was restored: ${(error as Error).message}`,
    );
  }
}

export async function readBackup(path: string): Promise<SiteCopy> {
  const lines = jsonLines(path);
  const { data } = heading.safeParse((await lines.next()).value);
  if (!data) throw new Error(`${path} is not a backup made by this program.`);
  async function* batches(): AsyncGenerator<TableRows> {
    for await (const line of lines) yield fromLine(line as Line);
  }
  return { schemaVersion: data.schemaVersion, batches: batches() };
}
