import type { FastifyBaseLogger } from 'fastify';

export interface Job {
  runNow(): void;
  stop(): Promise<void>;
}

/** Runs `work` again and again, never twice at once. Every server runs every job, so `work` must claim what it takes. */
export function startJob(
  log: FastifyBaseLogger,
  name: string,
  work: (stopping: AbortSignal) => Promise<void>,
  every = 1000,
): Job {
  let running: Promise<void> | undefined;
  const stopping = new AbortController();

  function runNow(): void {
    if (stopping.signal.aborted) return;
    running ??= work(stopping.signal)
      .catch((error: Error) => log.error({ job: name, stack: error.stack }, 'job failed'))
      .finally(() => (running = undefined));
  }

  const timer = setInterval(runNow, every).unref();
  return {
    runNow,
    async stop() {
      stopping.abort();
      clearInterval(timer);
      await running;
    },
  };
}
