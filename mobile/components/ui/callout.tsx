import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';
import type { Failure } from '@/services/http';
import { failureText } from '@/utils/failure-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const toneIcons: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  caution: 'alert-circle',
  bad: 'warning',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface Props {
  tone: Tone;
  title: string;
  text?: string;
  icon?: IconName;
  /** Buttons, below the words. */
  children?: ReactNode;
}

export function Callout({ tone, title, text, icon = toneIcons[tone], children }: Props): ReactElement {
  const { soft, border, text: color } = tones[tone];
  return (
    <View className={`gap-3 rounded-card border p-3 ${soft} ${border}`}>
      <View role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite" className="flex-row gap-2.5">
        <Icon name={icon} size={22} color={colors[tone].DEFAULT} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {text ? <Text variant="detail">{text}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

export function FailureCallout({ failure }: { failure: Failure | undefined }): ReactElement | null {
  return failure ? <Callout tone="bad" title={failureText(failure)} /> : null;
}
