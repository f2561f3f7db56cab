import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticesOff } from '@/components/notices-off';
import { OutboxLink } from '@/components/outbox-link';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUser } from '@/hooks/auth/use-account';
import { SignOutCard } from './_components/sign-out-card';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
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
      <NoticesOff />
      <SignOutCard />
    </Screen>
  );
}
