import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { pressedBySpace } from './space-key';

/** Every control is one of these: it has a role, is large enough for a glove, and shows the press. */
export function Touch({ className = '', role = 'button', ...props }: PressableProps): ReactElement {
  const height = className.includes('min-h-') ? '' : 'min-h-12';
  return (
    <Pressable
      role={role}
      className={`min-w-12 active:pressed ${height} ${className}`}
      {...(role !== 'button' && pressedBySpace(props.onPress))}
      {...props}
    />
  );
}
