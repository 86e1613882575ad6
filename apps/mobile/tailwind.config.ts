import type { Config } from 'tailwindcss';
import { fonts, palettes } from './lib/theme/tokens';

export default {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset paints placeholders in this one.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: fonts,
    // Each weight is a font family of its own.
    fontWeight: {},
    borderRadius: { sm: '8px', md: '10px', lg: '12px', xl: '16px', '2xl': '24px', full: '999px' },
    extend: { borderWidth: { thick: '1.5px' }, maxWidth: { column: '680px' } },
  },
} satisfies Config;
