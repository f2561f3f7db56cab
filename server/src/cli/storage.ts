import { existsSync } from 'node:fs';
import { isPostgres, openStore } from '../db/open';
import type { Store } from '../db/store';
import { hasPeople } from '../modules/site/set-up';

const settingFor = (database: string): string => (isPostgres(database) ? 'DATABASE_URL' : 'DATA_DIR');

/** A database that will not open is reported under the setting that names it. */
export function naming<Opened>(
  database: string,
  open: (database: string) => Promise<Opened>,
): Promise<Opened> {
  return open(database).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`${settingFor(database)}: ${message || code}`);
  });
}

export async function withStore<Result>(
  database: string,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await naming(database, openStore);
  return work(store).finally(() => store.close());
}

/** Refuses an empty database, so that a mistyped setting cannot pass for a site with nobody in it. */
export function withSite<Result>(database: string, work: (store: Store) => Promise<Result>): Promise<Result> {
  const missing = new Error(
    `${settingFor(database)}: there is no site ${isPostgres(database) ? 'in that database' : `at ${database}`}. Check the setting, or run "workplace init".`,
  );
  if (!isPostgres(database) && !existsSync(database)) throw missing;
  return withStore(database, async (store) =>
    (await hasPeople(store.read)) ? work(store) : Promise.reject(missing),
  );
}
