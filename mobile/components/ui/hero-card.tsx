import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  figure: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  /** Sits at the right of the label. */
  aside?: ReactNode;
}

export function HeroCard({ label, figure, detail, icon, tone = 'info', aside }: Props): ReactElement {
  const { soft, solid, border, text } = tones[tone];
  return (
    <View
      className={`min-h-32 justify-between gap-3 overflow-hidden rounded-hero border-2 p-4 ${tone === 'info' ? 'bg-tint' : soft} ${border}`}
    >
      <View className={`absolute -bottom-14 -left-8 h-30 w-30 rounded-full opacity-10 ${solid}`} />
      <View className={`absolute -right-10 -top-16 h-30 w-30 rounded-full opacity-10 ${solid}`} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink flex-row items-center gap-2">
          <Icon name={icon} size={22} color={colors[tone].DEFAULT} />
          <Text variant="strong" color={text} className="shrink">
            {label}
          </Text>
        </View>
        {aside}
      </View>
      <View className="gap-0.5">
        <Text
          variant={figure.length > 14 ? 'result' : 'hero'}
          color={tone === 'info' ? 'text-navy' : text}
          className="text-right"
        >
          {figure}
        </Text>
        {detail ? (
          <Text variant="detail" color="text-muted-strong" className="text-right">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
