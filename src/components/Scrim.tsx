import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { colors } from '@/helpers/theme';

const GRADIENT_COLORS = [`${colors.background}00`, colors.background] as const;

interface ScrimProps {
  /** The vertical position and height, and any opacity. */
  className: string;
}

/** A fade from clear to the background colour, across the width of its parent. */
export const Scrim = ({ className }: ScrimProps) => (
  <View className={`absolute inset-x-0 pointer-events-none ${className}`}>
    <LinearGradient colors={GRADIENT_COLORS} style={{ flex: 1 }} />
  </View>
);
