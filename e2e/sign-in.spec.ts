import { query } from '../server/src/db/query';
import { smtpMailer, smtpOptions } from '../server/src/platform/mail';
import { startSmtp } from '../server/test/smtp';
import { expect, startSite, test } from './support/fixtures';
import { heading, openTab, shown, tap } from './support/steps';

test('a wrong code can be corrected, and an inactive account is told to contact support', async ({
  site,
}) => {
  const [{ email }, page] = [await site.person({ active: false }), await site.device()];
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await tap(page, 'Send me a code');
  await page.getByRole('textbox', { name: 'Code' }).fill('12345');
  await tap(page, 'Sign in');
  await expect(shown(page, /That code is wrong/)).toBeVisible();
  await expect(shown(page, /Demo/)).toBeHidden();
  await tap(page, 'Change e-mail');
  await site.enterCode(page, email);
  await expect(shown(page, 'Account not enabled, contact support')).toBeVisible();
});

test('tabs follow the roles, and a 403 takes the screen away', async ({ site }) => {
  const { page, id } = await site.signedIn({ roles: ['employee', 'guard'] });
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Credential/, /Guard/, /Profile/]);
  // The last call of starting up, which would otherwise meet the 403 first.
  await page.waitForFunction(() => localStorage.getItem('secret.codes'));
  await site.services.store.write((db) =>
    db.run(query.updateTable('users').set({ isEmployee: 0 }).where('id', '=', id)),
  );
  await tap(page, 'Activity');
  await expect(page.getByRole('tab')).toHaveText([/Guard/, /Profile/]);
});

test('a reload keeps the sign-in and the screen; a 401 returns to sign-in', async ({ site }) => {
  const { page } = await site.signedIn();
  await tap(page, 'Activity');
  await expect(page).toHaveURL(/\/app\/activity$/);
  await page.reload();
  await expect(shown(page, 'No activity yet')).toBeVisible();
  site.travelTo('2027-03-01T12:00:00Z');
  await page.reload();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
});

test('signing out leaves nothing of the account on the device, and ends the session', async ({ site }) => {
  const { page, id } = await site.signedIn();
  await openTab(page, 'Profile');
  const ended = page.waitForResponse(/sign-out/);
  await tap(page, 'Sign out');
  expect((await ended).status()).toBe(200);
  await expect(heading(page, /Arrive ready/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(id);
});

test('a list that fails says so and can be retried, and never reads as empty', async ({ site }) => {
  const { page } = await site.signedIn();
  const failure = {
    status: 500,
    headers: { 'x-server-time': String(site.clock.now()) },
    json: { code: 'server_error' },
  };
  await page.route(`${site.url}/activity*`, (route) => route.fulfill(failure));
  await tap(page, 'Activity');
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await expect(shown(page, 'No activity yet')).toBeHidden();
  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(shown(page, 'No activity yet')).toBeVisible();
});

test('a code asked for as "Ana@Example.com " arrives by SMTP, and still works after a reload', async ({
  browser,
}) => {
  const smtp = await startSmtp();
  const site = await startSite(browser, 'UTC', {
    mailer: smtpMailer(smtpOptions(smtp.url), 'site@example.com'),
  });
  await site.person({ email: 'ana@example.com', fullName: 'Ana Mailed' });
  const page = await site.device();
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill('Ana@Example.com ');
  await tap(page, 'Send me a code');
  await expect.poll(() => smtp.received).toMatchObject([{ to: ['ana@example.com'] }]);
  await page.reload();
  await page.getByLabel('Work e-mail').fill('ana@example.com');
  await tap(page, 'I already have a code');
  await page.getByRole('textbox', { name: 'Code' }).fill(/code is (\d{6})/.exec(smtp.received[0].raw)![1]);
  await tap(page, 'Sign in');
  await expect(heading(page, 'Ana Mailed')).toBeVisible();
  expect(await site.close()).toEqual([]);
  await smtp.close();
});

test('a passkey is added, signs in, and stops working once removed', async ({ site }) => {
  const page = await site.device({ baseURL: site.url.replace('127.0.0.1', 'localhost') });
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const { email } = await site.signedIn({}, page);
  async function openPasskeys() {
    await openTab(page, 'Profile');
    await tap(page, /^Passkeys/);
  }
  async function returnByPasskey() {
    await tap(page, 'Back');
    await tap(page, 'Sign out');
    await page.getByLabel('Work e-mail').fill(email);
    await tap(page, 'Use a passkey');
  }
  await openPasskeys();
  await tap(page, 'Add a passkey');
  await expect(shown(page, 'Not used yet')).toBeVisible();
  await tap(page, 'Add a passkey');
  await expect(shown(page, /already has a passkey/)).toBeVisible();

  await returnByPasskey();
  await openPasskeys();
  await expect(shown(page, /^Last used/)).toBeVisible();
  await tap(page, 'Remove passkey');
  await tap(page, 'Remove');
  await shown(page, 'No passkeys yet').waitFor();
  await returnByPasskey();
  await expect(shown(page, /does not open this account/)).toBeVisible();
});
