import type { TextProps } from 'react-native';
import { typeSizes, type TypeSize } from '@/constants/theme';

/** A browser enlarges text by its root size, and ignores `maxFontSizeMultiplier`. */
export function cappedAt(growth: number, size: TypeSize): TextProps {
  const [fontSize, lineHeight] = typeSizes[size].map(
    (points) => `min(${points / 16}rem, ${points * growth}px)`,
  );
  return { style: { fontSize, lineHeight } as object };
}
