import { mayBook, mayCancel, OVERLAP, type Booking, type OfferKind } from '@workplace/domain/booking';
import { insertRow, query, updateRow } from '../../db/query';
import type { Db } from '../../db/store';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { lockPerson } from '../people/service';
import { bookingsWithOffers, isHeld, readOffer, toBooking, type OfferRow } from './queries';

/** Locks, then counts: a count in the locking statement would be of the seats before the wait. Lock people after it. */
export function lockedOffer(call: WriteCall, kind: OfferKind, id: string): Promise<OfferRow> {
  call.db.lock(`offer ${id}`);
  return readOffer(call, kind, id);
}

/** Whether any of these people has a seat on another trip that leaves too close to this one. */
export async function anyOverlap(
  db: Db,
  userIds: string[],
  { id, startsAt }: Pick<OfferRow, 'id' | 'startsAt'>,
): Promise<boolean> {
  const near = bookingsWithOffers
    .where('userId', 'in', userIds)
    .where(isHeld)
    .where('offers.kind', '=', 'trip')
    .where('offers.id', '<>', id)
    .where((eb) => eb.between('offers.startsAt', startsAt - OVERLAP, startsAt + OVERLAP));
  return (await db.first(near.limit(1))) !== undefined;
}

/** `stop` is where a passenger boards; a course has none. */
export async function bookSeat(
  call: WriteCall,
  kind: OfferKind,
  id: string,
  stop?: string,
): Promise<Booking> {
  const { db, user, now } = call;
  const offer = await lockedOffer(call, kind, id);
  if (offer.status === 'cancelled') throw new Refusal(409, `${kind}_cancelled`);
  if (stop !== undefined && !(JSON.parse(offer.stops ?? '[]') as string[]).includes(stop))
    throw new Refusal(400, 'unknown_stop', { field: 'stop' });
  if (offer.ownStatus) throw new Refusal(409, 'already_booked');
  if (!mayBook(offer.startsAt, now)) throw new Refusal(409, `${kind}_started`);
  if (offer.taken >= offer.capacity) throw new Refusal(409, `${kind}_full`);
  lockPerson(db, user.id);
  if (kind === 'trip' && (await anyOverlap(db, [user.id], offer))) throw new Refusal(409, 'trips_overlap');

  const row = {
    id: newId(),
    offerId: id,
    userId: user.id,
    stop: stop ?? null,
    status: 'booked',
    createdAt: now,
  } as const;
  await db.run(insertRow('bookings', row));
  return toBooking({ ...offer, ...row });
}

export async function cancelSeat(call: WriteCall, kind: OfferKind, id: string): Promise<Booking> {
  const { db, user, now } = call;
  const offer = await lockedOffer(call, kind, id);
  const own = bookingsWithOffers.where('offerId', '=', id).where('userId', '=', user.id).where(isHeld);
  const booking = await db.first(own);
  if (!booking) throw new Refusal(404, 'not_booked');
  if (!mayCancel(kind, offer.startsAt, now)) throw new Refusal(409, `${kind}_cut_off`);
  await db.run(updateRow('bookings', booking.id, { status: 'cancelled' }));
  return toBooking({ ...booking, status: 'cancelled' });
}

export async function markAttendance(db: Db, id: string, status: 'booked' | 'attended'): Promise<Booking> {
  const booking = found(
    await db.first(bookingsWithOffers.where('bookings.id', '=', id).where('offers.kind', '=', 'course')),
  );
  // Guarded in the statement, so that it cannot bring back a seat that is being cancelled.
  const marked = query.updateTable('bookings').set({ status }).where('id', '=', id).where(isHeld);
  if (!(await db.run(marked))) throw new Refusal(409, 'booking_cancelled');
  return toBooking({ ...booking, status });
}
