import { MOST_REPEAT_DAYS, type OfferStatus, type Trip, type TripInput } from '@workplace/domain/booking';
import { addDays, DAY, iso, siteDate, siteInstant, siteTime } from '@workplace/domain/site-time';
import { insertRow } from '../../db/query';
import type { ReadCall, WriteCall } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { changeOffer } from '../bookings/offers';
import { readOffer, toOffer, type OfferRow } from '../bookings/queries';
import { lockedOffer } from '../bookings/seats';
import { lockedBusRoute } from './bus-routes';

export function toTrip(row: OfferRow): Trip {
  return {
    ...toOffer(row),
    routeId: row.routeId ?? '',
    routeName: row.title,
    stops: JSON.parse(row.stops ?? '[]') as string[],
    departsAt: iso(row.startsAt),
  };
}

export async function readTrip(call: ReadCall, id: string): Promise<Trip> {
  return toTrip(await readOffer(call, 'trip', id));
}

/** The same time on the site's clocks on each later day, also across a clock change. */
function repeats(first: number, until: string | undefined, timeZone: string): number[] {
  if (!until) return [];
  const date = siteDate(first, timeZone);
  const days = (Date.parse(until) - Date.parse(date)) / DAY;
  if (days < 0 || days >= MOST_REPEAT_DAYS)
    throw new Refusal(400, 'repeat_range', { field: 'repeatUntil', params: { limit: MOST_REPEAT_DAYS } });
  const time = siteTime(first, timeZone);
  return Array.from({ length: days }, (_, day) => siteInstant(addDays(date, day + 1), time, timeZone));
}

/** Gives the first of the trips made. */
export async function createTrips(call: WriteCall, input: TripInput): Promise<Trip> {
  const { routeId, capacity } = input;
  const { name: title } = await lockedBusRoute(call.db, routeId);
  const add = (id: string, startsAt: number): Promise<number> =>
    call.db.run(
      insertRow('offers', {
        id,
        kind: 'trip',
        title,
        startsAt,
        endsAt: startsAt,
        capacity,
        status: 'scheduled',
        trainer: '',
        place: '',
        routeId,
      }),
    );

  const [firstId, first] = [newId(), Date.parse(input.departsAt)];
  await add(firstId, first);
  await Promise.all(repeats(first, input.repeatUntil, call.settings.timeZone).map((at) => add(newId(), at)));
  return readTrip(call, firstId);
}

export async function changeTrip(
  call: WriteCall,
  id: string,
  { departsAt, ...change }: Partial<Omit<TripInput, 'repeatUntil'>> & { status?: OfferStatus },
): Promise<Trip> {
  const route = change.routeId ? await lockedBusRoute(call.db, change.routeId) : undefined;
  const offer = await lockedOffer(call, 'trip', id);
  const startsAt = departsAt ? Date.parse(departsAt) : offer.startsAt;
  await changeOffer(call, offer, {
    ...change,
    ...(route && { title: route.name }),
    startsAt,
    endsAt: startsAt,
  });
  return readTrip(call, id);
}
