import { hash } from 'node:crypto';
import type { Statement } from './query';
import type { Tables } from './schema';

// For tens of thousands of rows, the query builder takes longer than the database does.

/** Keeps a statement well under either database's limit on parameters. */
export const BULK_ROWS = 500;

export const rowsAtOnce = (table: keyof Tables): number => (table === 'photos' ? 20 : BULK_ROWS);

const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

function valuesOf(rows: object[]): { columns: string[]; values: string; parameters: unknown[] } {
  const columns = Object.keys(rows[0] ?? {});
  const parameters: unknown[] = [];
  const tuples = rows.map(
    (row) => `(${columns.map((name) => `$${parameters.push(row[name as keyof object])}`).join()})`,
  );
  return { columns, values: `values ${tuples.join()}`, parameters };
}

export function insertRows<Table extends keyof Tables>(
  table: Table,
  rows: Tables[Table][],
): Statement<unknown> {
  const { columns, values, parameters } = valuesOf(rows);
  const head = `insert into ${quoted(table)} (${columns.map(quoted).join()})`;
  // Every full batch has the same text.
  const name = rows.length === BULK_ROWS ? hash('sha1', head) : undefined;
  return { sql: `${head} ${values}`, parameters, name };
}

/** Sets each row's columns by its `id`, but only where column `guard` still holds the row's `was`. */
export function updateRows<Table extends keyof Tables>(
  table: Table,
  guard: keyof Tables[Table] & string,
  rows: (Partial<Tables[Table]> & { id: string; was: string })[],
): Statement<unknown> {
  const { columns, values, parameters } = valuesOf(rows);
  // PostgreSQL takes an untyped parameter in a list of values for text.
  const typed = (name: string): string =>
    typeof rows[0]?.[name as keyof object] === 'number'
      ? `cast(given.${quoted(name)} as bigint)`
      : `given.${quoted(name)}`;
  const changes = columns
    .filter((name) => name !== 'id' && name !== 'was')
    .map((name) => `${quoted(name)} = ${typed(name)}`);
  const target = quoted(table);
  return {
    sql: `with given (${columns.map(quoted).join()}) as (${values}) update ${target} set ${changes.join()} from given
      where ${target}.id = given.id and ${target}.${quoted(guard)} = given.was`,
    parameters,
  };
}
