import { Migrator, type Kysely, type Migration } from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as gate from './migrations/002-gate';
import * as fatigue from './migrations/003-fatigue';
import * as notices from './migrations/004-notices';
import * as modules from './migrations/005-modules';

/** A released migration is never edited; a change to the schema is a new entry. */
const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-gate': gate,
  '003-fatigue': fatigue,
  '004-notices': notices,
  '005-modules': modules,
};

export async function migrate(db: Kysely<unknown>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
