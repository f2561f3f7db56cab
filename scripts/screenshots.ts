// Walks through the demo site in Chromium and saves a picture of each screen. By default, the ones in the docs.
import { chromium, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { tours } from '../e2e/support/tours';
import { createDemo } from '../server/src/demo/server';
import { findChromium, quietBrowser } from './chromium';
import { builtWebApp, repository } from './paths';

const inDocs = ['home', 'credential', 'declaration-form', 'fatigue', 'verdict-allowed'];

const { values: options } = parseArgs({
  options: {
    /** Saves every screen, to this folder. */
    all: { type: 'string' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    text: { type: 'string', default: '100' },
  },
});

const folder = mkdtempSync(join(tmpdir(), 'workplace-screenshots-'));
const { app } = await createDemo(folder, builtWebApp);
const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: [...quietBrowser, '--use-fake-device-for-media-stream'],
});

async function save(page: Page, name: string): Promise<void> {
  await page.addStyleTag({ content: `html { font-size: ${options.text}% }` });
  await page.waitForTimeout(500);
  if (options.all || inDocs.includes(name))
    await page.screenshot({ path: join(options.all ?? join(repository, 'docs/screenshots'), `${name}.png`) });
}

try {
  for (const tour of Object.values(tours)) {
    const viewport = { width: Number(options.width), height: Number(options.height) };
    const page = await browser.newPage({ baseURL, viewport, permissions: ['camera'] });
    page.setDefaultTimeout(10_000);
    await tour(page, (name) => save(page, name));
    await page.close();
  }
} finally {
  await browser.close();
  await app.close();
  rmSync(folder, { recursive: true });
}
