import { Migrator, type Kysely, type Migration } from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as gate from './migrations/002-gate';
import * as fatigue from './migrations/003-fatigue';
import * as notices from './migrations/004-notices';
import * as modules from './migrations/005-modules';
import * as passkeys from './migrations/006-passkeys';
import * as coveringIndexes from './migrations/007-covering-indexes';
import * as assessmentTurns from './migrations/008-assessment-turns';

/** A released migration is never edited; a change to the schema is a new entry. */
const migrations: [string, Migration][] = [
  ['001-accounts', accounts],
  ['002-gate', gate],
  ['003-fatigue', fatigue],
  ['004-notices', notices],
  ['005-modules', modules],
  ['006-passkeys', passkeys],
  ['007-covering-indexes', coveringIndexes],
  ['008-assessment-turns', assessmentTurns],
];

/** A schema's version is the number of migrations that made it. */
export const SCHEMA_VERSION = migrations.length;

export async function migrate(db: Kysely<unknown>, version: number): Promise<void> {
  const getMigrations = async (): Promise<Record<string, Migration>> =>
    Object.fromEntries(migrations.slice(0, version));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  // The migrator has no error code for a migration that it does not know.
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message))
    throw new Error(
      'This database was made by a newer release, and has been left as it is. Use that release or a later one.',
    );
  if (error) throw error;
}
