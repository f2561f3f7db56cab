import { toStatement } from './query';
import { sharingCommits, type Changes, type Commit } from './shared-commits';
import { StoreUnavailable, type Db, type Store, type Transaction } from './store';

const NEEDS_TRANSACTION = new Error('This write needs a transaction of its own');

function giveUp(): never {
  throw NEEDS_TRANSACTION;
}

/** Reads what has been committed, and only notes the writes. So it cannot read them back, or wait for one. */
function noting({ writes, topics }: Changes, read: Db): Transaction {
  return {
    all: (runnable) => (writes.length > 0 ? giveUp() : read.all(runnable)),
    first: (runnable) => (writes.length > 0 ? giveUp() : read.first(runnable)),
    run: giveUp,
    lock: () => {},
    defer: (write) => void writes.push(toStatement(write)),
    wake: (topic) => void topics.push(topic),
  };
}

/**
 * Runs work outside any transaction, and commits its writes together with those of other calls.
 * Work that needs more than that, or loses a race, has changed nothing, and runs again as an ordinary `write`.
 */
export function optimistically(read: Db, write: Store['write'], commit: Commit): Store['write'] {
  const commitShared = sharingCommits(commit);
  return async (work) => {
    const changes: Changes = { writes: [], topics: [] };
    try {
      const result = await work(noting(changes, read));
      await commitShared(changes).catch((error: unknown) =>
        error instanceof StoreUnavailable ? Promise.reject(error) : giveUp(),
      );
      return result;
    } catch (error) {
      if (error === NEEDS_TRANSACTION) return write(work);
      throw error;
    }
  };
}
