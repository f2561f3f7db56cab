import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Compilable,
} from 'kysely';
import type { Tables } from './schema';

/** Builds queries and runs none: a `Db` runs them, on either database. */
export const query = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

export interface Statement<Row> {
  sql: string;
  parameters: readonly unknown[];
  /** Set when the text is fixed, so that the database may keep its plan. */
  name?: string;
  /** Its rows are fetched as one JSON text, which is far quicker than cell by cell. So it cannot select bytes. */
  asJson?: boolean;
  /** Set on a plain insert with no bytes in it, so that several into one table can be sent as one JSON text. */
  inserts?: { table: keyof Tables; row: object };
  /** Never set; it carries the type of a row. */
  row?: Row;
}

export type Runnable<Row> = Statement<Row> | Compilable<Row>;

export function toStatement<Row>(runnable: Runnable<Row>): Statement<Row> {
  return 'compile' in runnable ? runnable.compile() : runnable;
}

let preparedCount = 0;

/**
 * Compiles a query once, for paths that a whole shift takes at the same time.
 * `build` sees placeholders, so it may pass its arguments on but not compute with them.
 */
export function prepared<Args extends object, Row>(
  build: (args: Args) => Compilable<Row>,
): (args: Args) => Statement<Row> {
  const placeholders = new Proxy({} as Args, { get: (_, key: string): symbol => Symbol(key) });
  const { sql, parameters } = build(placeholders).compile();
  const name = `q${preparedCount++}`;
  const asJson = sql.startsWith('select');
  return (args) => ({
    sql,
    name,
    asJson,
    parameters: parameters.map((each) =>
      typeof each === 'symbol' ? args[each.description as keyof Args] : each,
    ),
  });
}

const inserts = new Map<keyof Tables, (row: never) => Statement<unknown>>();

/** Inserts a whole row, by a statement prepared once a table. */
export function insertRow<Table extends keyof Tables>(table: Table, row: Tables[Table]): Statement<unknown> {
  let insert = inserts.get(table);
  if (!insert) {
    insert = prepared((values: Record<string, unknown>) =>
      query
        .insertInto(table)
        .values(Object.fromEntries(Object.keys(row).map((key) => [key, values[key]])) as never),
    );
    inserts.set(table, insert);
  }
  const { sql, name, parameters } = insert(row as never);
  return { sql, name, parameters, inserts: parameters.some(Buffer.isBuffer) ? undefined : { table, row } };
}

/** The same insert, changing nothing where it would clash with a unique index. */
export function unlessTaken({ sql, parameters, name }: Statement<unknown>): Statement<unknown> {
  return { sql: `${sql} on conflict do nothing`, parameters, name: `${name}u` };
}

type TableWithIds = {
  [Table in keyof Tables]: Tables[Table] extends { id: string } ? Table : never;
}[keyof Tables];

// Kysely cannot type a query over a table that is a type parameter, so these three borrow one table's name.
export function rowById<Table extends TableWithIds>(table: Table, id: string): Runnable<Tables[Table]> {
  return query
    .selectFrom(table as 'users')
    .selectAll()
    .where('id', '=', id) as Runnable<never>;
}

export function updateRow<Table extends TableWithIds>(
  table: Table,
  id: string,
  changes: Partial<Tables[Table]>,
): Runnable<unknown> {
  return query
    .updateTable(table as 'users')
    .set(changes)
    .where('id', '=', id);
}

export function deleteRow(table: TableWithIds, id: string): Runnable<unknown> {
  return query.deleteFrom(table as 'users').where('id', '=', id);
}
