import type Database from 'better-sqlite3';
import type { Statement } from './query';
import type { Execute } from './store';

type Outcome = Awaited<ReturnType<Execute>>;
type Run = (parameters: readonly unknown[]) => Outcome;

interface Read {
  statement: Statement<unknown>;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

const found = (rows: unknown[]): Outcome => ({ rows, changed: rows.length });

function prepare(connection: Database.Database, statement: Statement<unknown>): Run {
  // SQLite compiles a statement anew for each value of a parameter that it has statistics on. The plus hides the value.
  const sql = statement.sql.replace(/\$\d+/g, statement.name ? '+?' : '?');
  const plain = connection.prepare(sql);
  if (!plain.reader) return (parameters) => ({ rows: [], changed: plain.run(parameters).changes });
  if (!statement.asJson) return (parameters) => found(plain.all(parameters));

  const fields = plain.columns().map(({ name }) => `'${name}', "${name}"`);
  const asJson = connection
    .prepare(`select json_group_array(json_object(${fields.join()})) from (${sql})`)
    .pluck();
  return (parameters) => found(JSON.parse(asJson.get(parameters) as string) as unknown[]);
}

/** Runs statements on one connection, and keeps the prepared ones. */
export function runnerOn(connection: Database.Database): (statement: Statement<unknown>) => Outcome {
  const kept = new Map<string, Run>();
  return (statement) => {
    const { name, parameters } = statement;
    let run = name && kept.get(name);
    if (!run) {
      run = prepare(connection, statement);
      if (name) kept.set(name, run);
    }
    return run(parameters);
  };
}

/** Reads that arrive together share one transaction, and so one round of file locks. */
export function groupReads(writer: Database.Database, reader: Database.Database): Execute {
  const [onWriter, onReader] = [writer, reader].map((connection) => {
    const execute = runnerOn(connection);
    return connection.transaction((reads: Read[]) => {
      for (const { statement, resolve, reject } of reads) {
        try {
          resolve(execute(statement));
        } catch (error) {
          reject(error);
        }
      }
    });
  });
  let waiting: Read[] = [];

  function runWaiting(): void {
    const reads = waiting;
    waiting = [];
    try {
      // Each commit empties the reader's cache, so the writer reads whenever it has nothing uncommitted.
      (writer.inTransaction ? onReader : onWriter)?.(reads);
    } catch (error) {
      for (const { reject } of reads) reject(error);
    }
  }

  return (statement) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ statement, resolve, reject }) === 1) setImmediate(runWaiting);
    });
}
