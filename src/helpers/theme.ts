/** Design tokens, shared by `tailwind.config.ts` and code that needs a raw value. */
export const colors = {
  background: '#0a0a0a',
  surface: '#171717',
  raised: '#262626',
  inactive: '#404040',
  placeholder: '#8a8a8a',
  foreground: '#fafafa',
  soft: '#d4d4d4',
  muted: '#a3a3a3',
  accent: '#22c55e',
  'on-accent': '#052e16',
  'accent-fill': '#166534',
  warning: '#fbbf24',
  danger: '#f87171',
  'danger-fill': '#991b1b',
  live: '#ef4444',
  person: '#fb923c',
  vehicle: '#38bdf8',
  animal: '#4ade80',
  other: '#a3a3a3',
} as const;

export type ColorName = keyof typeof colors;

/** `color` at 13% opacity: the fill behind an icon or label of that colour. */
export const getTint = (color: ColorName): string => `${colors[color]}21`;

/** Native text selects a weight by font family, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAX_CONTENT_WIDTH = 480;
