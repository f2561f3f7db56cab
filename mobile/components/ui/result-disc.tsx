import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  text?: string;
}

export function ResultDisc({ tone, icon, title, text }: Props): ReactElement {
  const { solid, text: color } = tones[tone];
  return (
    <View aria-live="polite" className="items-center gap-1 pb-1">
      <View className="mb-2 h-36 w-36 items-center justify-center">
        <View className={`absolute h-36 w-36 rounded-full opacity-15 ${solid}`} />
        <View className={`h-27.5 w-27.5 items-center justify-center rounded-full ${solid}`}>
          <Icon name={icon} size={56} color={colors.white} />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="result" color={color} className="text-center">
        {title}
      </Text>
      {text ? (
        <Text variant="lead" className="text-center">
          {text}
        </Text>
      ) : null}
    </View>
  );
}
