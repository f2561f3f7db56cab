import type { Page } from '@playwright/test';
import { answerDeclaration, enterNumber, heading, openTab, qrCode, shown, tap } from './steps';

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
    await tap(page, 'Back');
    await stop('home');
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

  async unwellWorker(page, stop) {
    await signIn(page, 'tomas');
    await tap(page, /^Pre-access/);
    await answerDeclaration(page, /fever|chest/);
    await tap(page, 'Submit');
    await heading(page, 'Referred').waitFor();
    await stop('referred');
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
};
