import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/hooks/use-go';
import { useAppSelector } from '@/store';
import { RoundButton } from './button';
import { Text } from './text';

const MOST_SHOWN = 99;

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const unread = useAppSelector(({ connection }) => connection.unreadNotices);
  return (
    <View>
      <RoundButton
        icon="notifications-outline"
        label={t('notices.bell', { count: unread })}
        onPress={() => go.to('Notices')}
      />
      {unread > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-w-5 items-center rounded-full border border-white bg-bad px-1 py-0.5"
        >
          <Text variant="label" color="text-white">
            {t(unread > MOST_SHOWN ? 'common.countAndMore' : 'common.count', {
              count: Math.min(unread, MOST_SHOWN),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}
