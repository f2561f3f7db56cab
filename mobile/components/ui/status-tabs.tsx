import type { ReactElement } from 'react';
import { View } from 'react-native';
import { statusPill, type Status } from '@/utils/status-pill';
import { Text } from './text';
import { Touch } from './touch';

interface Props<Value> {
  statuses: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export function StatusTabs<Value extends Status>({ statuses, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap">
      {statuses.map((status) => (
        <Touch
          key={status}
          role="tab"
          aria-selected={status === value}
          onPress={() => onChange(status)}
          className={`grow items-center justify-center border-b-2 px-2 ${status === value ? 'border-navy' : 'border-line'}`}
        >
          <Text variant="strong" color={status === value ? 'text-navy' : 'text-muted'}>
            {statusPill(status).label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
