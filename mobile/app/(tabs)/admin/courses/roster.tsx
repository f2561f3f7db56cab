import type { Course } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { courseFacts } from '@/components/seats/offer-content';
import { useSiteFormat } from '@/hooks/use-site-time';
import { RosterScreen } from '../_components/roster-screen';

export default function CourseRosterScreen(): ReactElement {
  const format = useSiteFormat();
  return (
    <RosterScreen<Course>
      kind="course"
      describe={(course) => ({ title: course.title, facts: courseFacts(course, format) })}
    />
  );
}
