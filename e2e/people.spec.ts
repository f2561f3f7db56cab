import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { fill, openAdmin } from './support/admin-steps';
import { expect, test } from './support/fixtures';
import { button, enterNumber, heading, openTab, pick, shown, tap } from './support/steps';

async function upload(page: Page, label: string, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('an admin adds a person with a photo, which the guard sees and the credential keeps offline', async ({
  site,
}) => {
  const { page: admin } = await site.signedIn({ roles: ['admin', 'guard'] });
  await openAdmin(admin, 'People');
  await tap(admin, 'New person');
  await fill(admin, {
    'Full name': 'Zoë Núñez',
    'E-mail': 'Zoe@Example.com',
    'Employee number': '00417',
    Company: 'Northline',
    'Valid until': '2028-01-31',
  });
  await tap(admin, 'Save');
  const create = { width: 1200, height: 900, channels: 3, background: 'teal' } as const;
  await upload(admin, 'Add photo', 'zoe.png', 'image/png', await sharp({ create }).png().toBuffer());
  const photoIn = (page: Page) => page.getByRole('img', { name: 'Photo of Zoë Núñez' });
  await expect(photoIn(admin)).toHaveJSProperty('naturalWidth', 440);

  const page = await site.device();
  await page.goto('/');
  const fetched = page.waitForResponse(/photos/);
  await site.enterCode(page, 'zoe@example.com');
  await fetched;
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/photo')));
  await page.route(/photos/, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Credential');
  await expect(photoIn(page)).toHaveJSProperty('naturalWidth', 440);

  await tap(admin, 'Edit');
  await pick(admin, 'Suspended');
  await tap(admin, 'Save');
  await tap(admin, 'Sign out everywhere');
  await tap(admin, 'Sign them out');
  await tap(admin, 'Back');
  await fill(admin, { Search: 'nunez' });
  await expect(button(admin, /^Zoë Núñez.*Suspended/)).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();

  await openTab(admin, 'Guard');
  await enterNumber(admin, '00417');
  await expect(heading(admin, 'Credential suspended')).toBeVisible();
  await expect(photoIn(admin)).toBeVisible();
  await expect(shown(admin, /compare this photo/)).toBeVisible();
});

test('a people file is previewed, corrected and imported, with its byte-order mark and leading zeros', async ({
  site,
}) => {
  const { page, get } = await site.signedIn({ roles: ['admin'] });
  const fileWith = (date: string) =>
    Buffer.from(
      `\uFEFFEmployee Number;Full name;E-mail;Company;Valid until;Shift\r\n00417;Zoë Núñez;zoe@example.com;Northline;${date};A\r\n`,
    );
  await openAdmin(page, 'People');
  await tap(page, 'Import people');
  await upload(page, 'Choose a file', 'staff.csv', 'text/csv', fileWith('01/02/2028'));
  await expect(shown(page, 'Row 2, Valid until')).toBeVisible();
  await expect(shown(page, /"01\/02\/2028" is ambiguous/)).toBeVisible();
  await expect(button(page, 'Import')).toBeHidden();

  await upload(page, 'Choose a file', 'staff.csv', 'text/csv', fileWith('2028-02-01'));
  await expect(shown(page, 'Ignored columns: Shift')).toBeVisible();
  expect((await get('/admin/people?search=zoe')).items).toEqual([]);
  await tap(page, 'Import');
  await shown(page, 'Imported').waitFor();
  await tap(page, 'Back');
  await expect(button(page, /^Zoë Núñez, 00417 · Northline/)).toBeVisible();
});
