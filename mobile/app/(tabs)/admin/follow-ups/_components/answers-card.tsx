import { fromAnswerList } from '@workplace/domain/declaration';
import type { FollowUpAnswers } from '@workplace/domain/follow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { declarationFacts } from '@/components/declaration-facts';
import { answerFacts } from '@/components/fatigue/levels';
import { Button } from '@/components/ui/button';
import { FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { Text } from '@/components/ui/text';
import { useLiveWrite } from '@/hooks/api/use-write';

/** Fetched only on request and never cached, since each opening is written to the audit log. */
export function AnswersCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { run, busy, failure } = useLiveWrite<FollowUpAnswers>();
  const [answers, setAnswers] = useState<FollowUpAnswers>();
  const open = async (): Promise<void> =>
    setAnswers((await run({ url: `/admin/follow-ups/${id}/answers` }))?.data);
  return (
    <Card caption={t('followUp.answers')}>
      {answers?.fatigue && <FactRows facts={answerFacts(answers.fatigue)} />}
      {answers?.declaration && <FactRows facts={declarationFacts(fromAnswerList(answers.declaration))} />}
      {!answers && (
        <>
          <Text variant="detail" color="text-muted">
            {t('followUp.answersAudited')}
          </Text>
          <Button
            kind="secondary"
            icon="lock-open-outline"
            label={t('followUp.showAnswers')}
            busy={busy}
            onPress={open}
          />
        </>
      )}
      <FailureCallout failure={failure} />
    </Card>
  );
}
