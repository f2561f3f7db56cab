import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { levelLooks } from '@/components/fatigue/levels';
import { LaunchTile } from '@/components/ui/launch-tile';
import { useFatigue } from '@/hooks/api/use-fatigue';
import { useGo } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-site-time';

export function FatigueTile(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  // Fetched ahead, while there may still be signal.
  useEffect(() => void import('../../fatigue/_components/history-chart').catch(() => {}), []);
  const level = useFatigue().results.find(({ date }) => date === today)?.level;
  return (
    <LaunchTile
      shade="bg-tile"
      icon="moon-outline"
      title={t('fatigue.title')}
      line={t('home.fatigueLine')}
      status={
        level && { ...levelLooks[level], label: t('home.fatigueToday', { level: t(`status.${level}`) }) }
      }
      link={t('home.fatigueLink')}
      onPress={() => go.to('Fatigue')}
    />
  );
}
