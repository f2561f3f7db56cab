import type { TextProps } from 'react-native';
import type { TypeSize } from '@/constants/theme';

export function cappedAt(growth: number, _size: TypeSize): TextProps {
  return { maxFontSizeMultiplier: growth };
}
