import { fatigueLevels, gradeCounts, levelTotal, type FatigueOverview } from '@workplace/domain/fatigue';
import { settingsInput } from '@workplace/domain/settings';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactRows } from '@/components/ui/facts';
import { Text } from '@/components/ui/text';
import { useRead } from '@/hooks/api/use-read';
import { useSettings } from '@/hooks/auth/use-account';

/** How the last 30 days would have been graded by the thresholds being typed. */
export function ThresholdPreview(): ReactElement | null {
  const { t } = useTranslation();
  const [fatigueModerateMin, fatigueHighMin] = useWatch({ name: ['fatigueModerateMin', 'fatigueHighMin'] });
  const typed = settingsInput.safeParse({ ...useSettings(), fatigueModerateMin, fatigueHighMin }).data;
  const { data } = useRead<FatigueOverview>('/admin/fatigue');
  if (!data) return null;

  const counts = typed && gradeCounts(data.countByScore, typed);
  return (
    <View aria-live="polite" className="gap-2.5 rounded-control bg-page p-3">
      <Text variant="detail" color="text-muted">
        {t(counts ? 'settings.preview' : 'settings.previewNeeds')}
      </Text>
      {counts && (
        <FactRows
          facts={fatigueLevels.map((level) => [
            t(`status.${level}`),
            t('settings.previewCount', {
              would: counts[level],
              was: levelTotal(data.days, level),
            }),
          ])}
        />
      )}
    </View>
  );
}
