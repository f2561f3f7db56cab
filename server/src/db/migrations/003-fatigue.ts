import { sql, type Kysely } from 'kysely';
import { index, mention, owner, primary, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('fatigueResults')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('date', 'text', required)
    .addColumn('answers', 'text', required)
    .addColumn('score', 'integer', required)
    .addColumn('level', 'text', required)
    .addColumn('fatigueModerateMin', 'integer', required)
    .addColumn('fatigueHighMin', 'integer', required)
    .addColumn('completedAt', 'bigint', required)
    .addColumn('filingKey', 'text')
    .execute();
  // Holds every column, so that a person's history lies on a page or two and not on one a day.
  await db.schema
    .createIndex('fatigueResults_history')
    .on('fatigueResults')
    .columns([
      'userId',
      'completedAt',
      'id',
      'date',
      'answers',
      'score',
      'level',
      'fatigueModerateMin',
      'fatigueHighMin',
      'filingKey',
    ])
    .execute();
  await index(db, 'fatigueResults', 'completedAt', 'id');

  await db.schema
    .createTable('fatigueTallies')
    .addColumn('date', 'text', required)
    .addColumn('score', 'integer', required)
    .addColumn('level', 'text', required)
    .addColumn('shard', 'integer', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('fatigueTallies_key', ['date', 'score', 'level', 'shard'])
    .execute();

  await db.schema
    .createTable('followUps')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('userId', 'text', owner)
    .addColumn('status', 'text', required)
    .addColumn('score', 'integer')
    .addColumn('adminsTold', 'integer', required)
    .addColumn('completedAt', 'bigint', required)
    .addColumn('openedAt', 'bigint', required)
    .addColumn('lastToldAt', 'bigint', required)
    .addColumn('acknowledgedAt', 'bigint')
    .addColumn('acknowledgedBy', 'text', mention)
    .addColumn('action', 'text', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('closedBy', 'text', mention)
    .execute();
  await index(db, 'followUps', 'userId', 'kind', 'openedAt');
  await index(db, 'followUps', 'openedAt', 'id');
  await index(db, 'followUps', 'status', 'openedAt', 'id');
  // Already in order of waiting time, so the median needs no sort.
  await db.schema
    .createIndex('followUps_wait')
    .on('followUps')
    .expression(sql`("acknowledgedAt" - "openedAt"), kind, "openedAt", "acknowledgedAt"`)
    .execute();
}
