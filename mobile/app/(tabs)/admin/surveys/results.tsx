import {
  valuesOffered,
  type Question,
  type TalliedSurvey,
  type WrittenAnswer,
} from '@workplace/domain/survey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows, type Fact } from '@/components/ui/facts';
import { ListScreen } from '@/components/ui/list-screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { usePages, useRead } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useGo, useRouteId } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';

function Totals({
  question,
  counts,
  responses,
}: {
  question: Question;
  counts: number[];
  responses: number;
}): ReactElement {
  const { t } = useTranslation();
  const facts = valuesOffered(question).map((value, position): Fact => {
    const count = counts[position] ?? 0;
    return [
      String(value),
      t('catalogue.survey.share', { count, percent: Math.round((100 * count) / (responses || 1)) }),
    ];
  });
  return (
    <Card>
      <Text variant="strong">{question.text}</Text>
      <FactRows facts={facts} />
    </Card>
  );
}

function Summary({ survey }: { survey: TalliedSurvey }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  const { run, busy, failure } = useLiveWrite();
  const { id, title, status, opensAt, closesAt, responses, questions, totals } = survey;
  const next = status === 'open' ? 'closed' : 'open';
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <FactRows
          facts={[
            [t('admin.status'), t(`status.${status}`)],
            [t('catalogue.survey.opening'), dayAndTime(opensAt)],
            [t('catalogue.survey.closing'), dayAndTime(closesAt)],
            [t('catalogue.survey.responseCount'), String(responses)],
          ]}
        />
      </Card>
      <SideBySide>
        <Button icon="create-outline" label={t('admin.edit')} onPress={() => go.to('AdminSurveyForm', id)} />
        <Button
          kind="secondary"
          label={t(`catalogue.survey.make.${next}`)}
          busy={busy}
          onPress={() => run({ method: 'PATCH', url: `/admin/surveys/${id}`, data: { status: next } })}
        />
      </SideBySide>
      <FailureCallout failure={failure} />
      {questions.map(
        (question, position) =>
          question.kind !== 'text' && (
            <Totals
              key={question.id}
              question={question}
              counts={totals[position] ?? []}
              responses={responses}
            />
          ),
      )}
    </>
  );
}

export default function SurveyResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const url = `/admin/surveys/${useRouteId()}`;
  const { data: survey } = useRead<TalliedSurvey>(url);
  return (
    <ListScreen
      title={t('surveys.one')}
      caption={t('catalogue.survey.texts')}
      read={usePages<WrittenAnswer>(`${url}/texts`)}
      row={({ question, text }) => ({ icon: 'chatbubble-outline', title: text, lines: [question] })}
      empty={{ icon: 'chatbubble-outline', title: t('catalogue.survey.noTexts') }}
    >
      {survey && <Summary survey={survey} />}
    </ListScreen>
  );
}
