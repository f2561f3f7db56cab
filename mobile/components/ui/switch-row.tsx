import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, since a bare switch is too small for a glove. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="detail" color="text-muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View className={`w-13 rounded-full p-1 ${value ? 'items-end bg-action' : 'items-start bg-muted'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touch>
  );
}
