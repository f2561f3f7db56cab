import { fatigueLevels, levelRanges, type FatigueThresholds } from '@workplace/domain/fatigue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui/pill';
import { levelLooks } from './levels';

/** Says in words what a chart's three colours mean. */
export function LevelKey({ thresholds }: { thresholds: FatigueThresholds }): ReactElement {
  const { t } = useTranslation();
  const ranges = levelRanges(thresholds);
  return (
    <View className="flex-row flex-wrap justify-center gap-1">
      {fatigueLevels.map((level) => (
        <Pill
          key={level}
          tone={levelLooks[level].tone}
          label={t('fatigue.band', {
            level: t(`status.${level}`),
            from: ranges[level][0],
            to: ranges[level][1],
          })}
        />
      ))}
    </View>
  );
}
