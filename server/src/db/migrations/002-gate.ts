import { sql, type Kysely } from 'kysely';
import { index, mention, owner, primary, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('declarations')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('date', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('answerBits', 'integer', required)
    .addColumn('note', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('completedAt', 'bigint', required)
    .addColumn('filingKey', 'text')
    .addUniqueConstraint('declarations_revision', ['userId', 'date', 'revision'])
    .execute();
  await index(db, 'declarations', 'userId', 'completedAt', 'id');
  await index(db, 'declarations', 'date', 'revision');
  await index(db, 'declarations', 'date', 'outcome');

  await db.schema
    .createTable('accessEvents')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', mention)
    .addColumn('guardId', 'text', mention)
    .addColumn('checkpoint', 'text', required)
    .addColumn('direction', 'text', required)
    .addColumn('result', 'text', required)
    .addColumn('cause', 'text')
    .addColumn('manual', 'integer', required)
    .addColumn('confirmed', 'integer', required)
    .addColumn('nonce', 'text', (column) => column.unique())
    .addColumn('at', 'bigint', required)
    .execute();
  await index(db, 'accessEvents', 'userId', 'at', 'id');
  await index(db, 'accessEvents', 'guardId', 'at', 'id');
  await index(db, 'accessEvents', 'checkpoint', 'at', 'id');
  await index(db, 'accessEvents', 'at', 'id');
  await db.schema
    .createIndex('accessEvents_denials')
    .on('accessEvents')
    .columns(['at', 'id', 'cause'])
    .where(sql.ref('result'), '=', 'denied')
    .execute();

  await db.schema
    .createTable('inside')
    .addColumn('id', 'text', (column) => owner(column).primaryKey())
    .addColumn('since', 'bigint', required)
    .addColumn('checkpoint', 'text', required)
    .execute();
  await index(db, 'inside', 'since', 'id');
}
