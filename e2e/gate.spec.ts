import { readFileSync } from 'node:fs';
import { declaration } from '../server/test/answers';
import { expect, test, type Site } from './support/fixtures';
import {
  button,
  choose,
  enterNumber,
  heading,
  openTab,
  photographCredential,
  saved,
  shown,
  tap,
} from './support/steps';

async function clearedWorker(site: Site) {
  const worker = await site.signedIn();
  await worker.post('/declarations', declaration());
  return worker;
}

test('scan, switch tabs, return, scan: both work, and a double tap makes one event', async ({
  site,
  camera,
}) => {
  const [guard, ana, ben] = [
    await site.signedIn({ roles: ['guard'] }),
    await clearedWorker(site),
    await site.signedIn(),
  ];
  camera.show(await photographCredential(ana.page));
  await button(guard.page, 'Entry').dblclick();
  await expect(button(guard.page, 'Enter employee number')).toBeVisible();
  await expect(shown(guard.page, 'Entry · Main gate')).toBeVisible();
  await guard.page.waitForTimeout(1000);
  await openTab(guard.page, 'Profile');
  camera.show(await photographCredential(ben.page));
  await openTab(guard.page, 'Guard');
  await expect(heading(guard.page, 'No declaration today')).toBeVisible();
  await tap(guard.page, 'Exit');
  await expect(shown(guard.page, 'Exit recorded. Let them leave.')).toBeVisible();
  expect((await guard.get('/scans')).items).toMatchObject([
    { userId: ben.id, result: 'denied', direction: 'exit', confirmed: true },
    { userId: ana.id, result: 'allowed', direction: 'entry', confirmed: true },
  ]);
});

test('a green left on screen clears itself, and its event stays unconfirmed', async ({ site }) => {
  const [{ page }, worker] = [await site.signedIn({ roles: ['guard'] }), await site.person()];
  await worker.post('/declarations', declaration());
  await enterNumber(page, worker.employeeNo);
  await expect(heading(page, 'Allowed')).toBeVisible();
  await expect(shown(page, /^Manual entry/)).toBeVisible();
  await expect(heading(page, 'Allowed')).toBeHidden({ timeout: 20_000 });
  await expect(shown(page, 'Entry · Main gate · manual · unconfirmed')).toBeVisible();
});

test('with its reply lost a scan is never green, and one tap gets the first verdict', async ({
  site,
  camera,
}) => {
  const [guard, worker] = [await site.signedIn({ roles: ['guard'] }), await clearedWorker(site)];
  await guard.page.route('**/scan', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  camera.show(await photographCredential(worker.page));
  await expect(heading(guard.page, 'Cannot verify: no connection')).toBeVisible();
  await expect(button(guard.page, 'Entry')).toBeHidden();
  await tap(guard.page, 'Scan again');
  await expect(heading(guard.page, 'Allowed')).toBeVisible();
  expect((await guard.get('/scans')).items).toHaveLength(1);
});

test('the phone remembers its checkpoint, and admins can filter, count and export the scans', async ({
  site,
}) => {
  const [ana, ben] = [
    await site.person({ fullName: 'Ana Muñoz' }),
    await site.person({ fullName: 'Ben Cole' }),
  ];
  await ana.post('/declarations', declaration());
  await (
    await site.person({ roles: ['admin'] })
  ).patch('/admin/settings', { checkpoints: ['Main gate', 'Plant'] });
  const { page, post } = await site.signedIn({ roles: ['guard', 'admin'] });
  await post('/scan', { employeeNo: ben.employeeNo, checkpoint: 'Main gate' });
  await tap(page, 'Change checkpoint');
  await page.getByRole('radio', { name: 'Plant' }).click();
  await saved(page);
  await page.reload();
  await enterNumber(page, ana.employeeNo);
  await tap(page, 'Entry');

  await openTab(page, 'Admin');
  await tap(page, 'Today’s board');
  await expect(page.getByRole('group', { name: 'Cleared: 1' })).toBeVisible();
  await tap(page, 'Last recorded inside, 1');
  await expect(shown(page, 'Plant')).toBeVisible();
  await openTab(page, 'Admin');
  await tap(page, 'Access log');
  await expect(shown(page, 'Ben Cole')).toBeVisible();
  await choose(page, 'Checkpoint', 'Plant');
  await expect(shown(page, 'Ben Cole')).toBeHidden();
  const download = page.waitForEvent('download');
  await tap(page, 'Export as CSV');
  expect(
    readFileSync(await (await download).path(), 'utf8')
      .trim()
      .split('\n'),
  ).toEqual([expect.any(String), expect.stringContaining('Ana Muñoz')]);
  await tap(page, /^Person: /);
  await page.getByLabel('Search').fill('cole');
  await tap(page, /^Ben Cole/);
  await expect(shown(page, 'No scans match')).toBeVisible();
});
