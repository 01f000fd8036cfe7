import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { PALETTES, type Palette } from './src/components/theme/palettes';
import { COLUMN_WIDTH, FONTS } from './src/components/theme/shape';

const variables = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, colour]) => [`--${token}`, colour]));

// Type is in rem and space in px, so that large text in a browser acts as it does on a phone.
const type = (size: number, lineHeight: number, tracking = 0): [string, object] => [
  `${size / 16}rem`,
  { lineHeight: `${lineHeight / 16}rem`, letterSpacing: `${tracking}px` },
];
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24];

export default {
  content: ['./src/**/*.tsx', './src/components/**/*.ts', './dev/panel/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with this.
      gray: { 400: 'var(--quiet)' },
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: { mark: '4px', tile: '8px', control: '14px', button: '18px', card: '24px', full: '999px' },
    fontFamily: FONTS,
    fontSize: {
      hero: type(36, 40, -1.2),
      title: type(28, 34, -1),
      figure: type(22, 28),
      heading: type(17, 22),
      body: type(16, 22),
      control: type(15, 20),
      detail: type(14, 19),
      caption: type(13, 18),
      eyebrow: type(12, 16, 1.2),
      // With a line height, iOS sets the text of a one-line field off centre.
      field: '1rem',
      'field-figure': `${17 / 16}rem`,
    },
    extend: { maxWidth: { column: `${COLUMN_WIDTH}px` } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
