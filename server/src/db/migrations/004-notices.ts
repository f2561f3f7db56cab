import type { Kysely } from 'kysely';
import { index, mention, owner, primary, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('aboutUserId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('title', 'text')
    .addColumn('reminder', 'integer', required)
    .addColumn('read', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'notices', 'userId', 'createdAt', 'id');
  await index(db, 'notices', 'userId', 'read', 'createdAt', 'id');
  await index(db, 'notices', 'aboutUserId');

  await db.schema
    .createTable('mailOutbox')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('subject', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'mailOutbox', 'dueAt');

  await db.schema
    .createTable('auditLog')
    .addColumn('id', 'text', primary)
    .addColumn('action', 'text', required)
    .addColumn('actorId', 'text', mention)
    .addColumn('aboutUserId', 'text', mention)
    .addColumn('at', 'bigint', required)
    .execute();
  await index(db, 'auditLog', 'at', 'id');
}
