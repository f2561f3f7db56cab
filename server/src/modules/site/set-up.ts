import { newUserDefaults, type User, type UserInput } from '@workplace/domain/person';
import type { Settings } from '@workplace/domain/settings';
import { addDays, siteDate } from '@workplace/domain/site-time';
import { query } from '../../db/query';
import type { Db, Store } from '../../db/store';
import { createUser, lockPeople } from '../people/service';
import { changeSettings, Site } from './service';

export async function hasPeople(db: Db): Promise<boolean> {
  return (await db.first(query.selectFrom('users').select('id').limit(1))) !== undefined;
}

/** Names the site and makes its first admin, whose credential lasts a year. */
export async function setUpSite(
  store: Store,
  settings: Pick<Settings, 'siteName' | 'timeZone'>,
  admin: Pick<UserInput, 'fullName' | 'email' | 'employeeNo' | 'company'>,
  now: number,
): Promise<User> {
  await Site.open(store);
  return store.write(async (db) => {
    lockPeople(db);
    if (await hasPeople(db)) throw new Error('This site is already set up. Nothing was changed.');
    await changeSettings(db, (current) => ({ ...current, ...settings }));
    const credentialValidUntil = addDays(siteDate(now, settings.timeZone), 365);
    return createUser(
      db,
      { ...newUserDefaults, ...admin, roles: ['employee', 'admin'], credentialValidUntil },
      now,
    );
  });
}
