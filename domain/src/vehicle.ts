import { z } from 'zod';
import { instant, instantInput, optionalText, REASON_LIMIT, requiredText } from './fields';
import { personSchema } from './person';
import { plateInput } from './plate';
import { failWith } from './problems';

export const MOST_VEHICLES = 5;
export const vehicleTypes = ['car', 'motorcycle', 'van'] as const;
export const vehicleStatuses = ['pending', 'approved', 'rejected'] as const;

export const vehicleInput = z.object({
  plate: plateInput,
  make: requiredText(40),
  model: requiredText(40),
  colour: requiredText(30),
  type: z.enum(vehicleTypes),
});
export type VehicleInput = z.infer<typeof vehicleInput>;

export const vehicleSchema = z.object({
  id: z.string(),
  userId: z.string(),
  plate: z.string(),
  make: z.string(),
  model: z.string(),
  colour: z.string(),
  type: z.enum(vehicleTypes),
  status: z.enum(vehicleStatuses),
  rejectReason: z.string().nullable(),
  /** Moves with each edit by the owner, so it also names a version. */
  updatedAt: instant,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const ownedVehicleSchema = vehicleSchema.extend({ person: personSchema });
export type OwnedVehicle = z.infer<typeof ownedVehicleSchema>;

export const vehicleDecision = z
  .object({
    status: z.enum(['approved', 'rejected']),
    rejectReason: optionalText(REASON_LIMIT).nullish(),
    /** Of the version that was reviewed. */
    updatedAt: instantInput,
  })
  .refine(({ status, rejectReason }) => status !== 'rejected' || rejectReason, {
    ...failWith('reason_required'),
    path: ['rejectReason'],
  });
export type VehicleDecision = z.infer<typeof vehicleDecision>;
