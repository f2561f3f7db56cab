import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/auth/use-account';
import { useAppSelector } from '@/store';

export function SignOutCard(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const unsent = useAppSelector(({ outbox }) => outbox.writes.length);
  const [asking, setAsking] = useState(false);
  return (
    <View className="gap-3 rounded-card bg-navy p-4">
      <Text variant="detail" color="text-tint">
        {t('profile.signOutHint')}
      </Text>
      <Button
        kind="action"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={unsent ? () => setAsking(true) : signOut}
      />
      {asking && (
        <BottomSheet title={t('profile.unsent', { count: unsent })} onClose={() => setAsking(false)}>
          <Text>{t('profile.unsentHint')}</Text>
          <Button label={t('profile.stay')} onPress={() => setAsking(false)} />
          <Button kind="secondary" label={t('profile.signOutAndKeep')} onPress={signOut} />
        </BottomSheet>
      )}
    </View>
  );
}
