import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { defaultSettings, type Settings } from '@workplace/domain/settings';
import { randomBytes } from 'node:crypto';
import { insertRow, prepared, query, unlessTaken } from '../../db/query';
import type { Db, Store, Transaction } from '../../db/store';
import { found } from '../../platform/errors';

type Purpose = 'token' | 'seal' | 'address' | 'code';
type Hmac = ReturnType<typeof hmac.create>;

const storedSettings = prepared(() => query.selectFrom('site').select(['version', 'settings']));

async function readSettings(db: Db): Promise<{ version: number; settings: Settings }> {
  const { version, settings } = found(await db.first(storedSettings({})));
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

  // Keyed once and copied for each use: an offline batch takes 1,440 signatures, and Node's HMAC is slow to set up.
  private readonly keyed: Record<Purpose, Hmac>;
  private readonly scratch: Hmac;

  private constructor(
    private readonly store: Store,
    secret: Uint8Array,
  ) {
    const keyedFor = (purpose: Purpose): Hmac =>
      hmac.create(sha256, secret).update(Buffer.from(`${purpose}:`));
    this.keyed = {
      token: keyedFor('token'),
      seal: keyedFor('seal'),
      address: keyedFor('address'),
      code: keyedFor('code'),
    };
    this.scratch = keyedFor('token');
  }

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
    return new Site(store, Buffer.from(secret, 'hex'));
  }

  /** Every call learns the stored version with its session, so a change on any server counts at once. */
  async settings(version?: number): Promise<Settings> {
    if (!this.known || this.known.version !== version) this.known = await readSettings(this.store.read);
    return this.known.settings;
  }

  /** HMAC-SHA256 under the site's secret. `purpose` keeps one use from standing in for another. */
  sign(purpose: Purpose, data: Uint8Array | string): Buffer {
    const digest = Buffer.allocUnsafe(sha256.outputLen);
    this.keyed[purpose]
      ._cloneInto(this.scratch)
      .update(typeof data === 'string' ? Buffer.from(data) : data)
      .digestInto(digest);
    return digest;
  }
}
