import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors, fontFamilies } from './src/helpers/theme';

export default {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  // `font-bold` selects a family; the weight utility of the same name would add synthetic bold.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors,
      fontFamily: fontFamilies,
      fontSize: {
        display: ['34px', { lineHeight: '39px', letterSpacing: '-1px' }],
        title: ['26px', { lineHeight: '32px', letterSpacing: '-0.6px' }],
        subtitle: ['22px', { lineHeight: '28px', letterSpacing: '-0.4px' }],
        heading: ['18px', { lineHeight: '24px', letterSpacing: '-0.2px' }],
        body: ['16px', { lineHeight: '22px', letterSpacing: '-0.1px' }],
        small: ['14px', '19px'],
        caption: ['12px', '16px'],
        tab: ['11px', { lineHeight: '14px', letterSpacing: '-0.1px' }],
      },
      borderRadius: {
        card: '20px',
        button: '16px',
        thumbnail: '12px',
        sheet: '28px',
      },
    },
  },
} satisfies Config;
