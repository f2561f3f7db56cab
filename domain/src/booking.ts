import { z } from 'zod';
import { dateInput, distinct, idInput, instant, instantInput, requiredText, wholeNumber } from './fields';
import { personSchema } from './person';
import { failWith } from './problems';
import { HOUR, MINUTE } from './site-time';

/** An offer is anything with seats to book. */
export const offerKinds = ['course', 'trip'] as const;
export type OfferKind = (typeof offerKinds)[number];

const CANCEL_CUT_OFF: Record<OfferKind, number> = { course: 24 * HOUR, trip: HOUR };
/** Departures this far apart, or less, overlap. */
export const OVERLAP = 30 * MINUTE;
export const MOST_REPEAT_DAYS = 366;

export function mayBook(startsAt: number, now: number): boolean {
  return now < startsAt;
}

export function mayCancel(kind: OfferKind, startsAt: number, now: number): boolean {
  return now <= startsAt - CANCEL_CUT_OFF[kind];
}

const offerStatus = z.enum(['scheduled', 'cancelled']);
export type OfferStatus = z.infer<typeof offerStatus>;
/** How an admin's lists divide offers. `scheduled` is those still to come. */
export const offerLists = ['scheduled', 'past', 'cancelled'] as const;
export const routeStatuses = ['active', 'cancelled'] as const;

export const bookingSchema = z.object({
  id: z.string(),
  kind: z.enum(offerKinds),
  courseId: z.string().optional(),
  tripId: z.string().optional(),
  userId: z.string(),
  stop: z.string().nullable(),
  status: z.enum(['booked', 'cancelled', 'attended']),
  /** The course's title or the route's name. */
  title: z.string(),
  startsAt: instant,
  createdAt: instant,
});
export type Booking = z.infer<typeof bookingSchema>;

export const rosterEntrySchema = bookingSchema.extend({ person: personSchema });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

const offerSchema = z.object({
  id: z.string(),
  capacity: z.number(),
  seatsLeft: z.number(),
  status: offerStatus,
  /** The caller's own seat. */
  booking: bookingSchema.pick({ status: true, stop: true }).nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const courseSchema = offerSchema.extend({
  title: z.string(),
  trainer: z.string(),
  place: z.string(),
  startsAt: instant,
  endsAt: instant,
});
export type Course = z.infer<typeof courseSchema>;

export const busRouteSchema = z.object({
  id: z.string(),
  name: z.string(),
  stops: z.array(z.string()),
  status: z.enum(routeStatuses),
});
export type BusRoute = z.infer<typeof busRouteSchema>;

export const tripSchema = offerSchema.extend({
  routeId: z.string(),
  routeName: z.string(),
  stops: z.array(z.string()),
  departsAt: instant,
});
export type Trip = z.infer<typeof tripSchema>;

const capacity = wholeNumber(1, 1000);
const courseFields = z.object({
  title: requiredText(120),
  trainer: requiredText(120),
  place: requiredText(120),
  startsAt: instantInput,
  endsAt: instantInput,
  capacity,
});
export const courseInput = courseFields.refine(
  ({ startsAt, endsAt }) => !(Date.parse(endsAt) <= Date.parse(startsAt)),
  { ...failWith('ends_before_start'), path: ['endsAt'] },
);
export type CourseInput = z.infer<typeof courseInput>;
export const courseChange = courseFields.extend({ status: offerStatus }).partial();

export const busRouteInput = z.object({
  name: requiredText(120),
  stops: z.array(requiredText(80)).min(1).max(50).superRefine(distinct),
});
export type BusRouteInput = z.infer<typeof busRouteInput>;
export const busRouteChange = busRouteInput.extend({ status: z.enum(routeStatuses) }).partial();

const tripFields = z.object({ routeId: idInput, departsAt: instantInput, capacity });
export const tripInput = tripFields.extend({
  /** Makes the same trip, by the site's clocks, on each day up to this one. */
  repeatUntil: dateInput.optional(),
});
export type TripInput = z.infer<typeof tripInput>;
export const tripChange = tripFields.extend({ status: offerStatus }).partial();

export const stopInput = z.object({ stop: requiredText(80) });
