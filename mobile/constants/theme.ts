/** Every colour of the app. Tailwind's theme is made from this; icons and charts read it directly. */
export const colors = {
  white: '#ffffff',
  black: '#000000',
  navy: '#0a1c63',
  tile: { deep: '#0d1f6e', DEFAULT: '#1e3a8a', bright: '#1d4ed8' },
  action: '#2563eb',
  tint: { DEFAULT: '#dbeafe', soft: '#eff6ff' },
  page: '#f8fafc',
  line: '#e2e8f0',
  divider: '#f1f5f9',
  ink: '#0f172a',
  muted: { DEFAULT: '#64748b', strong: '#475569' },
  tab: { DEFAULT: '#5b21b6', soft: '#ede9fe' },
  good: { DEFAULT: '#15803d', soft: '#f0fdf4' },
  caution: { DEFAULT: '#b45309', soft: '#fffbeb' },
  bad: { DEFAULT: '#b91c1c', soft: '#fef2f2' },
  info: { DEFAULT: '#1d4ed8', soft: '#eff6ff' },
  neutral: { DEFAULT: '#374151', soft: '#f3f4f6' },
} as const;

export type Tone = 'good' | 'caution' | 'bad' | 'info' | 'neutral';

/** Whole class names, because Tailwind finds them by reading the source. */
export const tones: Record<Tone, { text: string; soft: string; solid: string; border: string }> = {
  good: { text: 'text-good', soft: 'bg-good-soft', solid: 'bg-good', border: 'border-good' },
  caution: { text: 'text-caution', soft: 'bg-caution-soft', solid: 'bg-caution', border: 'border-caution' },
  bad: { text: 'text-bad', soft: 'bg-bad-soft', solid: 'bg-bad', border: 'border-bad' },
  info: { text: 'text-info', soft: 'bg-info-soft', solid: 'bg-info', border: 'border-info' },
  neutral: { text: 'text-neutral', soft: 'bg-neutral-soft', solid: 'bg-neutral', border: 'border-neutral' },
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

/** Font size and line height, in points. */
export const typeSizes = {
  xs: [12, 16],
  sm: [14, 20],
  base: [15, 22],
  lg: [17, 24],
  title: [20, 26],
  result: [24, 30],
  hero: [30, 36],
  verdict: [36, 42],
} as const;
export type TypeSize = keyof typeof typeSizes;

export const GUTTER = 14;
