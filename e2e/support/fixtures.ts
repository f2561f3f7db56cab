import { test as base, expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { UserInput } from '@workplace/domain/person';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium, quietBrowser } from '../../scripts/chromium';
import { builtWebApp } from '../../scripts/paths';
import type { ServerOptions } from '../../server/src/server';
import { createStandIn } from '../../server/src/stand-in/server';
import { FakeCamera } from './camera';

export async function startSite(browser: Browser, timeZone: string, options: Partial<ServerOptions> = {}) {
  const server = await createStandIn(timeZone, {
    webRoot: builtWebApp,
    logger: { level: 'error' },
    ...options,
  });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const pages: Page[] = [];
  const faults: string[] = [];

  async function call(method: string, path: string, token?: string, payload?: object) {
    const reply = await server.app.inject({
      method: method as 'GET',
      url: path,
      payload,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    expect(reply.statusCode, reply.body).toBeLessThan(300);
    return reply.json();
  }

  /** Makes someone, with a way to call the API as them. */
  async function person(fields: Partial<UserInput> = {}) {
    const made: Record<'id' | 'email' | 'employeeNo' | 'fullName' | 'token', string> = await call(
      'POST',
      '/stand-in/people',
      undefined,
      fields,
    );
    return {
      ...made,
      get: (path: string) => call('GET', path, made.token),
      post: (path: string, body: object = {}) => call('POST', path, made.token, body),
      patch: (path: string, body: object) => call('PATCH', path, made.token, body),
    };
  }

  /** A device of its own, in a zone that is not the site's. */
  async function device(options: BrowserContextOptions = {}) {
    const context = await browser.newContext({
      baseURL: url,
      viewport: { width: 390, height: 844 },
      timezoneId: 'Asia/Tokyo',
      permissions: ['camera'],
      ...options,
    });
    context.setDefaultTimeout(15_000);
    context.on('request', (request) => {
      if (!/^(http:\/\/(127\.0\.0\.1|localhost):|blob:|data:)/.test(request.url()))
        faults.push(`left loopback: ${request.url()}`);
    });
    context.on(
      'console',
      (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
    );
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    const page = await context.newPage();
    pages.push(page);
    return page;
  }

  async function enterCode(page: Page, email: string) {
    await page.getByLabel('Work e-mail').fill(email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    const field = page.getByRole('textbox', { name: 'Code' });
    await field.waitFor();
    await field.fill(/code is (\d{6})/.exec(server.mailbox.read(email)[0].text)![1]);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  /** Makes someone and signs them in through the screens. */
  async function signedIn(fields: Partial<UserInput> = {}, on?: Page) {
    const who = await person(fields);
    const page = on ?? (await device());
    await page.goto('/');
    await enterCode(page, who.email);
    await page.getByRole('tab', { name: 'Profile' }).waitFor();
    return { ...who, page };
  }

  /** Moves the server's clock, and lets it run on from there. */
  function travelTo(at: number | string) {
    const ahead = new Date(at).getTime() - Date.now();
    server.clock.now = () => Date.now() + ahead;
  }
  // Mid-morning, so that no test meets midnight by chance.
  travelTo('2027-01-06T12:00:00Z');

  async function close() {
    await Promise.all(pages.map((page) => page.context().close()));
    const closed = server.app.close();
    server.app.server.closeAllConnections();
    await closed;
    return faults;
  }
  return { ...server, url, person, device, enterCode, signedIn, travelTo, close };
}

export type Site = Awaited<ReturnType<typeof startSite>>;

export const test = base.extend<{ site: Site }, { camera: FakeCamera }>({
  camera: [
    async ({ browserName: _ }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'workplace-camera-'));
      await provide(new FakeCamera(join(folder, 'frame.y4m')));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, provide) =>
      provide({ executablePath: findChromium(), args: [...quietBrowser, ...camera.launchArgs] }),
    { scope: 'worker' },
  ],
  async site({ browser, camera }, provide) {
    camera.show();
    const site = await startSite(browser, 'America/Santiago');
    await provide(site);
    // In every test: no request leaves loopback, the security policy blocks nothing, and no script error goes uncaught.
    expect(await site.close()).toEqual([]);
  },
});

export { expect };
