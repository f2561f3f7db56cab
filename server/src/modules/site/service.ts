import { defaultSettings, type Settings } from '@workplace/domain/settings';
import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { insertRow, query, unlessTaken } from '../../db/query';
import type { Db, Store, Transaction } from '../../db/store';
import { found } from '../../platform/errors';

async function readSettings(db: Db): Promise<{ version: number; settings: Settings }> {
  const { version, settings } = found(
    await db.first(query.selectFrom('site').select(['version', 'settings'])),
  );
  return { version, settings: { ...defaultSettings, ...(JSON.parse(settings) as Partial<Settings>) } };
}

/** `change` sees the settings as they stand, with other admins' changes held off until it is done. */
export async function changeSettings(
  db: Transaction,
  change: (current: Settings) => Settings,
): Promise<Settings> {
  db.lock('settings');
  const { version, settings: current } = await readSettings(db);
  const settings = change(current);
  await db.run(query.updateTable('site').set({ version: version + 1, settings: JSON.stringify(settings) }));
  return settings;
}

/** The site's secret, and its settings as last read. */
export class Site {
  private known: { version: number; settings: Settings } | undefined;

  private constructor(
    private readonly store: Store,
    private readonly secret: KeyObject,
  ) {}

  /** `initial` counts only on an empty database, where the secret is made too. */
  static async open(store: Store, initial: Partial<Settings> = {}): Promise<Site> {
    const fresh = {
      id: 1,
      version: 1,
      settings: JSON.stringify({ ...defaultSettings, ...initial }),
      secret: randomBytes(32).toString('hex'),
    };
    await store.write((tx) => tx.run(unlessTaken(insertRow('site', fresh))));
    const { secret } = found(await store.read.first(query.selectFrom('site').select('secret')));
    return new Site(store, createSecretKey(secret, 'hex'));
  }

  /** Every call learns the stored version with its session, so a change on any server counts at once. */
  async settings(version?: number): Promise<Settings> {
    if (!this.known || this.known.version !== version) this.known = await readSettings(this.store.read);
    return this.known.settings;
  }

  /** HMAC-SHA256 under the site's secret. `purpose` keeps one use from standing in for another. */
  sign(purpose: 'token' | 'seal' | 'address' | 'code', data: Uint8Array | string): Buffer {
    return createHmac('sha256', this.secret).update(`${purpose}:`).update(data).digest();
  }
}
