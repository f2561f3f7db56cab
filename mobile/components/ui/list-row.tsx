import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/constants/theme';
import { Icon, IconCircle, type IconName } from './icon';
import { Pill, type PillProps } from './pill';
import { Text } from './text';
import { Touch } from './touch';

export interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  lines?: (string | false | null | undefined)[];
  pill?: PillProps;
  date?: string;
  onPress?(): void;
  /** Without its own frame, for use inside a card. */
  bare?: boolean;
  /** Controls below the words, in a row that is not itself pressed. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  lines = [],
  pill,
  date,
  onPress,
  bare,
  children,
}: RowProps): ReactElement {
  const shown = lines.filter((line): line is string => Boolean(line));
  const frame = bare ? 'justify-center gap-3' : 'gap-3 rounded-card border border-line bg-white p-3';
  const content = (
    <View className="flex-row items-center gap-2.5">
      <IconCircle name={icon} tone={tone ?? pill?.tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink grow basis-[7rem]">
          <Text variant="strong">{title}</Text>
          {shown.map((line, index) => (
            <Text key={index} variant="detail" color="text-muted">
              {line}
            </Text>
          ))}
        </View>
        <View className="ml-auto max-w-full items-end gap-1">
          {pill && <Pill {...pill} />}
          {date ? (
            <Text variant="small" color="text-muted">
              {date}
            </Text>
          ) : null}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={colors.muted.DEFAULT} />}
    </View>
  );
  return onPress ? (
    <Touch
      aria-label={[title, ...shown, pill?.label, date].filter(Boolean).join(', ')}
      onPress={onPress}
      className={frame}
    >
      {content}
    </Touch>
  ) : (
    <View className={frame}>
      {content}
      {children}
    </View>
  );
}
