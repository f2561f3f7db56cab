import type { Booking, Offer, OfferKind, offerLists } from '@workplace/domain/booking';
import type { Page } from '@workplace/domain/fields';
import { iso } from '@workplace/domain/site-time';
import { sql, type InferResult, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { readPage, type Cursor } from '../../db/paging';
import { query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { ReadCall } from '../../platform/call';
import { found } from '../../platform/errors';

// A literal, so that both databases can see that the index of held seats covers it.
export const isHeld = sql<SqlBool>`bookings.status <> 'cancelled'`;

export const bookingsWithOffers = query
  .selectFrom('bookings')
  .innerJoin('offers', 'offers.id', 'bookings.offerId')
  .selectAll('bookings')
  .select(['offers.kind', 'offers.title', 'offers.startsAt']);

export function toBooking(row: InferResult<typeof bookingsWithOffers>[number]): Booking {
  return {
    ...row,
    [`${row.kind}Id`]: row.offerId,
    startsAt: iso(row.startsAt),
    createdAt: iso(row.createdAt),
  };
}

export type OfferRow = Tables['offers'] & {
  taken: number;
  ownStatus: Booking['status'] | null;
  ownStop: string | null;
  stops: string | null;
};

type Offers = SelectQueryBuilder<Tables, 'offers', OfferRow>;

/** Offers of one kind, with their seats taken and the caller's own. */
export function offersFor({ user }: ReadCall, kind: OfferKind): Offers {
  return query
    .selectFrom('offers')
    .leftJoin('busRoutes', 'busRoutes.id', 'offers.routeId')
    .leftJoin('bookings as own', (join) =>
      join
        .onRef('own.offerId', '=', 'offers.id')
        .on('own.userId', '=', user.id)
        .on('own.status', '<>', sql.lit('cancelled')),
    )
    .selectAll('offers')
    .select(['own.status as ownStatus', 'own.stop as ownStop', 'busRoutes.stops'])
    .select(
      sql<number>`(select count(*) from bookings where "offerId" = offers.id and ${isHeld})`.as('taken'),
    )
    .where('offers.kind', '=', kind);
}

export async function readOffer(call: ReadCall, kind: OfferKind, id: string): Promise<OfferRow> {
  return found(await call.db.first(offersFor(call, kind).where('offers.id', '=', id)));
}

export function toOffer({ id, capacity, taken, status, ownStatus, ownStop }: OfferRow): Offer {
  return {
    id,
    capacity,
    seatsLeft: capacity - taken,
    status,
    booking: ownStatus && { status: ownStatus, stop: ownStop },
  };
}

export type OfferList = (typeof offerLists)[number];

export function onList(offers: Offers, list: OfferList | undefined, now: number): Offers {
  if (!list) return offers;
  if (list === 'cancelled') return offers.where('offers.status', '=', 'cancelled');
  const scheduled = offers.where('offers.status', '=', 'scheduled');
  return list === 'past'
    ? scheduled.where('offers.startsAt', '<=', now).where('offers.endsAt', '<=', now)
    : scheduled.where('offers.endsAt', '>', now);
}

export function pageOfOffers<Item>(
  { db }: ReadCall,
  offers: Offers,
  { soonestFirst, after }: { soonestFirst: boolean; after: Cursor | undefined },
  toItem: (row: OfferRow) => Item,
): Promise<Page<Item>> {
  return readPage(
    db,
    offers,
    { by: 'offers.startsAt', direction: soonestFirst ? 'asc' : 'desc', after },
    toItem,
  );
}
