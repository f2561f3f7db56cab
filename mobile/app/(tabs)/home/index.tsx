import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutboxLink } from '@/components/outbox-link';
import { HubPanel } from '@/components/ui/hub-panel';
import { LaunchTile } from '@/components/ui/launch-tile';
import { ReadState } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { useDeclarations, useReadiness } from '@/hooks/api/use-declarations';
import { useSettings, useUser } from '@/hooks/auth/use-account';
import { useDeclarationReminder } from '@/hooks/use-declaration-reminder';
import { useGo } from '@/hooks/use-go';
import { FatigueTile } from './_components/fatigue-tile';
import { NextBooking } from './_components/next-booking';
import { StatusBanner } from './_components/status-banner';

const modules = [
  ['Credential', 'credential', 'qr-code-outline'],
  ['Surveys', 'surveys', 'chatbubbles-outline'],
  ['Courses', 'courses', 'school-outline'],
  ['Buses', 'buses', 'bus-outline'],
  ['Vehicles', 'vehicles', 'car-outline'],
  ['Activity', 'activity', 'time-outline'],
] as const;

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const declarations = useDeclarations();
  const { read, standing } = declarations;
  useDeclarationReminder(standing !== undefined);
  return (
    <Screen
      title={useUser().fullName}
      subtitle={useSettings().siteName}
      read={read}
      hero={<StatusBanner readiness={useReadiness(declarations)} />}
    >
      {Boolean(read.failure?.status) && <ReadState read={read} />}
      <OutboxLink />
      <View className="flex-row flex-wrap gap-2.5">
        <LaunchTile
          shade="bg-tile-deep"
          icon="shield-checkmark-outline"
          title={t('declaration.title')}
          line={t('home.preAccessLine')}
          link={t(standing ? 'home.seeToday' : 'home.declare')}
          onPress={() => go.to('PreAccess')}
        />
        <FatigueTile />
      </View>
      <HubPanel
        caption={t('home.services')}
        items={modules.map(([screen, name, icon]) => ({
          icon,
          label: t(`${name}.title`),
          onPress: () => go.to(screen),
        }))}
      />
      <NextBooking />
    </Screen>
  );
}
