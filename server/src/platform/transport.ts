import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { Refusal } from './errors';

const self = "'self'";
const none = "'none'";

const pageHeaders = helmet({
  xFrameOptions: { action: 'deny' },
  // Other hosts under the site's name are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [none],
      // WebAssembly decodes QR codes.
      scriptSrc: [self, "'wasm-unsafe-eval'"],
      // React Native for the web writes its styles at run time.
      styleSrc: [self, "'unsafe-inline'"],
      imgSrc: [self, 'data:', 'blob:'],
      fontSrc: [self],
      connectSrc: [self],
      workerSrc: [self],
      baseUri: [none],
      formAction: [none],
      frameAncestors: [none],
    },
  },
});

/** Of the headers that a page gets, those that mean something for data. */
export const dataHeaders = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};

export function protectPages(scope: FastifyInstance): void {
  scope.addHook('onRequest', (request, reply, done) => pageHeaders(request.raw, reply.raw, () => done()));
}

/** Refuses whatever did not come through a trusted proxy by HTTPS, but for a load balancer's health check. */
export function requireHttps(app: FastifyInstance): void {
  app.addHook('onRequest', ({ protocol, url }, _, done) =>
    done(protocol === 'https' || url === '/health' ? undefined : new Refusal(403, 'https_required')),
  );
}
