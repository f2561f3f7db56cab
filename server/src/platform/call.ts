import type { User } from '@workplace/domain/person';
import type { Settings } from '@workplace/domain/settings';
import type { Db, Store, Transaction } from '../db/store';
import type { Site } from '../modules/site/service';
import type { Clock } from './clock';
import type { Mailer } from './mail';

/** What a running server is made of. */
export interface Services {
  store: Store;
  clock: Clock;
  mailer: Mailer;
  site: Site;
}

/** Who is calling, and the site as it stood when they did. */
export interface Caller {
  user: Pick<User, 'id' | 'roles'>;
  sessionId: string;
  settings: Settings;
  now: number;
  today: string;
}

export interface ReadCall extends Caller {
  db: Db;
}

export interface WriteCall extends Caller {
  db: Transaction;
  idempotencyKey: string | null;
}
