import { TOP_SCORE } from '@workplace/domain/fatigue';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { levelLooks, levelPill } from '@/components/fatigue/levels';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/hero-card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Placeholder, ReadState, Spinner } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { useFatigue, type Fatigue } from '@/hooks/api/use-fatigue';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { CrashGuard } from '../_components/crash-guard';
import { LimitReached } from './_components/limit-reached';

const HistoryChart = lazy(() => import('./_components/history-chart'));

function LatestHero({ read, results: [latest], leftToday }: Fatigue): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  // A history that could not be read is not an empty one.
  if (!latest && !read.data)
    return <HeroCard icon="moon" label={t('fatigue.latest')} figure={t('common.unknown')} />;
  const left = t('fatigue.leftToday', { count: leftToday });
  return (
    <HeroCard
      icon="moon"
      label={t('fatigue.latest')}
      aside={latest && <Pill {...levelPill(latest.level)} />}
      figure={latest ? t('fatigue.outOf', { score: latest.score, top: TOP_SCORE }) : t('fatigue.noScore')}
      detail={latest ? `${dayAndTime(latest.submittedAt)}\n${left}` : left}
    />
  );
}

export default function FatigueScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  const fatigue = useFatigue();
  const { read, results, leftToday } = fatigue;
  return (
    <Screen title={t('fatigue.title')} read={read} hero={<LatestHero {...fatigue} />}>
      {leftToday > 0 ? (
        <Button icon="play" label={t('fatigue.start')} onPress={() => go.to('FatigueForm')} />
      ) : (
        <LimitReached />
      )}
      {(results.length === 0 || Boolean(read.failure?.status)) && <ReadState read={read} />}
      {results.length === 0 && read.data !== undefined && (
        <Placeholder icon="analytics-outline" title={t('fatigue.empty')} text={t('fatigue.emptyHint')} />
      )}
      {results.length > 0 && (
        <>
          <Card caption={t('fatigue.chart.caption', { count: results.length })}>
            <CrashGuard>
              <Suspense fallback={<Spinner />}>
                <HistoryChart results={results} />
              </Suspense>
            </CrashGuard>
          </Card>
          <Card caption={t('fatigue.results')}>
            {results.map(({ key, level, score, submittedAt, sent }) => (
              <ListRow
                key={key}
                bare
                icon={levelLooks[level].icon}
                title={t('fatigue.outOf', { score, top: TOP_SCORE })}
                lines={[dayAndTime(submittedAt), !sent && t('status.unsent')]}
                pill={{ ...levelPill(level), icon: undefined }}
                onPress={() => go.to('FatigueResult', key)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
