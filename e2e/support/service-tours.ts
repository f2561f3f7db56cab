import { fill, openAdmin } from './admin-steps';
import { button, enterNumber, openTab, pick, shown, tap } from './steps';
import { signIn, type Tour } from './tour';

export const serviceTours: Record<string, Tour> = {
  async workerServices(page, stop) {
    await signIn(page, 'wendy');
    await tap(page, 'Surveys');
    await stop('surveys');
    await tap(page, /^Camp/);
    await stop('survey');
    await pick(page, '4');
    await pick(page, 'Rooms');
    await tap(page, 'Submit');
    await stop('survey-thanks');
    await openTab(page, 'Home');
    await tap(page, 'Courses');
    await stop('courses');
    await tap(page, /^First aid/);
    await stop('course');
    await openTab(page, 'Home');
    await tap(page, 'Buses');
    await fill(page, { Date: new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10) });
    await stop('buses');
    await tap(page, /05:00, Town to site/);
    await pick(page, 'Hospital');
    await stop('trip');
    await tap(page, 'Book');
    await stop('booked');
    await tap(page, 'Done');
    await tap(page, 'Your bookings');
    await stop('bookings');
    await openTab(page, 'Home');
    await tap(page, 'Vehicles');
    await stop('vehicles');
    await tap(page, /^KX42PL/);
    await stop('vehicle-form');
    await openTab(page, 'Profile');
    await tap(page, 'Request data deletion');
    await stop('deletion-question');
    await tap(page, 'Go back');
    await stop('profile-end');
    await tap(page, /^Support/);
    await tap(page, 'New ticket');
    await tap(page, 'Send');
    await stop('ticket-form');
    await fill(page, { Subject: 'Locker 12', Message: 'The lock has jammed.' });
    await tap(page, 'Send');
    await stop('support');
  },

  async adminConsole(page, stop) {
    await signIn(page, 'amira');
    for (const [screen, row, editable] of [
      ['Vehicle approvals', /^TR77VN/, false],
      ['Support tickets', /^Company name/, false],
      ['Deletion requests', /^Priya/, false],
      ['Courses', /^First aid/, true],
      ['Bus routes', /^Town to site/, false],
      ['Bus trips', /Town to site.*43 seats left/, true],
      ['Surveys', /^Camp/, true],
      ['People', /^Kofi/, true],
    ] as const) {
      const name = `admin-${screen.toLowerCase().replace(' ', '-')}`;
      await openAdmin(page, screen);
      await stop(name);
      await button(page, row).first().click();
      await stop(`${name}-one`);
      if (!editable) continue;
      await tap(page, 'Edit');
      await stop(`${name}-form`);
    }
    await openAdmin(page, 'Surveys');
    await tap(page, 'New survey');
    await tap(page, 'Save');
    await stop('admin-surveys-new');

    await openAdmin(page, 'People');
    await tap(page, 'Import people');
    const header = 'Employee number,Full name,E-mail,Company,Valid until,Roles,Shift';
    const row =
      'CONTRACTOR-0000000000417,Maximiliana Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad,max@example.com,Consolidated Northern Drilling and Blasting Services International';
    for (const [name, date] of [
      ['import-errors', '01/02/2035'],
      ['import-preview', '2035-02-01'],
    ] as const) {
      const chooser = page.waitForEvent('filechooser');
      await tap(page, 'Choose a file');
      await (
        await chooser
      ).setFiles({
        name: 'staff.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(`${header}\n${row},${date},employee guard admin,A`),
      });
      await shown(page, /^(1 problem|Preview)/).waitFor();
      await stop(name);
    }
    await tap(page, 'Import');
    await shown(page, 'Imported').waitFor();
  },

  /** The person whom `adminConsole` imports: a long name, every tab, and no records. */
  async newcomer(page, stop) {
    await signIn(page, 'max');
    await stop('long-home');
    for (const screen of [/^Fatigue/, 'Vehicles', 'Activity']) {
      await tap(page, screen);
      await stop(`empty-${String(screen).replace(/\W/g, '').toLowerCase()}`);
      await tap(page, 'Back');
    }
    await page.route(/\/courses$/, (route) =>
      route.fulfill({
        status: 500,
        headers: { 'x-server-time': String(Date.now()) },
        json: { code: 'server_error' },
      }),
    );
    await tap(page, 'Courses');
    await stop('failed-list');
    await openTab(page, 'Credential');
    await stop('long-credential');
    await openTab(page, 'Guard');
    await enterNumber(page, 'CONTRACTOR-0000000000417');
    await stop('long-verdict');
    await tap(page, 'Entry');
    await openTab(page, 'Profile');
    await stop('long-profile');
    await tap(page, /^Passkeys/);
    await stop('passkeys');
    await page.context().setOffline(true);
    await openTab(page, 'Home');
    await tap(page, 'Back');
    await tap(page, 'Buses');
    await stop('offline-list');
  },
};
