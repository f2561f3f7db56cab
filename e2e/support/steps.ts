import type { Page } from '@playwright/test';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: string | RegExp) => button(page, name).click();
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
/** Screens lower in a stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const qrCode = (page: Page) => page.getByRole('img', { name: 'Your QR code for the gate' });

export const pick = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** Outwaits the app's delay before it saves, on the page's own timers, which keep their order on a slow machine. */
export const saved = (page: Page) => page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));

export async function choose(page: Page, field: string, option: string) {
  await tap(page, new RegExp(`^${field}: `));
  await pick(page, option);
}

/** Seven taps: all well, but for a Yes to the question that matches `yesTo`. */
export async function answerDeclaration(page: Page, yesTo?: RegExp) {
  const questions = page.getByRole('radiogroup');
  for (let index = 0; index < 7; index++) {
    const question = (await questions.nth(index).getAttribute('aria-label'))!;
    const yes = /fit to work/.test(question) || yesTo?.test(question);
    await questions
      .nth(index)
      .getByRole('radio', { name: yes ? 'Yes' : 'No' })
      .click();
  }
}

/** Nine taps from Home to the result. */
export async function declare(page: Page, yesTo?: RegExp) {
  await tap(page, /^Pre-access/);
  await answerDeclaration(page, yesTo);
  await tap(page, 'Submit');
}

/** The worker's own screen, as a camera would see it. */
export async function photographCredential(page: Page) {
  const live = page.waitForResponse(/credential\/token/);
  await openTab(page, 'Credential');
  // The stored code shows first, and may have only a moment left.
  await live;
  await shown(page, /New code in (30|2\d) s/).waitFor();
  await page.waitForTimeout(100);
  return qrCode(page).screenshot();
}

export async function enterNumber(page: Page, employeeNo: string) {
  await tap(page, 'Enter employee number');
  await page.getByRole('textbox', { name: 'Employee number' }).fill(employeeNo);
  await tap(page, 'Check');
}

/** One tap a question. */
export async function answerFatigue(page: Page, answers: number[], firstQuestion = 1) {
  for (const [index, answer] of answers.entries()) {
    await shown(page, `Question ${firstQuestion + index} of 5`).waitFor();
    await page.getByRole('radio').nth(answer).click();
  }
}

/** From Home. Seven taps from the overview to the result. */
export async function assess(page: Page, answers: number[]) {
  await tap(page, /^Fatigue/);
  await tap(page, 'Start assessment');
  await answerFatigue(page, answers);
  await tap(page, 'See my result');
}
