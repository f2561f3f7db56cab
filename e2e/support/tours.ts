import type { Page } from '@playwright/test';
import { fill, openAdmin } from './admin-steps';
import {
  answerDeclaration,
  answerFatigue,
  assess,
  button,
  declare,
  enterNumber,
  heading,
  openTab,
  pick,
  qrCode,
  shown,
  tap,
} from './steps';

/** A walk through the demo site that stops at each screen. */
type Tour = (page: Page, stop: (name: string) => Promise<void>) => Promise<void>;

async function signIn(page: Page, firstName: string, stop?: Parameters<Tour>[1]) {
  await page.goto('/');
  await stop?.('sign-in');
  await page.getByLabel('Work e-mail').fill(`${firstName}@example.com`);
  await tap(page, 'Send me a code');
  const code = /\d{6}/.exec(await shown(page, /your code is/).innerText())![0];
  await stop?.('sign-in-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await tap(page, 'Sign in');
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
}

export const tours: Record<string, Tour> = {
  async worker(page, stop) {
    await signIn(page, 'wendy', stop);
    await stop('home-due');
    await tap(page, /^Pre-access/);
    await stop('declaration-form');
    await answerDeclaration(page);
    await stop('declaration-summary');
    await tap(page, 'Submit');
    await heading(page, 'Cleared').waitFor();
    await stop('cleared');
    await page.getByRole('switch', { name: 'Remind me to declare' }).click();
    await page.mouse.wheel(0, 2000);
    await stop('recent-days');
    await tap(page, 'Back');
    await stop('home');
    await tap(page, /^Fatigue/);
    await page.getByTestId('score-point').nth(19).click();
    await stop('fatigue');
    await tap(page, 'Start assessment');
    await stop('fatigue-question');
    await answerFatigue(page, [3, 3, 3, 3, 2]);
    await stop('fatigue-review');
    await tap(page, 'See my result');
    await stop('fatigue-high');
    await tap(page, 'Done');
    await tap(page, 'Back');
    await stop('home-fatigue');
    await tap(page, 'Activity');
    await stop('activity');
    await tap(page, /^Type: /);
    await stop('picker');
    await tap(page, 'Close');
    await openTab(page, 'Credential');
    await qrCode(page).waitFor();
    await stop('credential');
    await openTab(page, 'Profile');
    await stop('profile');
  },

  async workerServices(page, stop) {
    await signIn(page, 'wendy');
    await tap(page, 'Surveys');
    await stop('surveys');
    await tap(page, /^Camp/);
    await stop('survey');
    await pick(page, '4');
    await pick(page, 'Rooms');
    await tap(page, 'Submit');
    await stop('survey-thanks');
    await openTab(page, 'Home');
    await tap(page, 'Courses');
    await stop('courses');
    await tap(page, /^First aid/);
    await stop('course');
    await openTab(page, 'Home');
    await tap(page, 'Buses');
    await fill(page, { Date: new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10) });
    await stop('buses');
    await tap(page, /05:00, Town to site/);
    await pick(page, 'Hospital');
    await stop('trip');
    await tap(page, 'Book');
    await stop('booked');
    await tap(page, 'Done');
    await tap(page, 'Your bookings');
    await stop('bookings');
    await openTab(page, 'Home');
    await tap(page, 'Vehicles');
    await stop('vehicles');
    await tap(page, /^KX42PL/);
    await stop('vehicle-form');
    await openTab(page, 'Profile');
    await tap(page, 'Request data deletion');
    await stop('deletion-question');
    await tap(page, 'Go back');
    await stop('profile-end');
    await tap(page, /^Support/);
    await tap(page, 'New ticket');
    await tap(page, 'Send');
    await stop('ticket-form');
    await fill(page, { Subject: 'Locker 12', Message: 'The lock has jammed.' });
    await tap(page, 'Send');
    await stop('support');
  },

  async unwellWorker(page, stop) {
    await signIn(page, 'tomas');
    await tap(page, /^Pre-access/);
    await answerDeclaration(page, /fever|chest/);
    await tap(page, 'Submit');
    await heading(page, 'Referred').waitFor();
    await stop('referred');
  },

  async workerWithoutSignal(page, stop) {
    const stored = page.waitForResponse(/offline-batch/);
    await signIn(page, 'priya');
    await stored;
    await page.waitForTimeout(1000);
    await page.context().setOffline(true);
    await declare(page);
    await stop('declaration-unsent');
    await tap(page, 'Show my credential');
    await stop('credential-offline');
    await openTab(page, 'Home');
    await tap(page, 'Back');
    await assess(page, [4, 4, 3, 3, 2]);
    await stop('fatigue-unsent');
    await tap(page, 'Done');
    await stop('fatigue-offline');
    await tap(page, 'Back');
    await stop('home-offline');
    await tap(page, /waiting to be sent/);
    await stop('outbox');
  },

  async guard(page, stop) {
    await signIn(page, 'gabriel');
    await enterNumber(page, '00417');
    await stop('verdict-allowed');
    await tap(page, 'Entry');
    await enterNumber(page, '00422');
    await stop('verdict-denied');
    await tap(page, 'Exit');
    await stop('scan');
  },

  async admin(page, stop) {
    await signIn(page, 'amira');
    await stop('notice-banner');
    await tap(page, 'Dismiss');
    await tap(page, /^Notices/);
    await stop('notices');
    await tap(page, 'Back');
    await openTab(page, 'Admin');
    await stop('admin');
    await tap(page, 'Follow-ups');
    await stop('follow-ups');
    await tap(page, /^Wendy/);
    await stop('follow-up');
    await tap(page, 'Acknowledge');
    await tap(page, 'Show answers');
    await stop('follow-up-acknowledged');
    for (const screen of [
      'Fatigue overview',
      'Today’s board',
      'Access log',
      'Who is inside',
      'Settings',
      'Audit log',
    ]) {
      await openTab(page, 'Admin');
      await tap(page, screen);
      await stop(screen.toLowerCase().replace(/\W+/g, '-'));
    }
    for (const [screen, row, editable] of [
      ['Vehicle approvals', /^TR77VN/, false],
      ['Support tickets', /^Company name/, false],
      ['Deletion requests', /^Priya/, false],
      ['Courses', /^First aid/, true],
      ['Bus routes', /^Town to site/, false],
      ['Bus trips', /Town to site.*43 seats left/, true],
      ['Surveys', /^Camp/, true],
      ['People', /^Kofi/, true],
    ] as const) {
      const name = `admin-${screen.toLowerCase().replace(' ', '-')}`;
      await openAdmin(page, screen);
      await stop(name);
      await button(page, row).first().click();
      await stop(`${name}-one`);
      if (!editable) continue;
      await tap(page, 'Edit');
      await stop(`${name}-form`);
    }
    await openAdmin(page, 'Surveys');
    await tap(page, 'New survey');
    await tap(page, 'Save');
    await stop('admin-surveys-new');
  },
};
