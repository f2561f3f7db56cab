import type { Statement } from './query';

type Write = Statement<unknown>;

// PostgreSQL refuses JSON that holds half of a surrogate pair.
const wellFormed = (_: string, value: unknown): unknown =>
  typeof value === 'string' ? value.toWellFormed() : value;

/** The same writes in fewer statements: one for all the new rows of each table, then the rest. */
export function batched(writes: Write[]): Write[] {
  const rowsOf: Record<string, object[]> = {};
  const others: [order: string, write: Write][] = [];
  for (const write of writes) {
    if (write.inserts) (rowsOf[write.inserts.table] ??= []).push(write.inserts.row);
    else others.push([`${write.name} ${write.parameters.join()}`, write]);
  }
  return [
    ...Object.entries(rowsOf).map(([table, rows]) => ({
      name: `rows of ${table}`,
      sql: `insert into "${table}" select * from json_populate_recordset(null::"${table}", $1)`,
      parameters: [JSON.stringify(rows, wellFormed)],
    })),
    // In one order on every server, or two batches that count into the same rows would deadlock.
    ...others.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, write]) => write),
  ];
}
