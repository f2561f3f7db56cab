import type { Kysely } from 'kysely';
import { index, owner, primary, required, unique } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('site')
    .addColumn('id', 'integer', primary)
    .addColumn('version', 'integer', required)
    .addColumn('settings', 'text', required)
    .addColumn('secret', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', unique)
    .addColumn('fullName', 'text', required)
    .addColumn('employeeNo', 'text', required)
    .addColumn('employeeKey', 'text', unique)
    .addColumn('company', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('photoId', 'text')
    .addColumn('isEmployee', 'integer', required)
    .addColumn('isGuard', 'integer', required)
    .addColumn('isAdmin', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('credentialStatus', 'text', required)
    .addColumn('credentialValidUntil', 'text', required)
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'users', 'isAdmin');
  await index(db, 'users', 'searchText', 'id');

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('tokenHash', 'text', unique)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'sessions', 'userId');

  await db.schema
    .createTable('signInCodes')
    .addColumn('emailHash', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('requests', 'integer', required)
    .addColumn('windowEndsAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('idempotencyKeys')
    .addColumn('userId', 'text', owner)
    .addColumn('key', 'text', required)
    .addColumn('target', 'text', required)
    .addColumn('answer', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('idempotencyKeys_key', ['userId', 'key'])
    .execute();
  await index(db, 'idempotencyKeys', 'createdAt');
}
