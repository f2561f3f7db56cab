import { PAGE_SIZE, type Page } from '@workplace/domain/fields';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { z } from 'zod';
import type { Db } from './store';

/** The sort value and id of a page's last row. Cutting by both means that no row repeats or drops. */
export type Cursor<Key = number> = [key: Key, id: string];

function decode(text: string): unknown {
  try {
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    return null;
  }
}

const storable = z.string().refine((text) => !text.includes('\0'));

function cursorOf<Key>(key: z.ZodType<Key>): z.ZodType<Cursor<Key> | undefined, string | undefined> {
  return z
    .string()
    .optional()
    .transform((text) => (text ? decode(text) : undefined))
    .pipe(z.tuple([key, storable]).optional()) as z.ZodType<Cursor<Key> | undefined, string | undefined>;
}

/** For lists sorted by an instant. */
export const pageQuery = z.object({ cursor: cursorOf(z.int()) });

/** For lists sorted by a name. */
export const namePageQuery = z.object({ cursor: cursorOf(storable) });

/** `rows` holds one more than a page when there is a next. */
export function toPage<Row extends { id: string }, Item>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    nextCursor: last ? Buffer.from(JSON.stringify([keyOf(last), last.id])).toString('base64url') : null,
  };
}

export interface Order {
  /** `table.column`, selected under the column's own name. Ties go by that table's id. */
  by: string;
  direction: 'asc' | 'desc';
  after: Cursor<unknown> | undefined;
}

function readAfter<Schema, Table extends keyof Schema, Row>(
  db: Db,
  select: SelectQueryBuilder<Schema, Table, Row>,
  { by, direction, after }: Order,
  limit: number,
): Promise<Row[]> {
  const [key, id] = [sql.ref(by), sql.ref(by.replace(/\..*/, '.id'))];
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after
    ? select.where(sql<SqlBool>`(${key}, ${id}) ${beyond} (${after[0]}, ${after[1]})`)
    : select;
  return db.all(rest.orderBy(key, direction).orderBy(id, direction).limit(limit)) as Promise<Row[]>;
}

function sortValue<Row>(row: Row, by: string): unknown {
  return row[by.replace(/.*\./, '') as keyof Row];
}

export async function readPage<Schema, Table extends keyof Schema, Row extends { id: string }, Item>(
  db: Db,
  select: SelectQueryBuilder<Schema, Table, Row>,
  order: Order,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  return toPage(await readAfter(db, select, order, PAGE_SIZE + 1), (row) => sortValue(row, order.by), toItem);
}

/** Every row from a sort value on, a batch at a time, leaving room between batches for the gate's calls. */
export async function* readAll<Schema, Table extends keyof Schema, Row extends { id: string }>(
  db: Db,
  select: SelectQueryBuilder<Schema, Table, Row>,
  by: string,
  from: number | string,
): AsyncGenerator<Row[]> {
  let after: Cursor<unknown> = [from, ''];
  for (;;) {
    const rows = await readAfter(db, select, { by, direction: 'asc', after }, 500);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = [sortValue(last, by), last.id];
    await nextTurn();
  }
}
