import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

/** React Native for the web lets Space press buttons only, and people expect it of radios, switches and tabs too. */
export function pressedBySpace(onPress: PressableProps['onPress']): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress?.(event as never);
    },
  };
}
