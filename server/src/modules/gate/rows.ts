import { reasonByCause, type AccessEvent } from '@workplace/domain/gate';
import { iso } from '@workplace/domain/site-time';
import type { Nullable } from 'kysely';
import type { Tables } from '../../db/schema';
import { toPerson, type PersonFields } from '../people/rows';

export type EventRow = Tables['accessEvents'];

/** The person's fields are all there, or (for a code that names nobody) all absent. */
export function toAccessEvent(row: EventRow, person: Partial<Nullable<PersonFields>> = row): AccessEvent {
  const { id, userId, guardId, checkpoint, direction, result, cause } = row;
  return {
    id,
    userId,
    guardId,
    checkpoint,
    direction,
    result,
    reason: cause && reasonByCause[cause],
    cause,
    manual: row.manual === 1,
    confirmed: row.confirmed === 1,
    at: iso(row.at),
    person: userId ? toPerson(person as PersonFields) : null,
  };
}
