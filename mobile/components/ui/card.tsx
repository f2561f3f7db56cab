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
  children: ReactNode;
}

export function Card({ caption, children }: Props): ReactElement {
  return (
    <View className="gap-3 rounded-card border border-line bg-white p-gutter">
      {caption !== undefined && <Caption>{caption}</Caption>}
      {children}
    </View>
  );
}
