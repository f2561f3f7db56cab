import type { OwnSurvey } from '@workplace/domain/survey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui/list-screen';
import { WaitingRows } from '@/components/waiting-rows';
import { usePages } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';

export default function SurveysScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ListScreen
      title={t('surveys.title')}
      read={usePages<OwnSurvey>('/surveys')}
      row={({ id, title, questions, closesAt, answered }) => ({
        icon: 'chatbubbles-outline',
        title,
        lines: [
          t('surveys.questions', { count: questions.length }),
          t('surveys.closes', { time: dayAndTime(closesAt) }),
        ],
        pill: statusPill(answered ? 'answered' : 'open'),
        onPress: () => go.to('Survey', id),
      })}
      empty={{ icon: 'chatbubbles-outline', title: t('surveys.empty'), text: t('surveys.emptyHint') }}
    >
      <WaitingRows kinds={['survey']} />
    </ListScreen>
  );
}
