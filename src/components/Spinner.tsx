import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '@/helpers/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: show it beside text that says what is loading. */
export const Spinner = ({ color = 'foreground', size }: SpinnerProps) => (
  <ActivityIndicator aria-hidden color={colors[color]} size={size} />
);
