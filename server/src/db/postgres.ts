import { Kysely, PostgresDialect } from 'kysely';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { rowsAtOnce } from './bulk';
import { migrate } from './migrate';
import {
  dbOver,
  StoreUnavailable,
  type Execute,
  type Store,
  type TableRows,
  type Transaction,
} from './store';

const CHANNEL = 'workplace';
const LOCK = { name: 'lock', text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))' };

// Instants, counts and sums all fit in a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function rethrow(error: unknown): never {
  // Classes 08, 53 and 57 are a lost connection, exhausted resources and a shutdown.
  const queryAtFault = error instanceof pg.DatabaseError && !/^(08|53|57)/.test(error.code ?? '');
  throw queryAtFault ? error : new StoreUnavailable('PostgreSQL cannot be reached', { cause: error });
}

function executeOn(client: pg.Pool | pg.PoolClient): Execute {
  return ({ sql, parameters, name }) =>
    client
      .query({ text: sql, values: parameters as unknown[], name })
      .then(({ rows, rowCount }) => ({ rows, changed: rowCount ?? 0 }), rethrow);
}

async function transact<Result>(pool: pg.Pool, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  const client = await pool.connect().catch(rethrow);
  // The connection is pipelined and runs statements in order, so those with no result are not waited for.
  const sent: Promise<unknown>[] = [];
  const send = (statement: pg.QueryConfig): void => {
    const answer = client.query(statement);
    answer.catch(() => {});
    sent.push(answer);
  };
  try {
    send({ text: 'begin' });
    const result = await work({
      ...dbOver(executeOn(client)),
      lock: (name) => send({ ...LOCK, values: [name] }),
      wake: (topic) => send({ text: 'select pg_notify($1, $2)', values: [CHANNEL, topic] }),
    });
    send({ text: 'commit' });
    await Promise.all(sent).catch(rethrow);
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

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
  const config = { connectionString, connectionTimeoutMillis: 5000, keepAlive: true };
  const migrator = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool(config) }) });
  await migrate(migrator, version).finally(() => migrator.destroy());

  const pool = new pg.Pool({ ...config, max: 16, pipeline: true } as pg.PoolConfig);
  // A dropped connection fails its own queries; unheard, its error event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const wakeUps = new EventEmitter().setMaxListeners(0);
  const listener = listen(config, wakeUps);
  await listener.ready;
  return {
    read: dbOver(executeOn(pool)),
    write: (work) => transact(pool, work),
    snapshot: (tables) => snapshot(pool, tables),
    wakeUps,
    async close() {
      await Promise.all([listener.stop(), pool.end()]);
    },
  };
}
