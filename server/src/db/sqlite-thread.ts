// The thread that `sqlite-committer.ts` starts. Each message is one transaction, and is answered once it is on disk.
import { parentPort, workerData } from 'node:worker_threads';
import type { Statement } from './query';
import { openForWriting } from './sqlite-connection';
import { runnerOn } from './sqlite-statements';

export type ThreadFailure = Pick<NodeJS.ErrnoException, 'code' | 'message'>;

const connection = openForWriting(workerData as string);
// In KB. The ends of the indexes fit, and no cache would hold the rest.
connection.pragma('cache_size = -4000');
const execute = runnerOn(connection);
const commit = connection.transaction((writes: Statement<unknown>[]) => writes.forEach(execute));

parentPort?.on('message', (writes: Statement<unknown>[]) => {
  try {
    commit.immediate(writes);
    parentPort?.postMessage(null);
  } catch (error) {
    const { code, message } = error as ThreadFailure;
    parentPort?.postMessage({ code, message });
  }
});
