import type { Kysely } from 'kysely';

/** Each of these now holds all that Activity shows, so that a page of it lies on a few pages of the disk and not on thirty. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const indexes = [
    ['accessEvents', 'at', ['result', 'checkpoint', 'direction', 'cause']],
    ['declarations', 'completedAt', ['outcome']],
    ['bookings', 'createdAt', ['status', 'offerId']],
  ] as const;
  for (const [table, at, shown] of indexes) {
    await db.schema.dropIndex(`${table}_userId_${at}_id`).execute();
    await db.schema
      .createIndex(`${table}_history`)
      .on(table)
      .columns(['userId', at, 'id', ...shown])
      .execute();
  }
}
