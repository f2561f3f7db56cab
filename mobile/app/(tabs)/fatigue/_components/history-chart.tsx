import { TOP_SCORE } from '@workplace/domain/fatigue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LevelKey } from '@/components/fatigue/level-key';
import { answerFacts, levelPill } from '@/components/fatigue/levels';
import { FactRows } from '@/components/ui/facts';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { colors } from '@/constants/theme';
import type { OwnResult } from '@/hooks/api/use-fatigue';
import { useSettings } from '@/hooks/auth/use-account';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';
import { ScorePlot } from './score-plot';

/** Thirty points are too close together for a glove or a keyboard, so arrows step through them too. */
function Step({
  toward,
  onPress,
}: {
  toward: 'earlier' | 'later';
  onPress: (() => void) | undefined;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touch
      aria-label={t(`fatigue.chart.${toward}`)}
      disabled={!onPress}
      onPress={onPress}
      className="items-center justify-center rounded-full bg-divider"
    >
      <Icon
        name={toward === 'earlier' ? 'chevron-back' : 'chevron-forward'}
        color={onPress ? colors.navy : colors.line}
      />
    </Touch>
  );
}

/** `results` is newest first, and has at least one. */
export default function HistoryChart({ results }: { results: OwnResult[] }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { dayAndTime } = useSiteFormat();
  const [chosenKey, choose] = useState<string>();
  const position = results.findIndex(({ key }) => key === chosenKey);
  const [chosen, earlier, later] = [results[position], results[position + 1], results[position - 1]];

  const scores = results.map(({ score }) => score);
  const summary = t('fatigue.chart.summary', {
    count: results.length,
    latest: scores[0] ?? 0,
    least: Math.min(...scores),
    most: Math.max(...scores),
    high: results.filter(({ level }) => level === 'high').length,
  });
  return (
    <View className="gap-3">
      <View accessible role="img" aria-label={summary}>
        <ScorePlot
          points={[...results].reverse()}
          thresholds={settings}
          chosenKey={chosenKey}
          onChoose={choose}
        />
      </View>
      <LevelKey thresholds={settings} />
      {results.some(({ sent }) => !sent) && (
        <Text variant="small" color="text-muted" className="text-center">
          {t('fatigue.chart.unsentKey')}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Step toward="earlier" onPress={earlier && (() => choose(earlier.key))} />
        <Text
          aria-live="polite"
          variant={chosen ? 'strong' : 'detail'}
          color={chosen ? 'text-ink' : 'text-muted'}
          className="flex-1 text-center"
        >
          {chosen
            ? `${dayAndTime(chosen.submittedAt)}\n${t('fatigue.outOf', { score: chosen.score, top: TOP_SCORE })}`
            : t('fatigue.chart.hint')}
        </Text>
        <Step toward="later" onPress={later && (() => choose(later.key))} />
      </View>
      {chosen && (
        <>
          <View className="flex-row flex-wrap justify-center gap-2">
            <Pill {...levelPill(chosen.level)} />
            {!chosen.sent && <Pill {...statusPill('unsent')} />}
          </View>
          <FactRows facts={answerFacts(chosen.answers)} />
        </>
      )}
    </View>
  );
}
