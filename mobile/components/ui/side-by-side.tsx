import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Sets fields or buttons side by side, and one under another where the screen is narrow or the text large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.toArray(children).map((child, index) => (
        <View key={index} className="shrink grow basis-[9rem]">
          {child}
        </View>
      ))}
    </View>
  );
}
