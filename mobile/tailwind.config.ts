import path from 'node:path';

import type { Config } from 'tailwindcss';

import { COLOR_TOKENS, FONT_FAMILIES } from './src/theme/tokens';

export default {
  content: [path.join(__dirname, '{src,dev}/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module types.
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(
      COLOR_TOKENS.map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
    ),
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: { control: '10px', card: '14px' },
    },
  },
} satisfies Config;
