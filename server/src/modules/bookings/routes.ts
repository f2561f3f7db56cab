import { bookingSchema, offerKinds, rosterEntrySchema, stopInput } from '@workplace/domain/booking';
import { pageOf } from '@workplace/domain/fields';
import { z } from 'zod';
import { namePageQuery, pageQuery, readPage } from '../../db/paging';
import { query } from '../../db/query';
import { filter, type Api } from '../../platform/api';
import { personColumns, toPerson } from '../people/rows';
import { bookingsWithOffers, isHeld, readOffer, toBooking } from './queries';
import { bookSeat, cancelSeat, markAttendance } from './seats';

export function bookingRoutes(api: Api): void {
  for (const kind of offerKinds) {
    api.write(
      'POST',
      `/${kind}s/:id/book`,
      'employee',
      {
        summary: `Book a seat on a ${kind}`,
        body: kind === 'trip' ? stopInput : undefined,
        answer: bookingSchema,
      },
      (call, { id, body }) => bookSeat(call, kind, id, kind === 'trip' ? body.stop : undefined),
    );

    api.write(
      'DELETE',
      `/${kind}s/:id/book`,
      'employee',
      { summary: `Give up one’s seat on a ${kind}`, answer: bookingSchema },
      (call, { id }) => cancelSeat(call, kind, id),
    );

    api.read(
      `/admin/${kind}s/:id/bookings`,
      'admin',
      {
        summary: `Who has a seat on a ${kind}, by name`,
        query: namePageQuery,
        answer: pageOf(rosterEntrySchema),
      },
      async (call, { id, query: { cursor } }) => {
        const offer = await readOffer(call, kind, id);
        const roster = bookingsWithOffers
          .innerJoin('users', 'users.id', 'bookings.userId')
          .select([...personColumns, 'users.searchText'])
          .where('offerId', '=', offer.id)
          .where(isHeld);
        return readPage(
          call.db,
          query.selectFrom(roster.as('roster')).selectAll(),
          { by: 'roster.searchText', direction: 'asc', after: cursor },
          (row) => ({ ...toBooking(row), person: toPerson(row) }),
        );
      },
    );
  }

  api.read(
    '/bookings',
    'employee',
    {
      summary: 'One’s coming bookings, soonest first',
      query: pageQuery.extend({ kind: filter(z.enum(offerKinds)) }),
      answer: pageOf(bookingSchema),
    },
    ({ db, user, now }, { query: { cursor, kind } }) => {
      const own = bookingsWithOffers
        .where('userId', '=', user.id)
        .where(isHeld)
        .where('offers.endsAt', '>', now);
      const coming = (kind ? own.where('offers.kind', '=', kind) : own).as('coming');
      return readPage(
        db,
        query.selectFrom(coming).selectAll(),
        { by: 'coming.startsAt', direction: 'asc', after: cursor },
        toBooking,
      );
    },
  );

  api.write(
    'PATCH',
    '/admin/bookings/:id',
    'admin',
    {
      summary: 'Record whether someone attended a course',
      body: z.object({ status: z.enum(['booked', 'attended']) }),
      answer: bookingSchema,
    },
    ({ db }, { id, body }) => markAttendance(db, id, body.status),
  );
}
