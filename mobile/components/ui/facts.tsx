import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export type Fact = [label: string, value: string];

/** Labels over values, two to a line where they fit. */
export function Receipt({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {facts.map(([label, value]) => (
        <View key={label} className="min-w-[7rem] grow basis-2/5 gap-0.5">
          <Text variant="small" color="text-muted">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

/** One label and value to a line, for values that may be long. */
export function FactRows({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View className="gap-2.5">
      {facts.map(([label, value], index) => (
        <View
          key={index}
          className={`flex-row flex-wrap justify-between gap-x-3 ${index ? 'border-t border-divider pt-2.5' : ''}`}
        >
          <Text variant="detail" color="text-muted" className="max-w-full">
            {label}
          </Text>
          <Text variant="strong" className="max-w-full">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
