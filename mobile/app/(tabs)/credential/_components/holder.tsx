import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Text, TextGrowth } from '@/components/ui/text';
import { useUser } from '@/hooks/auth/use-account';
import { formatDate } from '@/utils/dates';

export function Holder(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <TextGrowth value={1.3}>
      <View className="flex-row items-center gap-3">
        <Avatar person={user} size={80} />
        <View className="flex-1">
          <Text variant="lead" color="text-white" numberOfLines={2}>
            {user.fullName}
          </Text>
          <Text variant="detail" color="text-tint" numberOfLines={2}>
            {t('common.numberAndCompany', { number: user.employeeNo, company: user.company })}
          </Text>
          <Text variant="detail" color="text-tint">
            {t('credential.validUntil', { date: formatDate(user.credentialValidUntil) })}
          </Text>
        </View>
      </View>
    </TextGrowth>
  );
}
