import { siteDate, siteTime } from '@workplace/domain/site-time';
import { query, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { WriteCall } from '../../platform/call';
import { Refusal } from '../../platform/errors';
import { push } from '../notices/push';
import { lockPerson } from '../people/service';
import { isHeld, type OfferRow } from './queries';
import { anyOverlap } from './seats';

export type OfferChange = Partial<Omit<Tables['offers'], 'id' | 'kind'>>;

async function holdersOf({ db }: WriteCall, { id }: OfferRow): Promise<string[]> {
  const held = query.selectFrom('bookings').select('userId').where('offerId', '=', id).where(isHeld);
  return (await db.all(held.orderBy('userId'))).map(({ userId }) => userId);
}

function tell(call: WriteCall, holders: string[], offer: OfferRow, news: 'cancelled' | 'changed'): void {
  const { id, kind, title, startsAt } = offer;
  const { timeZone } = call.settings;
  push(call, holders, {
    kind: `${kind}_${news}`,
    subjectId: id,
    title: `${title}, ${siteDate(startsAt, timeZone)} ${siteTime(startsAt, timeZone)}`,
  });
}

/** Saves an admin's edit of a `lockedOffer`, and tells those booked of what affects them. Cancelling is final. */
export async function changeOffer(call: WriteCall, offer: OfferRow, change: OfferChange): Promise<void> {
  const { db } = call;
  const next = { ...offer, ...change };
  if (offer.status === 'cancelled') throw new Refusal(409, `${offer.kind}_cancelled`);
  if (next.capacity < offer.taken)
    throw new Refusal(409, 'seats_taken', { field: 'capacity', params: { count: offer.taken } });
  await db.run(updateRow('offers', offer.id, change));

  const holders = await holdersOf(call, offer);
  if (holders.length === 0) return;
  if (next.status === 'cancelled') {
    await db.run(
      query
        .updateTable('bookings')
        .set({ status: 'cancelled' })
        .where('offerId', '=', offer.id)
        .where(isHeld),
    );
    return tell(call, holders, offer, 'cancelled');
  }
  if (next.routeId !== offer.routeId) throw new Refusal(409, 'route_fixed', { field: 'routeId' });
  const moved = next.startsAt !== offer.startsAt;
  if (moved && offer.kind === 'trip') {
    for (const userId of holders) lockPerson(db, userId);
    if (await anyOverlap(db, holders, next))
      throw new Refusal(409, 'passengers_overlap', { field: 'departsAt' });
  }
  if (moved || next.place !== offer.place) tell(call, holders, next, 'changed');
}
