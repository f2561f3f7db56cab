import type { Page } from '@playwright/test';
import { shown, tap } from './steps';

/** A walk through the demo site that stops at each screen. */
export type Tour = (page: Page, stop: (name: string) => Promise<void>) => Promise<void>;

export async function signIn(page: Page, firstName: string, stop?: Parameters<Tour>[1]) {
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
