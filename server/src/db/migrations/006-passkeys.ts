import { sql, type Kysely } from 'kysely';
import { index, owner, primary, required, unique } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('passkeys')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('credentialId', 'text', unique)
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastUsedAt', 'bigint')
    .execute();
  await index(db, 'passkeys', 'userId');

  await db.schema
    .createTable('passkeyChallenges')
    .addColumn('id', 'text', primary)
    .addColumn('sessionId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .alterTable('sessions')
    .addColumn('keptUntil', 'bigint', (column) => required(column).defaultTo(0))
    .execute();
  await sql`update sessions set "keptUntil" = "expiresAt"`.execute(db);
  await index(db, 'sessions', 'keptUntil');
}
