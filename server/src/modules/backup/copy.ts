import { insertRows } from '../../db/bulk';
import { SCHEMA_VERSION } from '../../db/migrate';
import { openStore } from '../../db/open';
import { query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Store, TableRows } from '../../db/store';

/** Each table comes after those that it refers to. The type makes sure that none is left out. */
const tables = Object.keys({
  site: 0,
  users: 0,
  sessions: 0,
  signInCodes: 0,
  passkeys: 0,
  passkeyChallenges: 0,
  idempotencyKeys: 0,
  photos: 0,
  declarations: 0,
  accessEvents: 0,
  inside: 0,
  fatigueResults: 0,
  fatigueTallies: 0,
  followUps: 0,
  notices: 0,
  mailOutbox: 0,
  auditLog: 0,
  busRoutes: 0,
  offers: 0,
  bookings: 0,
  surveys: 0,
  surveyResponses: 0,
  vehicles: 0,
  tickets: 0,
  deletionRequests: 0,
} satisfies Record<keyof Tables, 0>) as (keyof Tables)[];

export interface SiteCopy {
  schemaVersion: number;
  batches: AsyncIterable<TableRows>;
}

/** The whole site as it stood at one instant, while others go on writing. */
export function copyOf(store: Store): SiteCopy {
  return { schemaVersion: SCHEMA_VERSION, batches: store.snapshot(tables) };
}

/** Fills a database that holds no site, all or nothing. Gives the number of rows. */
export async function loadCopy(location: string, { schemaVersion, batches }: SiteCopy): Promise<number> {
  if (schemaVersion > SCHEMA_VERSION)
    throw new Error('This backup was made by a newer release. Use that release or a later one.');
  // Rows go into the schema that they came from, and are migrated there like any other site's.
  const store = await openStore(location, schemaVersion);
  let count = 0;
  try {
    await store.write(async (db) => {
      db.lock('restore');
      if (await db.first(query.selectFrom('site').select('id')))
        throw new Error(
          'That database already holds a site, and has been left as it is. Point DATA_DIR or DATABASE_URL at a new, empty one.',
        );
      for await (const { table, rows } of batches) count += await db.run(insertRows(table, rows as never));
    });
  } finally {
    await store.close();
  }
  await (await openStore(location)).close();
  return count;
}
