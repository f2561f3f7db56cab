import { pageOf } from '@workplace/domain/fields';
import {
  ownedVehicleSchema,
  vehicleDecision,
  vehicleInput,
  vehicleSchema,
  vehicleStatuses,
} from '@workplace/domain/vehicle';
import { query } from '../../db/query';
import type { Api } from '../../platform/api';
import { queueRoutes } from '../../platform/queue-routes';
import { personColumns, toPerson } from '../people/rows';
import {
  addVehicle,
  decideVehicle,
  editVehicle,
  ownVehicle,
  removeVehicle,
  toVehicle,
  vehiclesOf,
} from './service';

export function vehicleRoutes(api: Api): void {
  api.read(
    '/vehicles',
    'employee',
    { summary: 'One’s own vehicles', answer: pageOf(vehicleSchema) },
    async ({ db, user }) => ({ items: (await vehiclesOf(db, user.id)).map(toVehicle), nextCursor: null }),
  );

  api.read(
    '/vehicles/:id',
    'employee',
    { summary: 'One of one’s vehicles', answer: vehicleSchema },
    async (call, { id }) => toVehicle(await ownVehicle(call, id)),
  );

  api.write(
    'POST',
    '/vehicles',
    'employee',
    { summary: 'Register a vehicle', body: vehicleInput, answer: vehicleSchema },
    (call, { body }) => addVehicle(call, body),
  );

  api.write(
    'PATCH',
    '/vehicles/:id',
    'employee',
    {
      summary: 'Edit one’s vehicle, which returns it to pending',
      body: vehicleInput.partial(),
      answer: vehicleSchema,
    },
    (call, { id, body }) => editVehicle(call, id, body),
  );

  api.write(
    'DELETE',
    '/vehicles/:id',
    'employee',
    { summary: 'Delete one’s vehicle', answer: vehicleSchema },
    (call, { id }) => removeVehicle(call, id),
  );

  const readVehicle = queueRoutes(api, '/admin/vehicles', {
    plural: 'vehicles',
    select: query
      .selectFrom('vehicles')
      .innerJoin('users', 'users.id', 'vehicles.userId')
      .selectAll('vehicles')
      .select(personColumns),
    by: 'vehicles.updatedAt',
    statuses: vehicleStatuses,
    schema: ownedVehicleSchema,
    toItem: (row) => ({ ...toVehicle(row), person: toPerson(row) }),
  });

  api.write(
    'PATCH',
    '/admin/vehicles/:id',
    'admin',
    {
      summary: 'Approve or reject the version that was reviewed',
      body: vehicleDecision,
      answer: ownedVehicleSchema,
    },
    async ({ db }, { id, body }) => {
      await decideVehicle(db, id, body);
      return readVehicle(db, id);
    },
  );
}
