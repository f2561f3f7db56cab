import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { TypeSize } from '@/constants/theme';
import { cappedAt } from './text-cap';

const variants = {
  small: ['xs', 'font-regular text-xs'],
  label: ['xs', 'font-semibold text-xs'],
  caption: ['xs', 'font-heavy text-xs uppercase tracking-wider'],
  detail: ['sm', 'font-regular text-sm'],
  body: ['base', 'font-regular text-base'],
  strong: ['base', 'font-semibold text-base'],
  lead: ['lg', 'font-semibold text-lg'],
  title: ['title', 'font-heavy text-title'],
  result: ['result', 'font-heavy text-result'],
  hero: ['hero', 'font-heavy text-hero'],
  verdict: ['verdict', 'font-heavy text-verdict'],
} as const satisfies Record<string, readonly [TypeSize, string]>;

/** The most that the text inside may grow by, for parts that do not scroll or that must leave room for a face or a code. */
export const TextGrowth = createContext<number | undefined>(undefined);

// Any larger, and a word such as "Declaration" is wider than a small phone.
const HEADLINE_GROWTH = 1.5;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** A `text-…` class. Apart from `className`, so that it replaces the default and does not compete with it. */
  color?: string;
}

export function Text({
  variant = 'body',
  color = 'text-ink',
  className = '',
  ...props
}: Props): ReactElement {
  const [size, look] = variants[variant];
  const growth = use(TextGrowth) ?? (size === 'result' || size === 'hero' ? HEADLINE_GROWTH : undefined);
  return (
    <NativeText
      className={`${look} ${color} ${className}`}
      {...(growth && cappedAt(growth, size))}
      {...props}
    />
  );
}
