import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${tones[tone].soft}`}>
      {icon && <Icon name={icon} size={14} color={colors[tone].DEFAULT} />}
      <Text variant="label" color={tones[tone].text} className="shrink">
        {label}
      </Text>
    </View>
  );
}
