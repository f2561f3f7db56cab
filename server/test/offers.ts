import { HOUR, iso } from '@workplace/domain/site-time';
import { expect } from 'vitest';
import { openSite } from './site';

const NOW = Date.parse('2027-01-06T06:00:00Z');
export const inHours = (hours: number) => iso(NOW + hours * HOUR);
export const van = { plate: 'AB12CD', make: 'Toyota', model: 'Hilux', colour: 'White', type: 'van' };
export const questions = [
  { id: 'food', kind: 'rating', text: 'How is the food?' },
  { id: 'shift', kind: 'choice', text: 'Which shift?', options: ['Day', 'Night'] },
  { id: 'more', kind: 'text', text: 'Anything else?' },
];

export function surveyAnswers(food: unknown = 4, shift: unknown = 'Day', more?: unknown) {
  const given = Object.entries({ food, shift, more }).filter(([, value]) => value !== undefined);
  return { answers: given.map(([questionId, value]) => ({ questionId, value })) };
}

/** A site with an admin, who adds what a test needs through the admin routes. */
export async function openCatalogue(options: Parameters<typeof openSite>[0] = {}) {
  const site = await openSite(options);
  const admin = await site.admin();
  async function add(plural: string, fields: object) {
    const { status, body } = await admin.post(`/admin/${plural}`, fields);
    expect(status, body.message).toBe(200);
    return body;
  }
  const route = await add('routes', { name: 'Town line', stops: ['Square', 'Station'] });
  return {
    site,
    admin,
    route,
    add,
    course: (fields: object = {}) =>
      add('courses', {
        title: 'First aid',
        trainer: 'R. Diaz',
        place: 'Room 2',
        startsAt: inHours(48),
        endsAt: inHours(50),
        capacity: 10,
        ...fields,
      }),
    trip: (fields: object = {}) =>
      add('trips', { routeId: route.id, departsAt: inHours(5), capacity: 10, ...fields }),
    survey: (fields: object = {}) =>
      add('surveys', {
        title: 'Canteen',
        questions,
        opensAt: inHours(0),
        closesAt: inHours(24),
        status: 'open',
        ...fields,
      }),
  };
}

/** How many replies had each code; a success counts as "ok". */
export function codesOf(replies: { status: number; body: { code?: string } }[]) {
  const counts: Record<string, number> = {};
  for (const { body } of replies) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1;
  return counts;
}
