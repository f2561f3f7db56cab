import { offerLists, type Course } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { courseRow } from '@/components/seats/offer-content';
import { NEW } from '@/constants/routes';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { ReviewQueue } from '../_components/review-queue';

export default function AdminCoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const format = useSiteFormat();
  return (
    <ReviewQueue<Course>
      title={t('admin.screens.AdminCourses')}
      url="/admin/courses"
      statuses={offerLists}
      add={{ label: t('catalogue.course.titles.add'), onPress: () => go.to('AdminCourseForm', NEW) }}
      row={(course) => ({
        ...courseRow({ ...course, booking: null }, format),
        onPress: () => go.to('AdminCourse', course.id),
      })}
    />
  );
}
