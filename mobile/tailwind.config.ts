import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { colors, fonts, GUTTER, typeSizes } from './constants/theme';

const rem = (points: number): string => `${points / 16}rem`;

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx', './constants/theme.ts'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no usable types
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontFamily: Object.fromEntries(
      Object.entries(fonts).map(([name, font]) => [name, [font, 'system-ui', 'sans-serif']]),
    ),
    // `font-semibold` names a typeface here, since a phone cannot pick one by weight.
    fontWeight: {},
    fontSize: Object.fromEntries(
      Object.entries(typeSizes).map(([name, [size, line]]) => [name, [rem(size), rem(line)]]),
    ),
    // In points, not rem: large text should not swell the gaps around it.
    spacing: {
      ...Object.fromEntries(Array.from({ length: 129 }, (_, half) => [half / 2, `${half * 2}px`])),
      gutter: `${GUTTER}px`,
    },
    borderRadius: {
      input: '8px',
      control: '14px',
      card: '16px',
      hero: '18px',
      tile: '22px',
      sheet: '24px',
      panel: '32px',
      full: '9999px',
    },
  },
  plugins: [
    plugin(({ addUtilities }) =>
      addUtilities({
        '.pressed': { transform: 'scale(0.96)', opacity: '0.9' },
        '.column': { width: '100%', maxWidth: '640px', alignSelf: 'center' },
      }),
    ),
  ],
} satisfies Config;
