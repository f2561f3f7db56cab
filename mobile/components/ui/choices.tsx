import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { haptics } from '@/services/haptics';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Side by side, for short words. */
  segmented?: boolean;
}

/** Every answer looks alike once chosen: no colour suggests which one is wanted. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  segmented = false,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`${segmented ? 'flex-row flex-wrap' : ''} ${segmented && options.length > 3 ? 'gap-1' : 'gap-2'}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const marked = !segmented || options.length <= 2;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            className={`min-h-14 flex-row items-center gap-2.5 rounded-control border-2 px-3 py-2 ${segmented ? 'grow justify-center' : ''} ${chosen ? 'border-navy bg-navy' : 'border-line bg-white'}`}
          >
            {marked && (
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={chosen ? colors.white : colors.muted.DEFAULT}
              />
            )}
            <Text variant="strong" color={chosen ? 'text-white' : 'text-ink'} className="shrink">
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
