import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  value: number;
  of: number;
  onDark?: boolean;
}

export function ProgressBar({ label, value, of, onDark = false }: Props): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={of}
      aria-valuenow={value}
      className={`h-1.5 w-full overflow-hidden rounded-full ${onDark ? 'bg-white/25' : 'bg-line'}`}
    >
      <View
        className={`h-full rounded-full ${onDark ? 'bg-white' : 'bg-action'}`}
        style={{ width: `${(100 * value) / of}%` }}
      />
    </View>
  );
}
