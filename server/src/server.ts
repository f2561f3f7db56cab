import type { Settings } from '@workplace/domain/settings';
import { MINUTE } from '@workplace/domain/site-time';
import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from './app';
import { openStore } from './db/open';
import { remindAdmins } from './modules/follow-ups/reminders';
import { deliverMail, MAIL_TOPIC } from './modules/notices/mail-outbox';
import { deleteExpired } from './modules/site/expiry';
import { Site } from './modules/site/service';
import type { Services } from './platform/call';
import type { Clock } from './platform/clock';
import { startJob } from './platform/jobs';
import type { Mailer } from './platform/mail';

export interface ServerOptions extends AppOptions {
  /** A PostgreSQL URL or the path of a SQLite file. */
  database: string;
  clock: Clock;
  mailer: Mailer;
  /** Used only where the database is new. */
  initialSettings?: Partial<Settings>;
}

export interface Server {
  app: FastifyInstance;
  services: Services;
}

/** Opens the database and builds the app. Closing the app closes the rest. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { clock, mailer } = options;
  const store = await openStore(options.database);
  const services = { store, clock, mailer, site: await Site.open(store, options.initialSettings) };
  const app = buildApp(services, options);
  const mail = startJob(app.log, 'mail', () => deliverMail(services, app.log));
  const jobs = [
    mail,
    startJob(app.log, 'reminders', () => remindAdmins(services)),
    startJob(app.log, 'expiry', (stopping) => deleteExpired(services, stopping), 10 * MINUTE),
  ];
  store.wakeUps.on(MAIL_TOPIC, mail.runNow);
  app.addHook('onClose', async () => {
    await Promise.all(jobs.map((job) => job.stop()));
    mailer.close();
    await store.close();
  });
  return { app, services };
}
