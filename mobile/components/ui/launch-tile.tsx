import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Pill, type PillProps } from './pill';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  link: string;
  status?: PillProps;
  shade: 'bg-tile-deep' | 'bg-tile';
  onPress(): void;
}

export function LaunchTile({ icon, title, line, link, status, shade, onPress }: Props): ReactElement {
  return (
    <Touch
      aria-label={[title, status?.label, link].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`min-h-48 grow basis-[8.5rem] justify-between gap-4 overflow-hidden rounded-tile p-gutter ${shade}`}
    >
      <View className="absolute -right-12 -top-12 h-36 w-36 rounded-full bg-tile-bright opacity-40" />
      <View className="absolute right-3 top-8 opacity-20">
        <Icon name={icon} size={60} color={colors.white} />
      </View>
      <View className="h-10.5 w-10.5 items-center justify-center rounded-control bg-action">
        <Icon name={icon} size={22} color={colors.white} />
      </View>
      <View className="gap-1">
        <Text variant="lead" color="text-white">
          {title}
        </Text>
        <View className="min-h-6 items-start justify-center">
          {status ? (
            <Pill {...status} />
          ) : (
            <Text variant="small" color="text-tint">
              {line}
            </Text>
          )}
        </View>
        <View className="mt-1.5 flex-row items-center gap-1 border-t border-white/15 pt-2">
          <Text variant="label" color="text-white" className="shrink">
            {link}
          </Text>
          <Icon name="arrow-forward-outline" size={14} color={colors.white} />
        </View>
      </View>
    </Touch>
  );
}
