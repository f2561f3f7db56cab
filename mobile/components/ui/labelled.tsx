import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export interface LabelProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its hint or error beneath. */
export function Labelled({
  label,
  required,
  hint,
  error,
  aside,
  children,
}: LabelProps & { aside?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="strong">
        {label}
        {required && (
          <Text aria-hidden variant="strong" color="text-bad">
            {'\u00a0*'}
          </Text>
        )}
      </Text>
      {children}
      {(error ?? hint ?? aside) !== undefined && (
        <View className="flex-row gap-2">
          <Text
            role={error ? 'alert' : undefined}
            variant={error ? 'detail' : 'small'}
            color={error ? 'text-bad' : 'text-muted'}
            className="flex-1"
          >
            {error ?? hint}
          </Text>
          <Text variant="small" color="text-muted">
            {aside}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A browser scrolls a field at fault into view, and the margin brings its label along. */
export function inputFrame(error: string | undefined): string {
  return `rounded-input border bg-white px-3 web:scroll-my-12 ${error ? 'border-bad' : 'border-muted'}`;
}
