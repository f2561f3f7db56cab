import { issueCodeByHand } from '../modules/auth/codes';
import { Site } from '../modules/site/service';
import { setUpSite } from '../modules/site/set-up';
import { readStorage } from '../platform/config';
import { withSite, withStore } from './storage';

type InitOptions = Record<'siteName' | 'timeZone' | 'adminName' | 'adminEmail' | 'adminNumber', string> & {
  company?: string;
};

export async function init({
  siteName,
  timeZone,
  adminName,
  adminEmail,
  adminNumber,
  company = siteName,
}: InitOptions): Promise<void> {
  const admin = { fullName: adminName, email: adminEmail, employeeNo: adminNumber, company };
  await withStore(readStorage(process.env).database, (store) =>
    setUpSite(store, { siteName, timeZone }, admin, Date.now()),
  );
  console.log(`${siteName} is set up. Run "workplace serve", and sign in as ${adminEmail}.`);
}

export async function printSignInCode(email: string): Promise<void> {
  const code = await withSite(readStorage(process.env).database, async (store) =>
    issueCodeByHand(store, await Site.open(store), email, Date.now()),
  );
  console.log(code);
  console.error('It works once, for ten minutes. They enter their e-mail and tap "I already have a code".');
}
