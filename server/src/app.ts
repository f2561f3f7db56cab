import swagger from '@fastify/swagger';
import { MINUTE } from '@workplace/domain/site-time';
import { fastify, LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accessLogRoutes } from './modules/access-log/routes';
import { activityRoutes } from './modules/activity/routes';
import { auditRoutes } from './modules/audit/routes';
import { authRoutes } from './modules/auth/routes';
import { bookingRoutes } from './modules/bookings/routes';
import { busRoutes } from './modules/buses/routes';
import { courseRoutes } from './modules/courses/routes';
import { credentialRoutes } from './modules/credential/routes';
import { declarationRoutes } from './modules/declarations/routes';
import { deletionRoutes } from './modules/deletion/routes';
import { fatigueRoutes } from './modules/fatigue/routes';
import { followUpRoutes } from './modules/follow-ups/routes';
import { gateRoutes } from './modules/gate/routes';
import { noticeRoutes } from './modules/notices/routes';
import type { SiteAddress } from './modules/passkeys/relying-party';
import { passkeyRoutes } from './modules/passkeys/routes';
import { peopleImportRoutes } from './modules/people-import/routes';
import { peopleRoutes } from './modules/people/routes';
import { photoRoutes } from './modules/photos/routes';
import { siteRoutes } from './modules/site/routes';
import { surveyRoutes } from './modules/surveys/routes';
import { ticketRoutes } from './modules/tickets/routes';
import { vehicleRoutes } from './modules/vehicles/routes';
import { Api } from './platform/api';
import type { Services } from './platform/call';
import { Refusal, sendError } from './platform/errors';
import { limitRates } from './platform/rate-limits';
import { dataHeaders, requireHttps } from './platform/transport';
import { serveWebApp } from './platform/web-app';

const JSON_LIMIT = 64 * 1024;

const modules = [
  authRoutes,
  credentialRoutes,
  declarationRoutes,
  gateRoutes,
  activityRoutes,
  fatigueRoutes,
  followUpRoutes,
  noticeRoutes,
  auditRoutes,
  accessLogRoutes,
  peopleRoutes,
  peopleImportRoutes,
  bookingRoutes,
  busRoutes,
  courseRoutes,
  deletionRoutes,
  photoRoutes,
  surveyRoutes,
  ticketRoutes,
  vehicleRoutes,
];

export interface AppOptions {
  logger?: FastifyServerOptions['logger'];
  https?: { cert: Buffer; key: Buffer };
  /** Whose word is taken for a caller's address, and for whether they used HTTPS. */
  trustedProxies?: string[];
  address?: SiteAddress;
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Tells the sign-in screen to look for the demo's routes. */
  demo?: boolean;
  /** Routes that only one command has. */
  extraRoutes?: (api: Api) => void;
}

/** Many clients name JSON on every call, also on one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, {}) : parse(request, text, done),
  );
}

export function buildApp(services: Services, options: AppOptions = {}): FastifyInstance {
  const app = fastify({
    logger: options.logger,
    https: options.https ?? null,
    trustProxy: options.trustedProxies ?? false,
    // Long enough for a 20 MB file on a poor line.
    requestTimeout: 5 * MINUTE,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_LIMIT,
    frameworkErrors: sendError,
  }) as unknown as FastifyInstance;
  if (options.trustedProxies) requireHttps(app);
  acceptEmptyJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found');
  });
  // The route's pattern, not the URL: a query string can hold a name.
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  void app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Employee Workplace Services', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  void app.register(async (scope) => {
    scope.addHook('onSend', (_request, reply, _payload, done) => {
      // The app sets its clock by this.
      void reply.headers(dataHeaders).header('x-server-time', services.clock.now());
      done();
    });
    const api = new Api(scope, services);
    await limitRates(scope);
    scope.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
    siteRoutes(api, options.demo ?? false);
    passkeyRoutes(api, options.address ?? {});
    for (const addRoutes of modules) addRoutes(api);
    options.extraRoutes?.(api);
  });

  const { webRoot } = options;
  if (webRoot) void app.register((scope) => serveWebApp(scope, webRoot));
  return app;
}
