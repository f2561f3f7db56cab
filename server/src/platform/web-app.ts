import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';
import { Refusal } from './errors';
import { protectPages } from './transport';

/** Serves the app's web build under /app/. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  protectPages(app);
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });
  const schema = { hide: true };
  for (const url of ['/', '/app']) app.get(url, { schema }, (_, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', { schema }, (request, reply) => {
    const path = request.params['*'];
    // A path with no file ending is one of the app's own screens.
    const file = extname(path) ? path : 'index.html';
    if (file.includes('\0')) throw new Refusal(404, 'not_found');
    const namedByContent = /[0-9a-f]{32}/.test(file);
    return reply
      .header('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
}
