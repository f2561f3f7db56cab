import { fatigueLevels, type FatigueOverview } from '@workplace/domain/fatigue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { levelLooks } from '@/components/fatigue/levels';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { tones } from '@/constants/theme';
import { formatDay } from '@/utils/dates';

export function DayCounts({ days }: Pick<FatigueOverview, 'days'>): ReactElement {
  const { t } = useTranslation();
  const busiest = Math.max(1, ...days.map(({ low, moderate, high }) => low + moderate + high));
  return (
    <Card caption={t('fatigueAdmin.byDay')}>
      {[...days].reverse().map((day) => (
        <View key={day.date} className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="label">{formatDay(day.date)}</Text>
            <Text variant="small" color="text-muted">
              {t('fatigueAdmin.dayCounts', day)}
            </Text>
          </View>
          <View className="h-2.5 flex-row overflow-hidden rounded-full bg-divider">
            {fatigueLevels.map((level) => (
              <View
                key={level}
                className={tones[levelLooks[level].tone].solid}
                style={{ width: `${(100 * day[level]) / busiest}%` }}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
