import type { PressableProps } from 'react-native';

/** A phone's own keyboard support already presses any control. */
export function pressedBySpace(_onPress: PressableProps['onPress']): object {
  return {};
}
