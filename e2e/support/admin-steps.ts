import type { Page } from '@playwright/test';
import { choose, heading, openTab, shown, tap } from './steps';

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

export async function openAdmin(page: Page, screen: string) {
  // The second tap returns the tab to its first screen.
  await openTab(page, 'Admin');
  await openTab(page, 'Admin');
  await tap(page, screen);
}

export async function addCourse(page: Page, title: string, capacity: number) {
  await openAdmin(page, 'Courses');
  await tap(page, 'New course');
  await fill(page, {
    Title: title,
    Trainer: 'Rosa Díaz',
    Place: 'Room 2',
    'Start date': '2027-01-12',
    'Start time': '09:00',
    'End date': '2027-01-12',
    'End time': '12:00',
    Capacity: String(capacity),
  });
  await tap(page, 'Save');
  await shown(page, title).waitFor();
}

export async function addRoute(page: Page, name: string, stops: string[]) {
  await openAdmin(page, 'Bus routes');
  await tap(page, 'New route');
  await fill(page, { Name: name, Stops: stops.join('\n') });
  await tap(page, 'Save');
  await heading(page, 'Bus routes').waitFor();
}

export async function addTrip(page: Page, route: string, date: string, time: string, repeatUntil = '') {
  await openAdmin(page, 'Bus trips');
  await tap(page, 'New trip');
  await choose(page, 'Route', route);
  await fill(page, {
    'Departure date': date,
    'Departure time': time,
    Capacity: '40',
    'Repeat daily until': repeatUntil,
  });
  await tap(page, 'Save');
  await heading(page, 'Bus trips').waitFor();
}
