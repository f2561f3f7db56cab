// Walks through the demo site in Chromium and saves a picture of each screen. By default, the ones in the docs.
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { takeTours, tours } from '../e2e/support/tours';
import { findChromium, quietBrowser } from './chromium';
import { repository } from './paths';

const inDocs = [
  ...['home', 'credential', 'declaration-form', 'fatigue', 'fatigue-high', 'buses'],
  ...['verdict-allowed', 'verdict-denied', 'admin', 'follow-up', 'fatigue-overview'],
];

const { values: options } = parseArgs({
  options: {
    /** Saves every screen, to this folder. */
    all: { type: 'string' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    text: { type: 'string', default: '100' },
  },
});

const browser = await chromium.launch({
  executablePath: findChromium(),
  args: [
    ...quietBrowser,
    '--use-fake-device-for-media-stream',
    `--blink-settings=defaultFontSize=${(16 * Number(options.text)) / 100}`,
  ],
});
const viewport = { width: Number(options.width), height: Number(options.height) };
const folder = options.all ?? join(repository, 'docs/screenshots');
try {
  await Promise.all(
    (Object.keys(tours) as (keyof typeof tours)[]).map((group) =>
      takeTours(browser, group, { viewport }, async (page, name) => {
        if (options.all || inDocs.includes(name))
          await page.screenshot({ path: join(folder, `${name}.png`) });
      }),
    ),
  );
} finally {
  await browser.close();
}
