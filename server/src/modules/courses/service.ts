import { courseInput, type Course, type CourseInput, type OfferStatus } from '@workplace/domain/booking';
import { iso } from '@workplace/domain/site-time';
import { insertRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import { checked } from '../../platform/api';
import type { ReadCall, WriteCall } from '../../platform/call';
import { newId } from '../../platform/ids';
import { changeOffer } from '../bookings/offers';
import { readOffer, toOffer, type OfferRow } from '../bookings/queries';
import { lockedOffer } from '../bookings/seats';

export function toCourse(row: OfferRow): Course {
  const { title, trainer, place } = row;
  return { ...toOffer(row), title, trainer, place, startsAt: iso(row.startsAt), endsAt: iso(row.endsAt) };
}

function toColumns(input: CourseInput): Pick<Tables['offers'], keyof CourseInput> {
  return { ...input, startsAt: Date.parse(input.startsAt), endsAt: Date.parse(input.endsAt) };
}

export async function readCourse(call: ReadCall, id: string): Promise<Course> {
  return toCourse(await readOffer(call, 'course', id));
}

export async function createCourse(call: WriteCall, input: CourseInput): Promise<Course> {
  const id = newId();
  await call.db.run(
    insertRow('offers', { id, kind: 'course', status: 'scheduled', routeId: null, ...toColumns(input) }),
  );
  return readCourse(call, id);
}

export async function changeCourse(
  call: WriteCall,
  id: string,
  change: Partial<CourseInput> & { status?: OfferStatus },
): Promise<Course> {
  const offer = await lockedOffer(call, 'course', id);
  const edited = checked(courseInput, { ...toCourse(offer), ...change });
  await changeOffer(call, offer, { ...toColumns(edited), status: change.status ?? offer.status });
  return readCourse(call, id);
}
