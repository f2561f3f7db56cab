import type pg from 'pg';
import { rethrow, sendOn } from './postgres-wire';
import { toStatement, type Statement } from './query';
import { dbOver, type Execute, type Transaction } from './store';

export const CHANNEL = 'workplace';
const MOST_MERGED = 4;

const mergedTexts = new Map<string, string>();

/** Several prepared writes as one statement, which is atomic with no transaction around it. */
function merge(writes: Statement<unknown>[]): Statement<unknown> {
  const name = writes.map((write) => write.name).join('+');
  let sql = mergedTexts.get(name);
  if (!sql) {
    let offset = 0;
    const parts = writes.map((write, index) => {
      const text = write.sql.replace(/\$(\d+)/g, (_, number: string) => `$${offset + Number(number)}`);
      offset += write.parameters.length;
      return `write${index} as (${text})`;
    });
    sql = `with ${parts.join()} select`;
    mergedTexts.set(name, sql);
  }
  return { name, sql, parameters: ([] as unknown[]).concat(...writes.map(({ parameters }) => parameters)) };
}

/**
 * Begins only at the first lock or write. Until then there is nothing to hold or undo, and
 * each read sees what has been committed just as it would inside.
 */
export async function transact<Result>(
  pool: pg.Pool,
  read: Execute,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  let connection: Promise<pg.PoolClient> | undefined;
  let deferred: Statement<unknown>[] = [];
  const topics: string[] = [];
  // The connection is pipelined and runs statements in order, so those with no result are not waited for.
  const unawaited: Promise<unknown>[] = [];

  const onConnection: Execute = (statement) => {
    connection ??= pool.connect().catch(rethrow);
    return connection.then((client) => sendOn(client, statement));
  };
  function post(statement: Statement<unknown>): void {
    const answer = onConnection(statement);
    answer.catch(() => {});
    unawaited.push(answer);
  }
  function takeDeferred(): Statement<unknown>[] {
    const writes = deferred;
    deferred = [];
    return writes.length > 1 && writes.length <= MOST_MERGED && writes.every(({ name }) => name)
      ? [merge(writes)]
      : writes;
  }
  function catchUp(writes = takeDeferred()): void {
    if (!connection) post({ sql: 'begin', parameters: [] });
    writes.forEach(post);
  }
  const execute: Execute = (statement) => {
    if (!connection && deferred.length === 0 && statement.sql.startsWith('select')) return read(statement);
    catchUp();
    // After one failure the rest fail too, and only the first says why.
    return onConnection(statement).catch((error: unknown) =>
      Promise.all(unawaited).then(() => Promise.reject(error)),
    );
  };
  function call(name: string, sql: string, ...parameters: unknown[]): void {
    catchUp();
    post({ name, sql, parameters });
  }

  try {
    const { all, first, run } = dbOver(execute);
    const result = await work({
      all,
      first,
      run,
      defer: (write) => void deferred.push(toStatement(write)),
      lock: (name) => call('lock', 'select pg_advisory_xact_lock(hashtextextended($1, 0))', name),
      wake: (topic) => void topics.push(topic),
    });
    if (topics.length > 0)
      call('wake', 'select pg_notify($1, topic) from unnest($2::text[]) topic', CHANNEL, topics);
    const writes = takeDeferred();
    if (connection || writes.length > 1) {
      catchUp(writes);
      post({ sql: 'commit', parameters: [] });
    } else writes.forEach(post);
    await Promise.all(unawaited);
    (await connection)?.release();
    return result;
  } catch (error) {
    const client = await connection?.catch(() => undefined);
    await client?.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
