import { useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { CATEGORY_DISPLAY } from '@/helpers/categories';
import { getReplayStart } from '@/helpers/replay-passages';
import { colors } from '@/helpers/theme';
import {
  formatTime,
  formatTimeWithSeconds,
  getRepeatedHourSuffix,
} from '@/helpers/time';
import {
  containsTime,
  findNearestItem,
  getCenteredRange,
  getRangeFraction,
  getTimeAtFraction,
  listTickTimes,
  snapToDay,
  snapToRecording,
} from '@/helpers/timeline';

import { SegmentBars } from './SegmentBars';
import { TIME_LABEL_WIDTH, TimeLabel } from './TimeLabel';
import { DRAG_OFFSETS, TimeSlider, type TimeTrackProps } from './TimeSlider';

const MINUTE_MS = 60_000;
const WINDOW_MS = 60 * MINUTE_MS;
const TICK_STEP_MS = 2 * MINUTE_MS;
const LABEL_STEP_MS = 10 * MINUTE_MS;
const PIN_SIZE = 24;
/** About the width of a pin. */
const PIN_REACH_MS = 5 * MINUTE_MS;
const BAR = { y: 30, height: 42 };
const BAR_BOTTOM = BAR.y + BAR.height;
const HEIGHT = 94;

/** The hour around the playhead, which stays in the middle while the ruler is dragged under it. */
export const HourRuler = ({
  day,
  segments,
  passages,
  time,
  width,
  onDrag,
  onSelect,
}: TimeTrackProps) => {
  const [dragOrigin, setDragOrigin] = useState<number>();
  const range = getCenteredRange(time, WINDOW_MS);
  const getX = (at: number) => getRangeFraction(range, at) * width;
  const pins = passages
    .filter(({ at }) => containsTime(range, Date.parse(at)))
    .map((passage) => ({ passage, x: getX(Date.parse(passage.at)) }));

  const getDraggedTime = (translationX: number) =>
    snapToDay(
      day,
      (dragOrigin ?? time) - (translationX / width) * WINDOW_MS,
      MINUTE_MS,
    );
  const getTappedTime = (x: number, y: number) => {
    const tappedTime = getTimeAtFraction(range, x / width);
    const passage =
      y < BAR.y && findNearestItem(passages, tappedTime, PIN_REACH_MS);
    return passage
      ? getReplayStart(passage)
      : snapToRecording(day, segments, tappedTime, MINUTE_MS);
  };
  // The time label covers this passage's pin, so it shows the icon in its place.
  const coveredPassage = findNearestItem(passages, time, PIN_REACH_MS);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('hour-ruler-drag')
      .runOnJS(true)
      .activeOffsetX(DRAG_OFFSETS)
      .onStart(() => setDragOrigin(time))
      .onUpdate(({ translationX }) => onDrag(getDraggedTime(translationX)))
      .onEnd(({ translationX }, isCompleted) => {
        if (isCompleted) onSelect(getDraggedTime(translationX));
        setDragOrigin(undefined);
        onDrag(undefined);
      }),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({ x, y }) => onSelect(getTappedTime(x, y))),
  );

  return (
    <TimeSlider
      label="Hour ruler"
      day={day}
      segments={segments}
      time={time}
      stepMs={5 * MINUTE_MS}
      height={HEIGHT}
      gesture={gesture}
      onSelect={onSelect}
    >
      <Svg width={width} height={HEIGHT}>
        <SegmentBars range={range} segments={segments} width={width} {...BAR} />
        {listTickTimes(day, range, TICK_STEP_MS).map((tick) => (
          <Line
            key={tick}
            x1={getX(tick)}
            x2={getX(tick)}
            y1={
              BAR_BOTTOM - ((tick - day.start) % LABEL_STEP_MS === 0 ? 16 : 8)
            }
            y2={BAR_BOTTOM}
            stroke={colors.foreground}
            strokeOpacity={0.3}
          />
        ))}
        {pins.map(({ passage: { id, category }, x }) => (
          <Line
            key={id}
            x1={x}
            x2={x}
            y1={PIN_SIZE}
            y2={BAR_BOTTOM}
            stroke={colors[category]}
            strokeWidth={2}
          />
        ))}
        <Line
          x1={width / 2}
          x2={width / 2}
          y1={PIN_SIZE}
          y2={BAR_BOTTOM + 3}
          stroke={colors.foreground}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {pins.map(({ passage: { id, category }, x }) => (
        <View
          key={id}
          className="absolute top-0 size-6 items-center justify-center rounded-full"
          style={{ left: x - PIN_SIZE / 2, backgroundColor: colors[category] }}
        >
          <Icon
            name={CATEGORY_DISPLAY[category].icon}
            size={15}
            color="background"
          />
        </View>
      ))}
      <View
        className="absolute top-0 h-6 flex-row items-center gap-0.5 self-center rounded-full px-2"
        style={{
          backgroundColor: colors[coveredPassage?.category ?? 'foreground'],
        }}
      >
        {coveredPassage && (
          <Icon
            name={CATEGORY_DISPLAY[coveredPassage.category].icon}
            size={14}
            color="background"
          />
        )}
        <Text
          variant="caption"
          weight="bold"
          color="background"
          limitScale
          tabular
        >
          {formatTimeWithSeconds(time) + getRepeatedHourSuffix(time)}
        </Text>
      </View>
      {listTickTimes(day, range, LABEL_STEP_MS)
        .filter(
          (tick) =>
            Math.abs(getX(tick) - width / 2) <=
            (width - TIME_LABEL_WIDTH / 2) / 2,
        )
        .map((tick) => (
          <TimeLabel key={tick} label={formatTime(tick)} x={getX(tick)} />
        ))}
    </TimeSlider>
  );
};
