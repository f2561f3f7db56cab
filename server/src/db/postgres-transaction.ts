import type pg from 'pg';
import { batched } from './postgres-batch';
import { rethrow, sendOn } from './postgres-wire';
import { toStatement, type Statement } from './query';
import { dbOver, type Execute, type Transaction } from './store';

export const CHANNEL = 'workplace';

export async function transact<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrow);
  const deferred: Statement<unknown>[] = [];
  const topics: string[] = [];
  // The connection is pipelined and runs statements in order, so those with no result are not waited for.
  const unawaited: Promise<unknown>[] = [];

  /** Sends what has been deferred, then these. */
  function post(...statements: Statement<unknown>[]): void {
    for (const statement of [...batched(deferred.splice(0)), ...statements]) {
      const answer = sendOn(client, statement);
      answer.catch(() => {});
      unawaited.push(answer);
    }
  }
  const call = (name: string, sql: string, ...parameters: unknown[]): void => post({ name, sql, parameters });
  const execute: Execute = (statement) => {
    post();
    // After one failure the rest fail too, and only the first says why.
    return sendOn(client, statement).catch((error: unknown) =>
      Promise.all(unawaited).then(() => Promise.reject(error)),
    );
  };

  try {
    post({ sql: 'begin', parameters: [] });
    const result = await work({
      ...dbOver(execute),
      defer: (write) => void deferred.push(toStatement(write)),
      lock: (name) => call('lock', 'select pg_advisory_xact_lock(hashtextextended($1, 0))', name),
      wake: (topic) => void topics.push(topic),
    });
    if (topics.length > 0)
      call('wake', 'select pg_notify($1, topic) from unnest($2::text[]) topic', CHANNEL, topics);
    post({ sql: 'commit', parameters: [] });
    await Promise.all(unawaited);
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
