import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, heading, shown } from './support/steps';
import { takeTours } from './support/tours';

/** The words of whatever text runs off the side of the screen, other than in a strip that scrolls sideways. */
function textOffScreen() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const scrolls = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  const cut: string[] = [];
  while (texts.nextNode()) {
    const holder = texts.currentNode.parentElement!;
    const { left, right } = holder.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrolls(holder)) cut.push(holder.innerText);
  }
  return cut;
}

for (const group of ['gate', 'services'] as const) {
  test(`axe finds no violation, and no text leaves a 320-wide screen: ${group}`, async ({ browser }) => {
    test.setTimeout(400_000);
    const faults: string[] = [];
    await takeTours(browser, group, { viewport: { width: 320, height: 640 } }, async (page, screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      faults.push(...violations.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html.slice(0, 160)}`));
      faults.push(...(await page.evaluate(textOffScreen)).map((text) => `${screen}: off screen: ${text}`));
    });
    expect(faults).toEqual([]);
  });
}

async function reach(page: Page, target: Locator) {
  await target.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${target}`);
}

async function use(page: Page, target: Locator, key = 'Enter') {
  await reach(page, target);
  await page.keyboard.press(key);
}

test('a worker signs in, declares, uses a sheet and flips a switch by keyboard alone', async ({ site }) => {
  const [{ email }, page] = [
    await site.person(),
    await site.device({ viewport: { width: 1280, height: 800 } }),
  ];
  await page.goto('/');
  await reach(page, page.getByLabel('Work e-mail'));
  await page.keyboard.type(`${email}\n`);
  await reach(page, page.getByRole('textbox', { name: 'Code' }));
  await page.keyboard.type(`${/\d{6}/.exec(site.mailbox.read(email)[0].text)![0]}\n`);

  await use(page, button(page, /^Pre-access/));
  for (let question = 0; question < 7; question++)
    await use(page, page.getByRole('radio', { name: question < 6 ? 'No' : 'Yes' }).nth(question), 'Space');
  await use(page, button(page, 'Submit'));
  await expect(heading(page, 'Cleared')).toBeVisible();

  await use(page, page.getByRole('tab', { name: 'Profile' }));
  const buses = page.getByRole('switch', { name: 'Changes to my buses' });
  await use(page, buses, 'Space');
  await expect(buses).not.toBeChecked();
  await use(page, button(page, 'Request data deletion'));
  await reach(page, button(page, 'Go back'));
  await page.keyboard.press('Escape');
  await expect(shown(page, 'Ask for your data to be deleted?')).toBeHidden();
  await expect(button(page, 'Request data deletion')).toBeFocused();
});
