import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { builtWebApp } from '../../scripts/paths';
import { createDemo } from '../../server/src/demo/server';
import { gateTours } from './gate-tours';
import { serviceTours } from './service-tours';

export const tours = { gate: gateTours, services: serviceTours };

/** Takes a group of tours in order through a new demo site, each on a device of its own. */
export async function takeTours(
  browser: Browser,
  group: keyof typeof tours,
  device: BrowserContextOptions,
  atStop: (page: Page, name: string) => Promise<void>,
) {
  const folder = mkdtempSync(join(tmpdir(), 'workplace-tour-'));
  const { app } = await createDemo(folder, builtWebApp);
  const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
  try {
    for (const tour of Object.values(tours[group])) {
      const context = await browser.newContext({ baseURL, permissions: ['camera'], ...device });
      context.setDefaultTimeout(20_000);
      const page = await context.newPage();
      await tour(page, async (name) => {
        await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
        await page.waitForTimeout(300);
        await atStop(page, name);
      }).finally(() => context.close());
    }
  } finally {
    await app.close();
    rmSync(folder, { recursive: true });
  }
}
