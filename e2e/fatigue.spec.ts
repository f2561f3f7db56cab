import { readFileSync } from 'node:fs';
import { assessment } from '../server/test/answers';
import { expect, test } from './support/fixtures';
import { answerFatigue, assess, button, heading, openTab, saved, shown, tap } from './support/steps';

test('check 6: 3, 3, 3, 3, 2 is High, an admin’s open app is told, and the worker sees who took it up', async ({
  site,
}) => {
  const admin = await site.signedIn({ roles: ['admin'], fullName: 'Amira Haddad' });
  await admin.patch('/admin/settings', { supervisorPhone: '555 0117' });
  const { page } = await site.signedIn({ fullName: 'Wendy Okafor' });
  await assess(page, [3, 3, 3, 3, 2]);
  await expect(page.getByRole('img', { name: 'Score 14 out of 20' })).toBeVisible();
  await expect(heading(page, 'High')).toBeVisible();
  await expect(shown(page, 'Supervisor notice sent')).toBeVisible();
  await expect(button(page, /^Call the site: 555\s0117$/)).toBeVisible();

  await expect(button(admin.page, 'Notices, 1 unread')).toBeVisible();
  await tap(admin.page, 'High fatigue result, Wendy Okafor');
  await tap(admin.page, 'Acknowledge');
  await expect(shown(page, /^Seen by Amira Haddad at 09:0\d$/)).toBeVisible();

  await tap(admin.page, 'Show answers');
  await expect(shown(admin.page, 'Probably doze')).toBeVisible();
  await tap(admin.page, 'Close follow-up');
  await expect(shown(admin.page, 'Say what was done before closing this')).toBeVisible();
  await admin.page.getByLabel('Action taken').fill('Driven home');
  await tap(admin.page, 'Back');
  await tap(admin.page, 'Keep editing');
  await tap(admin.page, 'Close follow-up');
  await expect(shown(admin.page, 'Closed by Amira Haddad')).toBeVisible();
  await tap(admin.page, 'Back');
  await expect(shown(admin.page, 'None waiting')).toBeVisible();
  await expect(button(admin.page, 'Notices')).toBeVisible();
});

test('opening a new notice, or a reminder, keeps the action being typed for another follow-up', async ({
  site,
}) => {
  const { page } = await site.signedIn({ roles: ['admin'] });
  const action = page.getByRole('textbox', { name: 'Action taken' });
  async function openHighOf(fullName: string) {
    await (await site.person({ fullName })).post('/fatigue', assessment(14));
    await tap(page, `High fatigue result, ${fullName}`);
  }
  async function acknowledgeAndReturn() {
    await tap(page, 'Acknowledge');
    await expect(action).toHaveValue('');
    await tap(page, 'Back');
    await expect(action).toHaveValue('Driven home');
  }
  await openHighOf('Wendy Okafor');
  await openHighOf('Tomas Berg');
  await tap(page, 'Acknowledge');
  await action.fill('Driven home');

  await openHighOf('Ines Duarte');
  await acknowledgeAndReturn();

  // Wendy's is still open, beneath the one being typed in.
  site.travelTo('2027-01-06T13:00:00Z');
  await tap(page, /^High fatigue result, Wendy Okafor/);
  await acknowledgeAndReturn();
});

test('answers outlast leaving and a reload, and the limit is told before the form', async ({ site }) => {
  const { page, post } = await site.signedIn();
  await post('/fatigue', assessment(1));
  await post('/fatigue', assessment(2));
  await tap(page, /^Fatigue/);
  await tap(page, 'Start assessment');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await answerFatigue(page, [4, 2]);
  await shown(page, 'Question 3 of 5').waitFor();
  await tap(page, 'Back');
  await saved(page);
  await page.reload();
  await tap(page, 'Start assessment');
  await tap(page, 'Previous question');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('16 to under 18 h');
  await answerFatigue(page, [3, 1, 0, 0], 2);
  await tap(page, 'See my result');
  await expect(heading(page, 'Moderate')).toBeVisible();
  await tap(page, 'Done');
  await expect(shown(page, 'Feeling worse? Tell your supervisor.')).toBeVisible();
  await expect(button(page, 'Start assessment')).toBeHidden();
  await tap(page, 'Back');
  await expect(shown(page, 'Today: Moderate')).toBeVisible();
});

test('on a short screen each question starts in view, wherever the last answer was', async ({ site }) => {
  const { page } = await site.signedIn({}, await site.device({ viewport: { width: 320, height: 400 } }));
  await tap(page, /^Fatigue/);
  await tap(page, 'Start assessment');
  await answerFatigue(page, [4]);
  await expect(heading(page, /^By the time you next get to bed/)).toBeInViewport({ ratio: 1 });
});

test('a result of last year shows its year', async ({ site }) => {
  const { page, post } = await site.signedIn();
  for (const daysAgo of [6, 5]) await post('/fatigue', { ...assessment(1), waitedSeconds: daysAgo * 86_400 });
  await tap(page, 'Activity');
  await expect(shown(page, /, 09:0\d$/)).toHaveText([/^Fri 1 Jan,/, /^31 Dec 2026,/]);
});

test('a history that cannot be read is not shown as an empty one', async ({ site }) => {
  const page = await site.device({ serviceWorkers: 'block' });
  await page.route(`${site.url}/fatigue`, (route) =>
    route.fulfill({ status: 500, headers: { 'x-server-time': String(site.clock.now()) }, json: {} }),
  );
  await site.signedIn({}, page);
  await tap(page, /^Fatigue/);
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await expect(page.getByText(/No score yet|left today/)).toHaveCount(0);
});

for (const [name, scores] of Object.entries({
  'no results': [],
  'one result': [20],
  '30 zeros': Array(30).fill(0),
  '31 results': Array.from({ length: 31 }, (_, index) => index % 21),
})) {
  test(`at 320 wide, the chart of ${name} fits and puts each point at its score`, async ({ site }) => {
    const { page, post } = await site.signedIn(
      {},
      await site.device({ viewport: { width: 320, height: 640 } }),
    );
    for (const score of scores) {
      site.travelTo(site.clock.now() + 9 * 3_600_000);
      await post('/fatigue', assessment(score));
    }
    await tap(page, /^Fatigue/);
    if (scores.length === 0) return expect(shown(page, 'No results yet')).toBeVisible();

    const chart = page.getByRole('img', { name: /^Chart of/ });
    const last30 = scores.slice(-30);
    await expect(chart.locator('circle')).toHaveCount(last30.length);
    const middle = (element: Element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    const [zero, twenty] = [
      await chart.getByText('0', { exact: true }).evaluate(middle),
      await chart.getByText('20', { exact: true }).evaluate(middle),
    ];
    const points = await Promise.all(
      (await chart.locator('circle').all()).map((point) => point.evaluate(middle)),
    );
    points.forEach(({ x, y }, index) => {
      expect(Math.abs((20 * (zero.y - y)) / (zero.y - twenty.y) - last30[index])).toBeLessThan(0.25);
      expect(x > (points[index - 1]?.x ?? zero.x) && x < 300).toBe(true);
    });

    await page.mouse.click(points[0].x, twenty.y + 5);
    await expect(shown(page, 'Sleep in the past 24 hours')).toBeVisible();
    await expect(
      page.locator('[aria-live]', { hasText: new RegExp(`\\d\\d:\\d\\d\\s${last30[0]} / 20`) }),
    ).toBeVisible();
  });
}

test('an admin previews thresholds, edits advice and exports; the worker’s next result follows', async ({
  site,
}) => {
  const worker = await site.person();
  await worker.post('/fatigue', assessment(10));
  const { page } = await site.signedIn({ roles: ['admin', 'employee'] });
  await openTab(page, 'Admin');
  await tap(page, 'Settings');
  await page.getByLabel('High from').fill('8');
  await tap(page, 'Save');
  await expect(shown(page, 'High must start above Moderate')).toBeVisible();
  await page.getByLabel('High from').fill('10');
  await expect(shown(page, '1 (was 0)')).toBeVisible();
  await page.getByLabel('Advice for High').fill('Go to the rest room <now>');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Fatigue overview');
  await expect(shown(page, '0 low · 1 moderate · 0 high')).toBeVisible();
  const download = page.waitForEvent('download');
  await tap(page, 'Export as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFFDate,.*\r\n.*,10,moderate\r\n$/,
  );

  await openTab(page, 'Home');
  await assess(page, [2, 2, 2, 2, 2]);
  await expect(shown(page, 'Go to the rest room <now>')).toBeVisible();
  await expect(shown(page, 'Nobody has been notified. Tell your supervisor now.')).toBeVisible();
});
