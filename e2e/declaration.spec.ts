import { declaration } from '../server/test/answers';
import { expect, test } from './support/fixtures';
import { answerDeclaration, button, declare, heading, openTab, shown, tap } from './support/steps';

test('the untouched form is refused, with its first gap in view', async ({ site }) => {
  const { page, get } = await site.signedIn();
  await tap(page, /^Pre-access/);
  await tap(page, 'Submit');
  await expect(shown(page, 'Answer this question to continue').first()).toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  expect(await get('/declarations/today')).toEqual({ declaration: null });
});

test('an update replaces Cleared; after Referred there is no form, and site health is told', async ({
  site,
}) => {
  const admin = await site.signedIn({ roles: ['admin'] });
  await admin.patch('/admin/settings', { emergencyPhone: '131', siteHealthPhone: '200' });
  const [{ page, employeeNo }, guard] = [
    await site.signedIn({ fullName: 'Ana Muñoz' }),
    await site.person({ roles: ['guard'] }),
  ];
  await declare(page);
  await heading(page, 'Cleared').waitFor();
  await guard.post('/scan', { employeeNo, checkpoint: 'Main gate' });

  await tap(page, 'Update my declaration');
  await expect(shown(page, 'This replaces the declaration you filed earlier today')).toBeVisible();
  await answerDeclaration(page, /chest pain/);
  await expect(
    shown(page, 'You answered Yes to: Chest pain, fainting or dizziness; Fit to work safely'),
  ).toBeVisible();
  await page.getByLabel('Anything site health should know?').fill('On the <stairs>');
  await tap(page, 'Submit');
  await expect(heading(page, 'Referred')).toBeVisible();
  for (const name of [
    'Call emergency: 131',
    'Call site health: 200',
    /Replaced, Cleared$/,
    /Stands, Referred$/,
  ])
    await expect(button(page, name)).toBeVisible();
  await expect(button(page, /Submit|Update my declaration/)).toBeHidden();
  await tap(page, 'Back');
  await expect(shown(page, 'Referred: contact site health')).toBeVisible();

  await tap(admin.page, 'Declaration referred, Ana Muñoz');
  await expect(shown(admin.page, 'May be on site')).toBeVisible();
  await tap(admin.page, 'Show answers');
  await expect(shown(admin.page, 'On the <stairs>')).toBeVisible();
});

test('at the site’s midnight Home and Credential turn over by themselves, and a draft is dropped', async ({
  site,
}) => {
  site.travelTo('2027-01-07T02:55:00Z');
  const [who, page] = [await site.person(), await site.device()];
  await who.post('/declarations', declaration());
  await page.clock.install();
  await page.goto('/');
  await site.enterCode(page, who.email);
  await tap(page, /^Pre-access/);
  await tap(page, 'Update my declaration');
  await page.getByRole('radio', { name: 'No' }).first().click();
  await openTab(page, 'Home');
  await tap(page, /^Pre-access/);
  await tap(page, 'Update my declaration');
  await expect(shown(page, '1 of 7 answered')).toBeVisible();
  await openTab(page, 'Home');
  await expect(shown(page, 'Declared until 23:59')).toBeVisible();

  site.travelTo(site.clock.now() + 600_000);
  await page.clock.fastForward(600_000);
  await expect(shown(page, 'Declaration due')).toBeVisible();
  await openTab(page, 'Credential');
  await tap(page, 'Declare now');
  await expect(shown(page, '0 of 7 answered')).toBeVisible();
});

test('a lapsed credential is never called ready', async ({ site }) => {
  const { page } = await site.signedIn({ credentialValidUntil: '2027-01-05' });
  await declare(page);
  await tap(page, 'Show my credential');
  await expect(shown(page, 'Credential out of date')).toBeVisible();
  await expect(shown(page, /Ready for the gate/)).toBeHidden();
});
