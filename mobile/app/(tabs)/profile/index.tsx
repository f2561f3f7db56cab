import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutboxLink } from '@/components/outbox-link';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUser } from '@/hooks/auth/use-account';
import { useGo } from '@/hooks/use-go';
import { DeletionCard } from './_components/deletion-card';
import { SignOutCard } from './_components/sign-out-card';
import { NoticeSwitches, UnlockSwitch } from './_components/switches';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const user = useUser();
  return (
    <Screen title={t('profile.title')} hero={<View className="h-8" />}>
      <View className="-mt-14.5 items-center gap-1">
        <Avatar person={user} size={88} />
        <Text variant="title" className="max-w-full text-center">
          {user.fullName}
        </Text>
        <Text variant="detail" color="text-muted" className="text-center">
          {user.roles.map((role) => t(`roles.${role}`)).join(', ')}
        </Text>
      </View>
      <Card caption={t('profile.details')}>
        <FactRows
          facts={[
            [t('person.employeeNo'), user.employeeNo],
            [t('person.company'), user.company],
            [t('person.email'), user.email],
          ]}
        />
      </Card>
      <OutboxLink />
      <NoticeSwitches />
      <UnlockSwitch />
      <ListRow
        icon="key-outline"
        title={t('passkeys.title')}
        lines={[t('passkeys.line')]}
        onPress={() => go.to('Passkeys')}
      />
      <ListRow
        icon="help-buoy-outline"
        title={t('support.title')}
        lines={[t('profile.supportLine')]}
        onPress={() => go.to('Support')}
      />
      <DeletionCard />
      <SignOutCard />
    </Screen>
  );
}
