import { sql, type ColumnDefinitionBuilder as Column, type Kysely } from 'kysely';
import { index, mention, owner, primary, required } from './columns';

const partOf = (table: string) => (column: Column) => required(column).references(`${table}.id`);

async function addBookings(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('busRoutes')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('stops', 'text', required)
    .addColumn('status', 'text', required)
    .execute();

  await db.schema
    .createTable('offers')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('trainer', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('routeId', 'text', (column) => column.references('busRoutes.id'))
    .execute();
  await index(db, 'offers', 'kind', 'startsAt', 'id');
  await index(db, 'offers', 'routeId', 'startsAt', 'id');

  await db.schema
    .createTable('bookings')
    .addColumn('id', 'text', primary)
    .addColumn('offerId', 'text', partOf('offers'))
    .addColumn('userId', 'text', owner)
    .addColumn('stop', 'text')
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'bookings', 'userId', 'createdAt', 'id');
  await db.schema
    .createIndex('bookings_held')
    .unique()
    .on('bookings')
    .columns(['offerId', 'userId'])
    .where(sql.ref('status'), '<>', 'cancelled')
    .execute();
}

async function addSurveys(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('surveys')
    .addColumn('id', 'text', primary)
    .addColumn('title', 'text', required)
    .addColumn('questions', 'text', required)
    .addColumn('opensAt', 'bigint', required)
    .addColumn('closesAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('responses', 'integer', required)
    .addColumn('totals', 'text', required)
    .execute();
  await index(db, 'surveys', 'status', 'closesAt', 'id');

  await db.schema
    .createTable('surveyResponses')
    .addColumn('id', 'text', primary)
    .addColumn('surveyId', 'text', partOf('surveys'))
    .addColumn('userId', 'text', mention)
    .addColumn('answers', 'text', required)
    .addColumn('hasText', 'integer', required)
    .addColumn('submittedAt', 'bigint', required)
    .addUniqueConstraint('surveyResponses_once', ['surveyId', 'userId'])
    .execute();
  await index(db, 'surveyResponses', 'userId', 'submittedAt', 'id');
  await index(db, 'surveyResponses', 'surveyId', 'hasText', 'id');
}

async function addQueues(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('vehicles')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('plate', 'text', required)
    .addColumn('make', 'text', required)
    .addColumn('model', 'text', required)
    .addColumn('colour', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await index(db, 'vehicles', 'plate');

  await db.schema
    .createTable('tickets')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', owner)
    .addColumn('subject', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reply', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('deletionRequests')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', mention)
    .addColumn('status', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  const sortedBy = { vehicles: 'updatedAt', tickets: 'createdAt', deletionRequests: 'createdAt' };
  for (const [table, column] of Object.entries(sortedBy)) {
    await index(db, table, column, 'id');
    await index(db, table, 'status', column, 'id');
    await index(db, table, 'userId', column, 'id');
  }
}

/** Erasing a person must find every row that names them without reading a whole table. */
async function prepareForErasing(db: Kysely<unknown>): Promise<void> {
  // Kept replies to guards and admins did not say whom they name. Those calls are never queued, so none is repeated.
  await sql`delete from "idempotencyKeys" where target like 'POST /scan%' or target like '% /admin/%'`.execute(
    db,
  );
  await db.schema.alterTable('idempotencyKeys').addColumn('aboutUserId', 'text').execute();
  await db.schema
    .createIndex('idempotencyKeys_about')
    .on('idempotencyKeys')
    .column('aboutUserId')
    .where('aboutUserId', 'is not', null)
    .execute();
  await index(db, 'followUps', 'acknowledgedBy');
  await index(db, 'followUps', 'closedBy');
  await index(db, 'auditLog', 'actorId');
  await index(db, 'auditLog', 'aboutUserId');
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addBookings(db);
  await addSurveys(db);
  await addQueues(db);
  await prepareForErasing(db);
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => owner(column).unique())
    .addColumn('jpeg', 'bytea', required)
    .execute();
}
