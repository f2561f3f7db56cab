import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="caption" color="text-muted" className="shrink">
      {children}
    </Text>
  );
}

interface Props {
  caption?: string;
  /** Sits at the right of the caption. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Card({ caption, aside, children }: Props): ReactElement {
  return (
    <View className="gap-3 rounded-card border border-line bg-white p-gutter">
      {caption !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Caption>{caption}</Caption>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
