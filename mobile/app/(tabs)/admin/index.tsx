import type { FollowUpSummary } from '@workplace/domain/follow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticesOff } from '@/components/notices-off';
import { HeroCard } from '@/components/ui/hero-card';
import { HubPanel } from '@/components/ui/hub-panel';
import { ReadState } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { Touch } from '@/components/ui/touch';
import { useRead } from '@/hooks/api/use-read';
import { useSettings } from '@/hooks/auth/use-account';
import { useGo } from '@/hooks/use-go';
import { useWaited } from './follow-ups/_components/use-waited';

const panels = {
  health: [
    ['FollowUps', 'medkit-outline'],
    ['FatigueOverview', 'moon-outline'],
    ['Board', 'stats-chart-outline'],
    ['AccessLog', 'list-outline'],
    ['Inside', 'location-outline'],
  ],
  requests: [
    ['VehicleApprovals', 'car-outline'],
    ['Tickets', 'help-buoy-outline'],
    ['DeletionRequests', 'trash-outline'],
  ],
  services: [
    ['AdminCourses', 'school-outline'],
    ['AdminRoutes', 'git-branch-outline'],
    ['AdminTrips', 'bus-outline'],
    ['AdminSurveys', 'chatbubbles-outline'],
  ],
  site: [
    ['People', 'people-outline'],
    ['Settings', 'settings-outline'],
    ['Audit', 'document-text-outline'],
  ],
} as const;

function WaitingHero({ summary }: { summary: FollowUpSummary | undefined }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const waited = useWaited();
  const figure = summary ? t('followUp.waitingCount', { count: summary.open }) : t('common.unknown');
  return (
    <Touch aria-label={`${t('followUp.toTakeUp')}: ${figure}`} onPress={() => go.to('FollowUps')}>
      <HeroCard
        tone={summary?.open ? 'bad' : 'info'}
        icon="medkit"
        label={t('followUp.toTakeUp')}
        figure={figure}
        detail={
          summary?.oldestOpenedAt
            ? t('followUp.longest', { duration: waited(summary.oldestOpenedAt) })
            : undefined
        }
      />
    </Touch>
  );
}

export default function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const read = useRead<FollowUpSummary>('/admin/follow-ups/summary');
  return (
    <Screen
      title={t('tabs.admin')}
      subtitle={useSettings().siteName}
      read={read}
      hero={<WaitingHero summary={read.data} />}
    >
      {Boolean(read.failure?.status) && <ReadState read={read} />}
      {(Object.keys(panels) as (keyof typeof panels)[]).map((panel) => (
        <HubPanel
          key={panel}
          caption={t(`admin.panels.${panel}`)}
          items={panels[panel].map(([screen, icon]) => ({
            icon,
            label: t(`admin.screens.${screen}`),
            onPress: () => go.to(screen),
          }))}
        />
      ))}
      <NoticesOff />
    </Screen>
  );
}
