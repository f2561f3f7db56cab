import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

export const required = (column: Column): Column => column.notNull();
export const primary = (column: Column): Column => column.notNull().primaryKey();
export const unique = (column: Column): Column => column.notNull().unique();

/** The row is erased with the person. */
export const owner = (column: Column): Column => column.notNull().references('users.id').onDelete('cascade');

/** The row outlives the person, with no link to them. */
export const mention = (column: Column): Column => column.references('users.id').onDelete('set null');

export async function index(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}
