import { heaviestQuestions, usualScore, WORST_ANSWER } from '@workplace/domain/fatigue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelKey } from '@/components/fatigue/level-key';
import { adviceSetting, answerFacts, levelLooks } from '@/components/fatigue/levels';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows, type Fact } from '@/components/ui/facts';
import { Loaded, Placeholder } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFatigue, type OwnResult } from '@/hooks/api/use-fatigue';
import { useSettings } from '@/hooks/auth/use-account';
import { useGo, useRouteId } from '@/hooks/use-go';
import { useMarkNoticesRead } from '@/hooks/use-notices';
import { useSiteFormat } from '@/hooks/use-site-time';
import { Delivery } from './_components/delivery';
import { Gauge } from './_components/gauge';

function Comparison({ result, all }: { result: OwnResult; all: OwnResult[] }): ReactElement {
  const { t } = useTranslation();
  const earlier = all.filter(
    ({ key, submittedAt }) => key !== result.key && submittedAt <= result.submittedAt,
  );
  const usual = usualScore(earlier.map(({ score }) => score));
  const gap = result.score - (usual ?? 0);
  const side = gap === 0 ? 'same' : gap > 0 ? 'above' : 'below';
  return (
    <Card caption={t('fatigue.usual.caption')}>
      <Text>
        {usual === null
          ? t('fatigue.usual.unknown')
          : t(`fatigue.usual.${side}`, { usual, gap: Math.abs(gap) })}
      </Text>
    </Card>
  );
}

function Outcome({ result, all }: { result: OwnResult; all: OwnResult[] }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const settings = useSettings();
  const { level, answers } = result;
  useMarkNoticesRead(result.notice?.seenAt ? result.id : undefined);
  const facts = answerFacts(answers);
  const heaviest = heaviestQuestions(answers).map((position): Fact => {
    const [topic, said] = facts[position] as Fact;
    return [topic, t('fatigue.weight', { said, points: answers[position] ?? 0, of: WORST_ANSWER })];
  });
  return (
    <>
      <Gauge result={result} />
      <LevelKey thresholds={result} />
      <Callout {...levelLooks[level]} title={t('fatigue.advice')} text={settings[adviceSetting[level]]} />
      <Delivery result={result} />
      {heaviest.length > 0 && (
        <Card caption={t('fatigue.heaviest')}>
          <FactRows facts={heaviest} />
        </Card>
      )}
      <Comparison result={result} all={all} />
      <Button kind="secondary" label={t('common.done')} onPress={() => go.to('Fatigue')} />
    </>
  );
}

export default function FatigueResultScreen(): ReactElement {
  const { t } = useTranslation();
  const wanted = useRouteId();
  const { dayAndTime } = useSiteFormat();
  const { read, results, refused } = useFatigue();
  const result = [...results, ...refused].find(({ id, key }) => id === wanted || key === wanted);
  return (
    <Screen title={t('fatigue.result')} subtitle={result && dayAndTime(result.submittedAt)} read={read}>
      {result ? (
        <Outcome result={result} all={results} />
      ) : (
        <Loaded read={read}>{() => <Placeholder icon="moon-outline" title={t('fatigue.gone')} />}</Loaded>
      )}
    </Screen>
  );
}
