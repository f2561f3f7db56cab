import { surveyStatuses, type TalliedSurvey } from '@workplace/domain/survey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW } from '@/constants/routes';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { ReviewQueue } from '../_components/review-queue';

export default function AdminSurveysScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { day } = useSiteFormat();
  return (
    <ReviewQueue<TalliedSurvey>
      title={t('admin.screens.AdminSurveys')}
      url="/admin/surveys"
      statuses={surveyStatuses}
      add={{ label: t('catalogue.survey.titles.add'), onPress: () => go.to('AdminSurveyForm', NEW) }}
      row={({ id, title, opensAt, closesAt, responses }) => ({
        icon: 'chatbubbles-outline',
        title,
        lines: [
          t('common.span', { from: day(opensAt), to: day(closesAt) }),
          t('catalogue.survey.responses', { count: responses }),
        ],
        onPress: () => go.to('AdminSurvey', id),
      })}
    />
  );
}
