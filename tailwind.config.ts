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
        display: ['34px', '39px'],
        title: ['26px', '32px'],
        heading: ['18px', '24px'],
        body: ['16px', '22px'],
        small: ['14px', '19px'],
        caption: ['12px', '16px'],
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
