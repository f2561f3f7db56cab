import type { BusRoute, BusRouteInput } from '@workplace/domain/booking';
import { insertRow, query, rowById, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db, Transaction } from '../../db/store';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { changeOffer } from '../bookings/offers';
import { bookingsWithOffers, isHeld } from '../bookings/queries';
import { lockedOffer } from '../bookings/seats';

export function toBusRoute(row: Tables['busRoutes']): BusRoute {
  return { ...row, stops: JSON.parse(row.stops) as string[] };
}

export async function readBusRoute(db: Db, id: string): Promise<BusRoute> {
  return toBusRoute(found(await db.first(rowById('busRoutes', id))));
}

/** Holds off other edits of the route, and new trips on it. Lock offers after it. */
export async function lockedBusRoute(db: Transaction, id: string): Promise<BusRoute> {
  db.lock(`route ${id}`);
  const route = await readBusRoute(db, id);
  if (route.status === 'cancelled') throw new Refusal(409, 'route_cancelled');
  return route;
}

export async function createBusRoute(db: Db, { name, stops }: BusRouteInput): Promise<BusRoute> {
  const row = { id: newId(), name, stops: JSON.stringify(stops), status: 'active' } as const;
  await db.run(insertRow('busRoutes', row));
  return toBusRoute(row);
}

export async function changeBusRoute(
  call: WriteCall,
  id: string,
  change: Partial<BusRoute>,
): Promise<BusRoute> {
  const { db, now } = call;
  const route = { ...(await lockedBusRoute(db, id)), ...change };
  await db.run(updateRow('busRoutes', id, { ...route, stops: JSON.stringify(route.stops) }));

  if (route.status === 'cancelled') {
    const coming = query
      .selectFrom('offers')
      .select('id')
      .where('routeId', '=', id)
      .where('startsAt', '>', now)
      .where('status', '=', 'scheduled');
    for (const trip of await db.all(coming)) {
      const offer = await lockedOffer(call, 'trip', trip.id);
      if (offer.status === 'scheduled') await changeOffer(call, offer, { status: 'cancelled' });
    }
  } else if (change.stops) {
    const stranded = await db.first(
      bookingsWithOffers
        .where('routeId', '=', id)
        .where('startsAt', '>', now)
        .where(isHeld)
        .where('stop', 'not in', route.stops)
        .limit(1),
    );
    if (stranded)
      throw new Refusal(409, 'stop_in_use', { field: 'stops', params: { stop: stranded.stop ?? '' } });
  }
  if (change.name)
    await db.run(query.updateTable('offers').set({ title: route.name }).where('routeId', '=', id));
  return route;
}
