import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { type ColorName, colors } from '@/helpers/theme';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

// Large variants scale less, so that a word still fits a 320-point line.
const VARIANTS = {
  display: { className: 'text-display', weight: 'bold', maxScale: 1.2 },
  title: { className: 'text-title', weight: 'bold', maxScale: 1.4 },
  subtitle: { className: 'text-subtitle', weight: 'bold', maxScale: 1.5 },
  heading: { className: 'text-heading', weight: 'semibold', maxScale: 1.7 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  small: { className: 'text-small', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'medium', maxScale: 2 },
  tab: { className: 'text-tab', weight: 'medium', maxScale: 1.2 },
} as const;

/** The largest scale of text whose area cannot grow or scroll. */
export const LIMITED_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** Fixed-width digits, for times and amounts. */
  tabular?: boolean;
  /** For text in a header, on a picture or in a shape of fixed size. */
  limitScale?: boolean;
}

export const Text = ({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  tabular = false,
  limitScale = false,
  className = '',
  style,
  ...props
}: TextProps) => (
  <NativeText
    className={`${VARIANTS[variant].className} ${WEIGHT_CLASSES[weight]} ${className}`}
    maxFontSizeMultiplier={Math.min(
      VARIANTS[variant].maxScale,
      limitScale ? LIMITED_SCALE : Infinity,
    )}
    style={[
      { color: colors[color] },
      tabular && { fontVariant: ['tabular-nums'] },
      style,
    ]}
    {...props}
  />
);
