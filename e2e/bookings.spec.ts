import { addCourse, addRoute, addTrip, fill, openAdmin } from './support/admin-steps';
import { expect, test } from './support/fixtures';
import { button, choose, heading, openTab, pick, shown, tap } from './support/steps';

test('check 7: the second person to want the only seat reads "Course full"', async ({ site }) => {
  const { page: admin } = await site.signedIn({ roles: ['admin'] });
  await addCourse(admin, 'First aid', 1);
  const [first, second] = [await site.signedIn({ fullName: 'Ana First' }), await site.signedIn()];
  for (const { page } of [first, second]) {
    await tap(page, 'Courses');
    await tap(page, /^First aid, Tue 12 Jan, 09:00.*1 seat left/);
  }
  await tap(first.page, 'Book');
  await expect(heading(first.page, 'Seat booked')).toBeVisible();
  await tap(second.page, 'Book');
  await expect(shown(second.page, 'Course full')).toBeVisible();
  await expect(shown(second.page, '0 of 1')).toBeVisible();

  await openTab(first.page, 'Home');
  await expect(button(first.page, /^First aid, Tue 12 Jan, 09:00$/)).toBeVisible();
  await tap(first.page, 'Activity');
  await expect(shown(first.page, 'Booked')).toBeVisible();

  await tap(admin, /^First aid/);
  await expect(shown(admin, 'Ana First')).toBeVisible();
  await admin.getByRole('switch', { name: 'Attended' }).click();
  await expect(admin.getByRole('switch', { name: 'Attended' })).toBeChecked();
});

test('those booked hear of a cancelled course, unless they silenced it, and all find it in the inbox', async ({
  site,
}) => {
  const { page: admin } = await site.signedIn({ roles: ['admin'] });
  await addCourse(admin, 'Rigging', 5);
  const [alerted, silenced] = [await site.signedIn(), await site.signedIn()];
  for (const { get, post } of [alerted, silenced])
    await post(`/courses/${(await get('/courses')).items[0].id}/book`);
  await openTab(silenced.page, 'Profile');
  await silenced.page.getByRole('switch', { name: 'Changes to my courses' }).click();

  await tap(admin, /^Rigging/);
  await tap(admin, 'Edit');
  await fill(admin, { Capacity: '1' });
  await tap(admin, 'Save');
  await expect(shown(admin, 'The capacity cannot be less than the 2 already booked')).toBeVisible();
  await tap(admin, 'Back');
  await tap(admin, 'Leave and discard');
  await tap(admin, 'Cancel course');
  await tap(admin, 'Cancel it');

  await tap(alerted.page, /^Your course is cancelled/);
  await expect(shown(alerted.page, 'This course has been cancelled')).toBeVisible();
  await button(silenced.page, 'Notices, 1 unread').waitFor();
  expect(await button(silenced.page, 'Dismiss').count()).toBe(0);
  await tap(silenced.page, 'Notices, 1 unread');
  await expect(shown(silenced.page, 'Your course is cancelled')).toBeVisible();
});

test('check 8: a seat on a bus that leaves in 30 minutes cannot be cancelled, and the cut-off is explained', async ({
  site,
}) => {
  const { page: admin } = await site.signedIn({ roles: ['admin'] });
  await addRoute(admin, 'Town to site', ['Market', 'Hospital']);
  await addTrip(admin, 'Town to site', '2027-01-06', '09:30');
  await addTrip(admin, 'Town to site', '2027-01-06', '10:00');
  const { page } = await site.signedIn();
  await tap(page, 'Buses');
  await choose(page, 'Route', 'Town to site');
  await tap(page, /^Wed 6 Jan, 09:30.*40 seats left/);
  await tap(page, 'Book');
  await expect(shown(page, 'Pick one of this route’s stops')).toBeVisible();
  await pick(page, 'Hospital');
  await tap(page, 'Book');
  await tap(page, 'Done');

  await tap(page, /^Wed 6 Jan, 10:00/);
  await pick(page, 'Market');
  await tap(page, 'Book');
  await expect(shown(page, /another bus that leaves within 30 minutes/)).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Wed 6 Jan, 09:30.*Booked/);
  await tap(page, 'Cancel booking');
  await expect(shown(page, /cancelling closes 1 hour before departure/)).toBeVisible();
  await expect(shown(page, 'You have a seat')).toBeVisible();

  await openAdmin(admin, 'Bus trips');
  await tap(admin, /^Wed 6 Jan, 09:30/);
  await expect(shown(admin, 'From Hospital')).toBeVisible();
});

test('a phone in another zone finds the trip of 27 August at 00:15 under 27 August, and needs a connection to book', async ({
  site,
}) => {
  const { page: admin } = await site.signedIn({ roles: ['admin'] });
  await addRoute(admin, 'Night bus', ['Camp']);
  await addTrip(admin, 'Night bus', '2027-08-26', '00:15', '2027-08-28');
  const { page } = await site.signedIn({}, await site.device({ timezoneId: 'America/Los_Angeles' }));
  await tap(page, 'Buses');
  await fill(page, { Date: '2027-08-27' });
  await expect(button(page, /Night bus/)).toHaveCount(1);

  await page.context().setOffline(true);
  await tap(page, /^Fri 27 Aug, 00:15/);
  await tap(page, 'Book');
  await expect(page.getByRole('alert').getByText('Needs connection')).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, 'Book');
  await tap(page, 'Done');
  await tap(page, /^Fri 27 Aug, 00:15.*Booked/);
  await tap(page, 'Cancel booking');
  await expect(shown(page, 'Your booking is cancelled')).toBeVisible();
  await expect(shown(page, '40 of 40')).toBeVisible();
});
