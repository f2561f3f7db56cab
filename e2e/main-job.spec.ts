import { expect, test } from './support/fixtures';
import {
  button,
  choose,
  declare,
  enterNumber,
  heading,
  openTab,
  photographCredential,
  qrCode,
  shown,
  tap,
} from './support/steps';

test('check 1: a new employee has no activity', async ({ site }) => {
  const { page } = await site.signedIn();
  await tap(page, 'Activity');
  await expect(shown(page, 'No activity yet')).toBeVisible();
});

test('check 2: with no declaration the scan is red, and saved as denied', async ({ site, camera }) => {
  const [guard, worker] = [await site.signedIn({ roles: ['guard'] }), await site.signedIn()];
  await expect(shown(worker.page, 'Declaration due')).toBeVisible();
  camera.show(await photographCredential(worker.page));
  await expect(heading(guard.page, 'No declaration today')).toBeVisible();
  expect((await worker.get('/activity')).items).toMatchObject([{ type: 'access', result: 'denied' }]);
});

test('check 3: a cleared worker’s own QR is read as green, and the entry is in Activity', async ({
  site,
  camera,
}) => {
  const [guard, worker] = [
    await site.signedIn({ roles: ['guard'] }),
    await site.signedIn({ fullName: 'Ana O’Neil' }),
  ];
  await declare(worker.page);
  await expect(heading(worker.page, 'Cleared')).toBeVisible();

  camera.show(await photographCredential(worker.page));
  await expect(heading(guard.page, 'Allowed')).toBeVisible();
  await expect(guard.page.getByRole('dialog').getByText('Ana O’Neil')).toBeVisible();
  await tap(guard.page, 'Entry');
  await expect(shown(guard.page, 'Entry recorded')).toBeVisible();

  await openTab(worker.page, 'Home');
  await tap(worker.page, 'Back');
  await expect(shown(worker.page, 'Declared until 23:59')).toBeVisible();
  await tap(worker.page, 'Activity');
  await expect(shown(worker.page, 'Entry')).toBeVisible();
  await expect(shown(worker.page, 'Allowed')).toBeVisible();
  await choose(worker.page, 'Type', 'Declaration');
  await expect(shown(worker.page, 'Cleared')).toBeVisible();
  await expect(shown(worker.page, 'Entry')).toBeHidden();
  await choose(worker.page, 'Month', 'December 2026');
  await expect(shown(worker.page, 'No activity yet')).toBeVisible();
});

test('check 4: a code 40 seconds old is expired', async ({ site, camera }) => {
  const [guard, worker] = [await site.signedIn({ roles: ['guard'] }), await site.signedIn()];
  await declare(worker.page);
  const picture = await photographCredential(worker.page);
  site.travelTo(site.clock.now() + 40_000);
  camera.show(picture);
  await expect(heading(guard.page, 'Expired code')).toBeVisible();
});

test('check 5: one symptom refers, and the gate says so', async ({ site, camera }) => {
  const [guard, worker] = [await site.signedIn({ roles: ['guard'] }), await site.signedIn()];
  await declare(worker.page, /fever/);
  await expect(heading(worker.page, 'Referred')).toBeVisible();
  await expect(shown(worker.page, 'Contact site health')).toBeVisible();
  camera.show(await photographCredential(worker.page));
  await expect(heading(guard.page, 'Referred')).toBeVisible();
});

test('the next code is fetched 5 seconds early, and shown when the current one ends', async ({ site }) => {
  const { page } = await site.signedIn();
  const first = page.waitForResponse(/credential\/token/);
  await openTab(page, 'Credential');
  const { expiresAt } = await (await first).json();
  await expect(shown(page, /New code in 2\d s/)).toBeVisible();
  const picture = await qrCode(page).innerHTML();

  const next = await (await page.waitForResponse(/credential\/token\?startsAt/, { timeout: 40_000 })).json();
  expect(next.issuedAt).toBe(expiresAt);
  expect(await qrCode(page).innerHTML()).toBe(picture);
  await expect.poll(() => qrCode(page).innerHTML()).not.toBe(picture);
});

test('with the camera refused, the guard is told why and can still enter a number', async ({ site }) => {
  const worker = await site.person({ credentialStatus: 'suspended' });
  const { page } = await site.signedIn({ roles: ['guard'] }, await site.device({ permissions: [] }));
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await tap(page, 'Open settings');
  await expect(shown(page, /permissions beside the address bar/)).toBeVisible();

  await enterNumber(page, 'nobody');
  await expect(shown(page, /Nobody has that employee number/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Employee number' }).fill(worker.employeeNo);
  await tap(page, 'Check');
  await expect(heading(page, 'Credential suspended')).toBeVisible();
  await expect(button(page, 'Exit')).toBeVisible();
});
