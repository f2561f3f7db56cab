import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import which from 'which';

/** The machine's own Chromium, or else the one that Playwright has downloaded. */
export function findChromium(): string | undefined {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return onPath.find((path) => path !== null) ?? [chromium.executablePath()].find((path) => existsSync(path));
}

export const quietBrowser = [
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
];
