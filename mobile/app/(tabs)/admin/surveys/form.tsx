import { surveyInput, surveyStatuses, type TalliedSurvey } from '@workplace/domain/survey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoices } from '@/components/form/choice-fields';
import { FormInstant } from '@/components/form/date-fields';
import { FormText } from '@/components/form/fields';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { useGo, useRouteId } from '@/hooks/use-go';
import { RecordEditor } from '../_components/record-editor';
import { blankQuestion, QuestionFields } from './_components/question-fields';

export default function SurveyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const routeId = useRouteId();
  return (
    <RecordEditor<TalliedSurvey>
      url="/admin/surveys"
      titles={t('catalogue.survey.titles', { returnObjects: true })}
      schema={surveyInput}
      blank={{ title: '', opensAt: '', closesAt: '', status: 'draft', questions: [blankQuestion] }}
      onSaved={({ id }) => (id === routeId ? go.back() : go.instead('AdminSurvey', id))}
      fields={(survey) => (
        <>
          <Card>
            <FormText name="title" label={t('catalogue.title')} />
            <FormInstant name="opensAt" label={t('catalogue.survey.opening')} />
            <FormInstant name="closesAt" label={t('catalogue.survey.closing')} />
            <FormChoices
              name="status"
              label={t('admin.status')}
              hint={t('catalogue.survey.statusHint')}
              segmented
              options={surveyStatuses.map((value) => ({ value, label: t(`status.${value}`) }))}
            />
          </Card>
          {survey?.responses ? (
            <Callout tone="info" title={t('problems.questions_frozen')} />
          ) : (
            <QuestionFields />
          )}
        </>
      )}
    />
  );
}
