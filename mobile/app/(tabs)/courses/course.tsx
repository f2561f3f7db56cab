import type { Course } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { courseFacts } from '@/components/seats/offer-content';
import { SeatScreen } from '@/components/seats/seat-screen';
import { useSiteFormat } from '@/hooks/use-site-time';

export default function CourseScreen(): ReactElement {
  const format = useSiteFormat();
  return (
    <SeatScreen<Course>
      kind="course"
      describe={(course) => ({ title: course.title, facts: courseFacts(course, format) })}
    />
  );
}
