import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  small: 'font-regular text-xs',
  label: 'font-semibold text-xs',
  caption: 'font-heavy text-xs uppercase tracking-wider',
  detail: 'font-regular text-sm',
  body: 'font-regular text-base',
  strong: 'font-semibold text-base',
  lead: 'font-semibold text-lg',
  title: 'font-heavy text-title',
  result: 'font-heavy text-result',
  hero: 'font-heavy text-hero',
  verdict: 'font-heavy text-verdict',
};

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
  return <NativeText className={`${variants[variant]} ${color} ${className}`} {...props} />;
}
