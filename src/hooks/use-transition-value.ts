import { useEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

/** Eases towards `target`. Reanimated skips the transition under Reduce Motion. */
export const useTransitionValue = (
  target: number,
  initialValue: number = target,
): SharedValue<number> => {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: TRANSITION_DURATION_MS }));
  }, [target, value]);
  return value;
};
