import { View, type ViewProps } from 'react-native';
import {
  type ComposedGesture,
  GestureDetector,
} from 'react-native-gesture-handler';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends ViewProps {
  gesture: ComposedGesture;
  /** Called for a screen reader's swipe up (1) or down (-1). */
  onStep: (direction: 1 | -1) => void;
}

/** The touch target and screen reader interface of a horizontal track, which `children` draw. */
export const Slider = ({ gesture, onStep, ...props }: SliderProps) => (
  <GestureDetector gesture={gesture} touchAction="pan-y">
    <View
      accessible
      collapsable={false}
      // iOS derives no trait from `role="slider"`.
      accessibilityRole="adjustable"
      aria-valuemin={0}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onStep(actionName === 'increment' ? 1 : -1)
      }
      {...props}
    />
  </GestureDetector>
);
