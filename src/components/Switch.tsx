import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from '@/hooks/use-transition-value';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export const Switch = ({
  label,
  value,
  onValueChange,
  disabled = false,
}: SwitchProps) => {
  const offset = useTransitionValue(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const toggleValue = () => {
    void selectionAsync();
    onValueChange(!value);
  };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      className="h-11 justify-center"
    >
      <View
        className={`w-[52px] items-start rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-inactive'} ${disabled ? 'opacity-40' : 'opacity-100'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-7 rounded-full bg-foreground" />
        </Animated.View>
      </View>
    </Touchable>
  );
};
