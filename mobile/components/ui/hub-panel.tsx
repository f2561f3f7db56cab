import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

export interface HubItem {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function HubPanel({ caption, items }: { caption: string; items: HubItem[] }): ReactElement {
  return (
    <Card caption={caption}>
      <View className="flex-row flex-wrap gap-y-2">
        {items.map(({ icon, label, onPress }) => (
          <Touch key={label} aria-label={label} onPress={onPress} className="w-1/3">
            <View className="items-center gap-1.5 px-0.5 py-1.5">
              <IconCircle name={icon} size={52} />
              <Text variant="label" className="max-w-full text-center">
                {label}
              </Text>
            </View>
          </Touch>
        ))}
      </View>
    </Card>
  );
}
