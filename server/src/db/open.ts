import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Store } from './store';

/** `location` is a PostgreSQL URL or the path of a SQLite file. */
export function openStore(location: string): Promise<Store> {
  return /^postgres(ql)?:\/\//.test(location) ? openPostgres(location) : openSqlite(location);
}
