import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from '@/hooks/use-transition-value';

const SLIDE_DISTANCE = 24;

/** Fades and slides its children upwards on mount. */
export const SlideIn = ({ children }: PropsWithChildren) => {
  const progress = useTransitionValue(1, 0);
  const style = useAnimatedStyle(() => ({
    flexShrink: 1,
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
};
