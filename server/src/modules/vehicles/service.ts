import { iso } from '@workplace/domain/site-time';
import {
  MOST_VEHICLES,
  type Vehicle,
  type VehicleDecision,
  type VehicleInput,
} from '@workplace/domain/vehicle';
import { deleteRow, insertRow, query, rowById, updateRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Db, Transaction } from '../../db/store';
import type { ReadCall, WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { lockPerson } from '../people/service';

type Row = Tables['vehicles'];

export function toVehicle(row: Row): Vehicle {
  return { ...row, updatedAt: iso(row.updatedAt) };
}

export function vehiclesOf(db: Db, userId: string): Promise<Row[]> {
  return db.all(query.selectFrom('vehicles').selectAll().where('userId', '=', userId).orderBy('id'));
}

export async function ownVehicle({ db, user }: ReadCall, id: string): Promise<Row> {
  return found((await vehiclesOf(db, user.id)).find((vehicle) => vehicle.id === id));
}

/** Only one approved or pending vehicle may have a plate. */
async function claimPlate(db: Transaction, { id, plate }: Row): Promise<void> {
  db.lock(`plate ${plate}`);
  const rival = query
    .selectFrom('vehicles')
    .select('id')
    .where('plate', '=', plate)
    .where('id', '<>', id)
    .where('status', '<>', 'rejected');
  if (await db.first(rival)) throw new Refusal(409, 'plate_taken', { field: 'plate' });
}

export async function addVehicle({ db, user, now }: WriteCall, input: VehicleInput): Promise<Vehicle> {
  lockPerson(db, user.id);
  if ((await vehiclesOf(db, user.id)).length >= MOST_VEHICLES)
    throw new Refusal(409, 'too_many_vehicles', { params: { limit: MOST_VEHICLES } });
  const row: Row = {
    id: newId(),
    userId: user.id,
    ...input,
    status: 'pending',
    rejectReason: null,
    updatedAt: now,
  };
  await claimPlate(db, row);
  await db.run(insertRow('vehicles', row));
  return toVehicle(row);
}

export async function editVehicle(
  call: WriteCall,
  id: string,
  change: Partial<VehicleInput>,
): Promise<Vehicle> {
  const { db, user, now } = call;
  lockPerson(db, user.id);
  const current = await ownVehicle(call, id);
  // Always later than the last version, even within one millisecond.
  const updatedAt = Math.max(now, current.updatedAt + 1);
  const row: Row = { ...current, ...change, status: 'pending', rejectReason: null, updatedAt };
  await claimPlate(db, row);
  await db.run(updateRow('vehicles', id, row));
  return toVehicle(row);
}

export async function removeVehicle(call: WriteCall, id: string): Promise<Vehicle> {
  const row = await ownVehicle(call, id);
  await call.db.run(deleteRow('vehicles', id));
  return toVehicle(row);
}

export async function decideVehicle(db: Transaction, id: string, decision: VehicleDecision): Promise<void> {
  const { status, rejectReason = null } = decision;
  const read = async (): Promise<Row> => found(await db.first(rowById('vehicles', id)));
  lockPerson(db, (await read()).userId);
  const current = await read();
  if (current.updatedAt !== Date.parse(decision.updatedAt)) throw new Refusal(409, 'vehicle_changed');
  if (status === 'approved') await claimPlate(db, current);
  await db.run(
    updateRow('vehicles', id, { status, rejectReason: status === 'rejected' ? rejectReason : null }),
  );
}
