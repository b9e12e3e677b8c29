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
  heading: { className: 'text-heading', weight: 'semibold', maxScale: 1.7 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  small: { className: 'text-small', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'medium', maxScale: 2 },
  tab: { className: 'text-tab', weight: 'medium', maxScale: 1.2 },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
  /** Fixed-width digits, for times and amounts. */
  tabular?: boolean;
}

export const Text = ({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  tabular = false,
  className = '',
  style,
  ...props
}: TextProps) => (
  <NativeText
    className={`${VARIANTS[variant].className} ${WEIGHT_CLASSES[weight]} ${className}`}
    maxFontSizeMultiplier={VARIANTS[variant].maxScale}
    style={[
      { color: colors[color] },
      tabular && { fontVariant: ['tabular-nums'] },
      style,
    ]}
    {...props}
  />
);
