import { courseInput, type Course } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInstant } from '@/components/form/date-fields';
import { FormNumber, FormText } from '@/components/form/fields';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { RecordEditor } from '../_components/record-editor';

export default function CourseFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordEditor<Course>
      url="/admin/courses"
      titles={t('catalogue.course.titles', { returnObjects: true })}
      schema={courseInput}
      blank={{ title: '', trainer: '', place: '', startsAt: '', endsAt: '' }}
      fields={(course) => (
        <Card>
          <FormText name="title" label={t('catalogue.title')} />
          <FormText name="trainer" label={t('courses.trainer')} />
          <FormText name="place" label={t('courses.place')} />
          <FormInstant name="startsAt" label={t('catalogue.start')} />
          <FormInstant name="endsAt" label={t('catalogue.end')} />
          <FormNumber name="capacity" label={t('catalogue.capacity')} />
          {course && <Callout tone="info" title={t('catalogue.course.changeHint')} />}
        </Card>
      )}
    />
  );
}
