import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { colors, getTint } from '@/helpers/theme';
import type { Talk } from '@/hooks/use-talk';
import { useTransitionValue } from '@/hooks/use-transition-value';

import { TALK_DISPLAY } from './talk-display';

interface TalkButtonProps {
  talk: Talk;
  size: number;
}

const HALO_GROWTH = 0.36;
/** A gloved thumb drifts: only lifting it ends the hold. */
const MAX_DRIFT_DISTANCE = 10_000;

export const TalkButton = ({
  talk: { state, startTalking, stopTalking },
  size,
}: TalkButtonProps) => {
  const isActive = state === 'starting' || state === 'speaking';
  const isDisabled = state === 'denied' || state === 'unavailable';
  const { icon, fillColor, iconColor } = TALK_DISPLAY[state];
  const haloProgress = useTransitionValue(isActive ? 1 : 0);
  const haloStyle = useAnimatedStyle(() => ({
    opacity: haloProgress.get(),
    transform: [{ scale: 1 + haloProgress.get() * HALO_GROWTH }],
  }));

  // A button that unmounts under the finger never sees it lift.
  useEffect(() => stopTalking, [stopTalking]);

  const beginHold = () => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    startTalking();
  };

  const hold = Gesture.LongPress()
    .withTestId('talk-hold')
    .enabled(!isDisabled)
    .minDuration(0)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(beginHold)
    .onFinalize(stopTalking);

  // A screen reader cannot hold, so its double tap starts and stops.
  const toggleTalking = () => {
    if (isActive) stopTalking();
    else if (!isDisabled) beginHold();
  };

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label="Hold to speak"
        aria-disabled={isDisabled}
        accessibilityHint={
          isActive
            ? 'Double tap to stop speaking'
            : 'Double tap to start speaking'
        }
        accessibilityActions={[
          {
            name: 'activate',
            label: isActive ? 'Stop speaking' : 'Start speaking',
          },
        ]}
        onAccessibilityAction={toggleTalking}
        collapsable={false}
        style={{ width: size, height: size }}
      >
        <Animated.View
          style={[styles.halo, { borderRadius: size / 2 }, haloStyle]}
        />
        <View
          className="flex-1 rounded-full border-[3px] bg-background"
          style={{ borderColor: colors[fillColor], padding: size / 21 }}
        >
          <View
            className="flex-1 items-center justify-center rounded-full"
            style={{ backgroundColor: colors[fillColor] }}
          >
            <Icon
              name={icon}
              size={Math.round(size * 0.36)}
              color={iconColor}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: getTint('accent'),
  },
});
