import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import mark from '@/assets/mark.png';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

const features = [
  ['credential', 'qr-code-outline'],
  ['health', 'shield-checkmark-outline'],
  ['fatigue', 'moon-outline'],
] as const;

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center overflow-hidden">
      <View className="absolute -right-10 -top-16 h-48 w-48 rounded-full bg-tile opacity-70" />
      <View className="absolute -left-12 bottom-4 h-36 w-36 rounded-full bg-tile opacity-40" />
      <View className="gap-4 px-5 py-5 column">
        <View className="flex-row items-center justify-center">
          <Image source={mark} accessibilityLabel="" style={{ width: 64, height: 64 }} />
          <Text variant="title" color="text-white" className="shrink pr-3">
            {t('common.appName')}
          </Text>
        </View>
        <Text role="heading" aria-level={1} variant="hero" color="text-white" className="text-center">
          {t('signIn.headline')}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {features.map(([name, icon]) => (
            <View
              key={name}
              className="grow basis-[5rem] gap-2 rounded-control border border-white/15 bg-white/10 p-2.5"
            >
              <Icon name={icon} size={22} color={colors.white} />
              <Text variant="label" color="text-white">
                {t(`signIn.features.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
