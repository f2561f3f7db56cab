import { SCHEMA_VERSION } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Store } from './store';

export function isPostgres(location: string): boolean {
  return /^postgres(ql)?:\/\//.test(location);
}

/** Brings the database up to `version` first. `location` is a PostgreSQL URL or the path of a SQLite file. */
export function openStore(location: string, version = SCHEMA_VERSION): Promise<Store> {
  return (isPostgres(location) ? openPostgres : openSqlite)(location, version);
}
