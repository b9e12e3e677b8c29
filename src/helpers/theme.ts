/** Design tokens, shared by `tailwind.config.ts` and code that needs a raw value. */
export const colors = {
  background: '#0a0a0a',
  surface: '#171717',
  raised: '#262626',
  foreground: '#fafafa',
  soft: '#d4d4d4',
  muted: '#a3a3a3',
  accent: '#22c55e',
  'on-accent': '#052e16',
  warning: '#fbbf24',
  danger: '#f87171',
  'danger-fill': '#991b1b',
  person: '#fb923c',
  vehicle: '#38bdf8',
  animal: '#4ade80',
  other: '#a3a3a3',
} as const;

export type ColorName = keyof typeof colors;

/** Native text selects a weight by font family, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAX_CONTENT_WIDTH = 480;
