import { courseChange, courseInput, courseSchema, offerLists, type Course } from '@workplace/domain/booking';
import { pageOf, type Page } from '@workplace/domain/fields';
import { z } from 'zod';
import { pageQuery, type Cursor } from '../../db/paging';
import { filter, type Api } from '../../platform/api';
import type { ReadCall } from '../../platform/call';
import { offersFor, onList, pageOfOffers, type OfferList } from '../bookings/queries';
import { changeCourse, createCourse, readCourse, toCourse } from './service';

function listCourses(
  call: ReadCall,
  list: OfferList | undefined,
  after: Cursor | undefined,
): Promise<Page<Course>> {
  const courses = onList(offersFor(call, 'course'), list, call.now);
  return pageOfOffers(call, courses, { soonestFirst: list === 'scheduled', after }, toCourse);
}

export function courseRoutes(api: Api): void {
  api.read(
    '/courses',
    'employee',
    { summary: 'Courses that have not ended, soonest first', query: pageQuery, answer: pageOf(courseSchema) },
    (call, { query }) => listCourses(call, 'scheduled', query.cursor),
  );

  api.read(
    '/admin/courses',
    'admin',
    {
      summary: 'Courses, latest first; those still to come, soonest first',
      query: pageQuery.extend({ status: filter(z.enum(offerLists)) }),
      answer: pageOf(courseSchema),
    },
    (call, { query }) => listCourses(call, query.status, query.cursor),
  );

  const one = { summary: 'One course', answer: courseSchema };
  api.read('/courses/:id', 'employee', one, (call, { id }) => readCourse(call, id));
  api.read('/admin/courses/:id', 'admin', one, (call, { id }) => readCourse(call, id));

  api.write(
    'POST',
    '/admin/courses',
    'admin',
    { summary: 'Add a course', body: courseInput, answer: courseSchema },
    (call, { body }) => createCourse(call, body),
  );

  api.write(
    'PATCH',
    '/admin/courses/:id',
    'admin',
    { summary: 'Edit a course, or cancel it and its bookings', body: courseChange, answer: courseSchema },
    (call, { id, body }) => changeCourse(call, id, body),
  );
}
