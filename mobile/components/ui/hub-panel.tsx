import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
  // Large text takes two columns. A browser's rem grows with it, and a phone's does not.
  const width = useWindowDimensions().fontScale > 1.3 ? 'w-1/2' : 'w-1/3 min-w-[4rem]';
  return (
    <Card caption={caption}>
      <View className="flex-row flex-wrap gap-y-2">
        {items.map(({ icon, label, onPress }) => (
          <View key={label} className={width}>
            <Touch aria-label={label} onPress={onPress} className="items-center gap-1.5 px-0.5 py-1.5">
              <IconCircle name={icon} size={52} />
              <Text variant="label" className="max-w-full text-center">
                {label}
              </Text>
            </Touch>
          </View>
        ))}
      </View>
    </Card>
  );
}
