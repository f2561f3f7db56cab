import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color: string;
}): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

export function IconCircle({
  name,
  tone = 'info',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${tones[tone].soft}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} color={colors[tone].DEFAULT} />
    </View>
  );
}
