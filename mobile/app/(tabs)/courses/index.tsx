import type { Course } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { courseRow, offerIcons } from '@/components/seats/offer-content';
import { ListScreen } from '@/components/ui/list-screen';
import { usePages } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';

export default function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const format = useSiteFormat();
  return (
    <ListScreen
      title={t('courses.title')}
      read={usePages<Course>('/courses')}
      row={(course) => ({ ...courseRow(course, format), onPress: () => go.to('Course', course.id) })}
      empty={{ icon: offerIcons.course, title: t('courses.empty'), text: t('courses.emptyHint') }}
    />
  );
}
