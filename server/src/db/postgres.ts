import { Kysely, PostgresDialect } from 'kysely';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { rowsAtOnce } from './bulk';
import { migrate } from './migrate';
import { optimistically } from './optimistic';
import { CHANNEL, transact } from './postgres-transaction';
import { readerOn, rethrow } from './postgres-wire';
import { commitThrough } from './shared-commits';
import { dbOver, type Store, type TableRows } from './store';

async function* snapshot(pool: pg.Pool, tables: TableRows['table'][]): AsyncGenerator<TableRows> {
  const client = await pool.connect().catch(rethrow);
  try {
    await client.query('begin isolation level repeatable read read only');
    for (const table of tables) {
      await client.query(`declare "${table}" no scroll cursor for select * from "${table}"`);
      const fetch = async (): Promise<object[]> =>
        (await client.query(`fetch ${rowsAtOnce(table)} from "${table}"`)).rows;
      for (let rows = await fetch(); rows.length > 0; rows = await fetch()) yield { table, rows };
    }
  } finally {
    client.release(true);
  }
}

/** Passes every server's wake-ups to this one, and keeps trying while the database is away. */
function listen(
  config: pg.ClientConfig,
  wakeUps: EventEmitter,
): { ready: Promise<void>; stop(): Promise<void> } {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('notification', ({ payload = '' }) => wakeUps.emit(payload));
    client.on('error', () => {});
    client.once('end', () => (retry = setTimeout(connect, 1000)));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Whoever was waiting may have missed a wake-up meanwhile.
      for (const topic of wakeUps.eventNames()) wakeUps.emit(topic);
    } catch {
      await client.end();
    }
  }
  return {
    ready: connect(),
    async stop() {
      clearTimeout(retry);
      await client.removeAllListeners('end').end();
    },
  };
}

export async function openPostgres(connectionString: string, version: number): Promise<Store> {
  const config = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const migrator = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool(config) }) });
  await migrate(migrator, version).finally(() => migrator.destroy());

  const pool = new pg.Pool({ ...config, max: 16, pipeline: true } as pg.PoolConfig);
  // A dropped connection fails its own queries; unheard, its error event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const wakeUps = new EventEmitter().setMaxListeners(0);
  const listener = listen(config, wakeUps);
  await listener.ready;
  const read = dbOver(readerOn(pool));
  const write: Store['write'] = (work) => transact(pool, work);
  return {
    read,
    write,
    writeOptimistically: optimistically(read, write, commitThrough(write)),
    snapshot: (tables) => snapshot(pool, tables),
    wakeUps,
    async close() {
      await Promise.all([listener.stop(), pool.end()]);
    },
  };
}
