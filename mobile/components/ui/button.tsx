import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

const kinds = {
  primary: { box: 'bg-navy', text: 'text-white', ink: colors.white },
  action: { box: 'bg-action', text: 'text-white', ink: colors.white },
  danger: { box: 'bg-bad', text: 'text-white', ink: colors.white },
  secondary: { box: 'border border-line bg-white', text: 'text-navy', ink: colors.navy },
  quiet: { box: '', text: 'text-info', ink: colors.info.DEFAULT },
  glass: { box: 'border border-white/60', text: 'text-white', ink: colors.white },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof kinds;
  icon?: IconName;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { box, text, ink } = kinds[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      className={`min-h-13.5 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${box} ${className}`}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={text} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

/** The round translucent button of a navy header. */
export function RoundButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      className="items-center justify-center rounded-full bg-white/15"
    >
      <Icon name={icon} size={22} color={colors.white} />
    </Touch>
  );
}
