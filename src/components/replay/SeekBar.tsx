import { useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import {
  getHourStart,
  getSeekTime,
  SEEK_RANGE_SECONDS,
} from '@/helpers/seek-range';
import { formatTimeWithSeconds, getRepeatedHourSuffix } from '@/helpers/time';

interface SeekBarProps {
  position: number;
  /** Called on release only, since each seek opens a stream. */
  onSeek: (position: number) => void;
}

const THUMB_SIZE = 14;
/** Horizontal movement, in points, that starts a drag. A vertical one scrolls the screen. */
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_MS = 30_000;

/** The wall-clock time, and a bar over its hour. Both follow the thumb during a drag. */
export const SeekBar = ({ position, onSeek }: SeekBarProps) => {
  const [width, setWidth] = useState(0);
  const [dragPosition, setDragPosition] = useState<number>();
  const shownPosition = dragPosition ?? position;
  const hourStart = getHourStart(shownPosition);
  const shownSeconds = Math.floor((shownPosition - hourStart) / 1000);
  const clock =
    formatTimeWithSeconds(shownPosition) + getRepeatedHourSuffix(shownPosition);
  const getTimeAt = (x: number) =>
    getSeekTime(hourStart, (x - THUMB_SIZE / 2) / (width - THUMB_SIZE));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('seek-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDragPosition(getTimeAt(x)))
      .onEnd(({ x }, isReleased) => isReleased && onSeek(getTimeAt(x)))
      .onFinalize(() => setDragPosition(undefined)),
    Gesture.Tap()
      .withTestId('seek-tap')
      .runOnJS(true)
      .onEnd(({ x }, isReleased) => isReleased && onSeek(getTimeAt(x))),
  );

  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Text
        testID="replay-clock"
        variant="small"
        weight="semibold"
        tabular
        limitScale
        className="max-w-[50%]"
      >
        {clock}
      </Text>
      <Slider
        gesture={gesture}
        aria-label="Seek"
        aria-valuemax={SEEK_RANGE_SECONDS}
        aria-valuenow={shownSeconds}
        aria-valuetext={clock}
        onStep={(direction) =>
          onSeek(position + direction * ACCESSIBILITY_STEP_MS)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 flex-1 flex-row items-center"
      >
        <View className="absolute inset-x-0 h-1 rounded-full bg-foreground/35" />
        <View
          className="-mr-1 h-1 rounded-full bg-accent"
          style={{ flexGrow: shownSeconds }}
        />
        <View
          className="rounded-full bg-foreground"
          style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
        />
        <View style={{ flexGrow: SEEK_RANGE_SECONDS - shownSeconds }} />
      </Slider>
    </View>
  );
};
