import type { Duplex } from 'node:stream';
import pg from 'pg';
import type { Statement } from './query';
import { StoreUnavailable, type Execute } from './store';

// Instants, counts and sums all fit in a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Of the reads that arrive together, this many share a connection. */
const READS_TOGETHER = 12;
const LONGEST_READ = 10_000;

const socketOf = (client: pg.PoolClient): Duplex => (client as unknown as pg.Client).connection.stream;

export function rethrow(error: unknown): never {
  // Classes 08, 53 and 57 are a lost connection, exhausted resources and a shutdown.
  const queryAtFault = error instanceof pg.DatabaseError && !/^(08|53|57)/.test(error.code ?? '');
  throw queryAtFault ? error : new StoreUnavailable('PostgreSQL cannot be reached', { cause: error });
}

/** Statements sent in one turn leave in one packet: a system call costs more than most of them do. */
export function sendOn(client: pg.PoolClient, statement: Statement<unknown>): ReturnType<Execute> {
  const stream = socketOf(client);
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  const { sql, parameters, name, asJson } = statement;
  const text = asJson ? `select json_agg(found) as json from (${sql}) found` : sql;
  return new Promise<pg.QueryResult>((resolve, reject) => {
    // Given as text and not as options, which the driver is slow to copy.
    const request = new pg.Query(text, parameters as unknown[], (error, result) =>
      error ? reject(error) : resolve(result),
    );
    client.query(Object.assign(request, { name }));
  }).then(
    ({ rows, rowCount }) => ({ rows: asJson ? (rows[0].json ?? []) : rows, changed: rowCount ?? 0 }),
    rethrow,
  );
}

/** Every call starts with a read, so cutting off a silent connection here turns a hang into a 503. */
async function releaseAfter(client: pg.PoolClient, answers: Promise<unknown>[]): Promise<void> {
  const timer = setTimeout(() => socketOf(client).destroy(), LONGEST_READ);
  await Promise.allSettled(answers);
  clearTimeout(timer);
  client.release();
}

/** Prepared reads are the quick ones, so they can queue behind each other. Any other gets a connection to itself. */
export function readerOn(pool: pg.Pool): Execute {
  let shared: { client: Promise<pg.PoolClient>; answers: Promise<unknown>[] } | undefined;

  function share(): NonNullable<typeof shared> {
    const answers: Promise<unknown>[] = [];
    const client = new Promise((resolve) => setImmediate(resolve)).then(() => {
      if (shared?.answers === answers) shared = undefined;
      return pool.connect().catch(rethrow);
    });
    client.then(
      (taken) => releaseAfter(taken, answers),
      () => {},
    );
    return { client, answers };
  }

  return (statement) => {
    if (!shared || shared.answers.length >= READS_TOGETHER) shared = undefined;
    const batch = statement.name ? (shared ??= share()) : share();
    const answer = batch.client.then((client) => sendOn(client, statement));
    batch.answers.push(answer);
    return answer;
  };
}
