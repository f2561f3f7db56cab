import type { Page } from '@playwright/test';
import { fill, openAdmin } from './support/admin-steps';
import { expect, test } from './support/fixtures';
import { button, heading, openTab, pick, shown, tap } from './support/steps';

async function addVehicle(page: Page, Plate: string) {
  await tap(page, 'Add a vehicle');
  await fill(page, { Plate, Make: 'Toyota', Model: 'Hilux', Colour: 'White' });
  await tap(page, 'Save');
}

test('check 9: "ab 12 cd" is stored as AB12CD, Pending, and shows Approved once an admin approves', async ({
  site,
}) => {
  const [{ page }, { page: admin }] = [await site.signedIn(), await site.signedIn({ roles: ['admin'] })];
  await tap(page, 'Vehicles');
  await addVehicle(page, 'AB-12-CD');
  await expect(shown(page, /Remove the hyphen/)).toBeVisible();
  await fill(page, { Plate: 'ab 12 cd' });
  await tap(page, 'Save');
  await expect(button(page, /^AB12CD.*Pending/)).toBeVisible();

  await openAdmin(admin, 'Vehicle approvals');
  await tap(admin, /^AB12CD/);
  await pick(admin, 'Approve');
  await tap(admin, 'Save decision');
  await expect(shown(admin, 'Nothing is waiting')).toBeVisible();
  await page.reload();
  await tap(page, /^AB12CD.*Approved/);
  await fill(page, { Colour: 'Red' });
  await tap(page, 'Save');
  await expect(button(page, /^AB12CD.*Red.*Pending/)).toBeVisible();

  await openAdmin(admin, 'Vehicle approvals');
  await tap(admin, /^AB12CD/);
  await pick(admin, 'Reject');
  await tap(admin, 'Save decision');
  await expect(shown(admin, 'Give a reason')).toBeVisible();
  await fill(admin, { Reason: 'No beacon' });
  await tap(admin, 'Save decision');
  await shown(admin, 'Nothing is waiting').waitFor();
  await page.reload();
  await tap(page, /^AB12CD.*Reason: No beacon, Rejected/);
  await tap(page, 'Delete vehicle');
  await tap(page, 'Delete');
  await expect(shown(page, 'No vehicles yet')).toBeVisible();
});

test('a taken plate is refused beside its field; queued offline, it is refused later with its content kept', async ({
  site,
}) => {
  const other = await site.person();
  await other.post('/vehicles', { plate: 'TÖLAB12', make: 'Ford', model: 'Ka', colour: 'Blue', type: 'car' });
  const { page } = await site.signedIn();
  await tap(page, 'Vehicles');
  await addVehicle(page, 'töl ab 12');
  await expect(shown(page, 'That plate is already registered')).toBeVisible();
  await expect(page.getByLabel('Plate')).toHaveValue('töl ab 12');

  await page.context().setOffline(true);
  await tap(page, 'Save');
  await expect(button(page, 'Vehicle, TÖLAB12, Not sent yet')).toBeVisible();
  await addVehicle(page, 'zz 99');
  await page.context().setOffline(false);
  await expect(button(page, /^ZZ99.*Pending/)).toBeVisible();
  await tap(page, 'Vehicle, TÖLAB12, Refused');
  await expect(shown(page, 'That plate is already registered')).toBeVisible();
  await expect(shown(page, 'Hilux')).toBeVisible();
});

test('check 10: a survey is answered once, and the admin reads it without a name', async ({ site }) => {
  const { page: admin } = await site.signedIn({ roles: ['admin'] });
  await openAdmin(admin, 'Surveys');
  await tap(admin, 'New survey');
  await fill(admin, {
    Title: 'Canteen',
    'Opening date': '2027-01-01',
    'Opening time': '00:00',
    'Closing date': '2027-02-01',
    'Closing time': '00:00',
    'Question 1': 'How are the meals?',
  });
  for (const [number, kind, text] of [
    [2, 'Choice', 'Best dish?'],
    [3, 'Text', 'Anything else?'],
  ] as const) {
    await tap(admin, 'Add a question');
    await fill(admin, { [`Question ${number}`]: text });
    await admin
      .getByRole('radiogroup', { name: `Answer to question ${number}` })
      .getByRole('radio', { name: kind })
      .click();
  }
  await tap(admin, 'Save');
  await expect(shown(admin, 'Give at least 2')).toBeVisible();
  await fill(admin, { 'Options for question 2': 'Soup\nStew' });
  await tap(admin, 'Save');
  await tap(admin, 'Open survey');
  await button(admin, 'Close survey').waitFor();

  const { page } = await site.signedIn({ fullName: 'Ana Quiet' });
  await tap(page, 'Surveys');
  await tap(page, /^Canteen/);
  await pick(page, '4');
  await tap(page, 'Submit');
  await expect(shown(page, 'This is required')).toBeVisible();
  await pick(page, 'Stew');
  await fill(page, { 'Anything else?': '<b>More</b> salt' });
  await tap(page, 'Submit');
  await expect(heading(page, 'Thank you')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, /^Canteen.*Answered/);
  await shown(page, 'You have answered this survey').waitFor();
  await tap(page, 'Submit');
  await expect(shown(page, 'Already answered')).toBeVisible();

  await admin.reload();
  await expect(shown(admin, '1 (100%)')).toHaveCount(2);
  await expect(shown(admin, '<b>More</b> salt')).toBeAttached();
  await expect(admin.locator('body')).not.toContainText('Ana Quiet');
});

test('a ticket gets its reply', async ({ site }) => {
  const [{ page }, { page: admin }] = [
    await site.signedIn({ roles: ['guard'] }),
    await site.signedIn({ roles: ['admin'] }),
  ];
  await openTab(page, 'Profile');
  await tap(page, /^Support/);
  await tap(page, 'New ticket');
  await fill(page, { Subject: 'Torch', Message: 'It stays off.' });
  await tap(page, 'Send');
  await shown(page, 'Open').waitFor();
  await openAdmin(admin, 'Support tickets');
  await tap(admin, /^Torch/);
  await tap(admin, 'Save');
  await expect(shown(admin, 'Write a reply')).toBeVisible();
  await fill(admin, { Reply: 'A new phone is at the gatehouse.' });
  await tap(admin, 'Save');
  await shown(admin, 'Nothing is waiting').waitFor();
  await page.reload();
  await expect(shown(page, 'A new phone is at the gatehouse.')).toBeVisible();
});

test('check 12: a deletion request is pending in the admin queue, and once done the account is gone', async ({
  site,
}) => {
  const [{ page }, { page: admin }] = [
    await site.signedIn({ fullName: 'Lee Leaver' }),
    await site.signedIn({ roles: ['admin'] }),
  ];
  await openTab(page, 'Profile');
  await tap(page, 'Request data deletion');
  await tap(page, 'Confirm request');
  await expect(shown(page, 'Pending')).toBeVisible();

  await openAdmin(admin, 'Deletion requests');
  await tap(admin, /^Lee Leaver.*Pending/);
  await tap(admin, 'Delete their data');
  await tap(admin, 'Erase and mark done');
  await openTab(admin, 'Done');
  await expect(shown(admin, 'Deleted account')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
});
