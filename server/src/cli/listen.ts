import { SECOND } from '@workplace/domain/site-time';
import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';

/** The built command lies as deep in its package as this file does. */
export const webRoot = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

const GRACE = 10 * SECOND;

/** Calls under way are answered first, for a few seconds at most. */
async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info('stopping');
  // A connection whose call ends after the close would otherwise be kept alive.
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE).unref();
  await app.close();
}

export async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(app));
  return app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new Error(
      `${error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST'}: ${error.message}`,
    );
  });
}
