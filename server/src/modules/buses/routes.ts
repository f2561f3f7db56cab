import {
  busRouteChange,
  busRouteInput,
  busRouteSchema,
  offerLists,
  routeStatuses,
  tripChange,
  tripInput,
  tripSchema,
  type BusRoute,
  type Trip,
} from '@workplace/domain/booking';
import { dateInput, idInput, pageOf, type Page } from '@workplace/domain/fields';
import { daySpan } from '@workplace/domain/site-time';
import { z } from 'zod';
import { namePageQuery, pageQuery, readPage, type Cursor } from '../../db/paging';
import { query } from '../../db/query';
import type { Db } from '../../db/store';
import { filter, type Api } from '../../platform/api';
import type { ReadCall } from '../../platform/call';
import { offersFor, onList, pageOfOffers, type OfferList } from '../bookings/queries';
import { changeBusRoute, createBusRoute, readBusRoute, toBusRoute } from './bus-routes';
import { changeTrip, createTrips, readTrip, toTrip } from './trips';

const tripQuery = pageQuery.extend({ date: filter(dateInput), routeId: filter(idInput) });

function listBusRoutes(db: Db, status?: BusRoute['status'], after?: Cursor<string>): Promise<Page<BusRoute>> {
  const all = query.selectFrom('busRoutes').selectAll();
  const routes = status ? all.where('status', '=', status) : all;
  return readPage(db, routes, { by: 'busRoutes.name', direction: 'asc', after }, toBusRoute);
}

function listTrips(
  call: ReadCall,
  list: OfferList | undefined,
  { date, routeId, cursor }: z.infer<typeof tripQuery>,
): Promise<Page<Trip>> {
  let trips = onList(offersFor(call, 'trip'), list, call.now);
  // Lets the index pass over every trip that has left.
  if (list === 'scheduled') trips = trips.where('offers.startsAt', '>', call.now);
  if (routeId) trips = trips.where('offers.routeId', '=', routeId);
  if (date) {
    const { from, until } = daySpan(date, call.settings.timeZone);
    trips = trips.where('offers.startsAt', '>=', from).where('offers.startsAt', '<', until);
  }
  return pageOfOffers(call, trips, { soonestFirst: list === 'scheduled', after: cursor }, toTrip);
}

function routesOfBusRoutes(api: Api): void {
  api.read(
    '/routes',
    'employee',
    { summary: 'Bus routes in use, by name', query: namePageQuery, answer: pageOf(busRouteSchema) },
    ({ db }, { query }) => listBusRoutes(db, 'active', query.cursor),
  );

  api.read(
    '/admin/routes',
    'admin',
    {
      summary: 'Bus routes, by name',
      query: namePageQuery.extend({ status: filter(z.enum(routeStatuses)) }),
      answer: pageOf(busRouteSchema),
    },
    ({ db }, { query }) => listBusRoutes(db, query.status, query.cursor),
  );

  api.read(
    '/admin/routes/:id',
    'admin',
    { summary: 'One bus route', answer: busRouteSchema },
    ({ db }, { id }) => readBusRoute(db, id),
  );

  api.write(
    'POST',
    '/admin/routes',
    'admin',
    { summary: 'Add a bus route', body: busRouteInput, answer: busRouteSchema },
    ({ db }, { body }) => createBusRoute(db, body),
  );

  api.write(
    'PATCH',
    '/admin/routes/:id',
    'admin',
    {
      summary: 'Edit a bus route, or cancel it and its coming trips',
      body: busRouteChange,
      answer: busRouteSchema,
    },
    (call, { id, body }) => changeBusRoute(call, id, body),
  );
}

export function busRoutes(api: Api): void {
  routesOfBusRoutes(api);

  api.read(
    '/trips',
    'employee',
    { summary: 'Trips that have yet to leave, soonest first', query: tripQuery, answer: pageOf(tripSchema) },
    (call, { query }) => listTrips(call, 'scheduled', query),
  );

  api.read(
    '/admin/trips',
    'admin',
    {
      summary: 'Trips, latest first; those still to come, soonest first',
      query: tripQuery.extend({ status: filter(z.enum(offerLists)) }),
      answer: pageOf(tripSchema),
    },
    (call, { query }) => listTrips(call, query.status, query),
  );

  const one = { summary: 'One trip', answer: tripSchema };
  api.read('/trips/:id', 'employee', one, (call, { id }) => readTrip(call, id));
  api.read('/admin/trips/:id', 'admin', one, (call, { id }) => readTrip(call, id));

  api.write(
    'POST',
    '/admin/trips',
    'admin',
    {
      summary: 'Add a trip, or one a day over a range; gives the first',
      body: tripInput,
      answer: tripSchema,
    },
    (call, { body }) => createTrips(call, body),
  );

  api.write(
    'PATCH',
    '/admin/trips/:id',
    'admin',
    { summary: 'Edit a trip, or cancel it and its bookings', body: tripChange, answer: tripSchema },
    (call, { id, body }) => changeTrip(call, id, body),
  );
}
