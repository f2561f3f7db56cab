import type { OwnSurvey } from '@workplace/domain/survey';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/read-state';
import { ResultDisc } from '@/components/ui/result-disc';
import { Screen } from '@/components/ui/screen';
import { WaitingRows } from '@/components/waiting-rows';
import { useListedRecord } from '@/hooks/api/use-listed-record';
import { useGo, useRouteId } from '@/hooks/use-go';
import { useAppSelector } from '@/store';
import { AnswerForm } from './_components/answer-form';

export default function SurveyScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const read = useListedRecord<OwnSurvey>('/surveys', useRouteId());
  const [writeKey, setWriteKey] = useState<string>();
  const unsent = useAppSelector(({ outbox }) => outbox.writes.some(({ key }) => key === writeKey));
  return (
    <Screen title={t('surveys.one')} read={read}>
      {writeKey ? (
        <>
          <ResultDisc
            tone={unsent ? 'caution' : 'good'}
            icon="checkmark"
            title={t('surveys.thanks')}
            text={t(unsent ? 'surveys.kept' : 'surveys.received')}
          />
          <WaitingRows kinds={['survey']} />
          <Button label={t('common.done')} onPress={go.back} />
        </>
      ) : (
        <Loaded read={read}>{(survey) => <AnswerForm survey={survey} onDone={setWriteKey} />}</Loaded>
      )}
    </Screen>
  );
}
