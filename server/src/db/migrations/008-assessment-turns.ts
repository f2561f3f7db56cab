import type { Kysely } from 'kysely';

/** Of two assessments that race for the same place in a person's day, only one can be stored. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('fatigueResults').addColumn('turn', 'integer').execute();
  await db.schema
    .createIndex('fatigueResults_turn')
    .unique()
    .on('fatigueResults')
    .columns(['date', 'userId', 'turn'])
    .where('turn', 'is not', null)
    .execute();
}
