import { memo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import Svg, { Circle, Rect } from 'react-native-svg';

import { getReplayStart } from '@/helpers/replay-passages';
import { colors } from '@/helpers/theme';
import {
  findNearestItem,
  getRangeFraction,
  getTimeAtFraction,
  listAxisLabels,
  snapToRecording,
} from '@/helpers/timeline';

import { SegmentBars } from './SegmentBars';
import { TimeLabel } from './TimeLabel';
import { DRAG_OFFSETS, TimeSlider, type TimeTrackProps } from './TimeSlider';

const HOUR_MS = 3_600_000;
/** A quarter of an hour is about 3 points, as fine as a tap can be. */
const SNAP_STEP_MS = HOUR_MS / 4;
const MARKER_RADIUS = 3;
const BAR = { y: 13, height: 24 };
const CURSOR = { y: 10, height: 30, width: 14 };
const HEIGHT = 58;

const PassageMarkers = memo(function PassageMarkers({
  day,
  passages,
  width,
}: Pick<TimeTrackProps, 'day' | 'passages' | 'width'>) {
  return passages.map(({ id, at, category }) => (
    <Circle
      key={id}
      cx={
        MARKER_RADIUS +
        getRangeFraction(day, Date.parse(at)) * (width - 2 * MARKER_RADIUS)
      }
      cy={MARKER_RADIUS}
      r={MARKER_RADIUS}
      fill={colors[category]}
    />
  ));
});

/** The whole day, with a frame around the hour that the ruler shows. */
export const DayBar = ({
  day,
  segments,
  passages,
  time,
  width,
  onDrag,
  onSelect,
}: TimeTrackProps) => {
  const getTimeAt = (x: number) =>
    snapToRecording(
      day,
      segments,
      getTimeAtFraction(day, x / width),
      SNAP_STEP_MS,
    );
  const getTappedTime = (x: number, y: number) => {
    const passage =
      y < BAR.y &&
      findNearestItem(passages, getTimeAtFraction(day, x / width), HOUR_MS);
    return passage ? getReplayStart(passage) : getTimeAt(x);
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_OFFSETS)
      .onUpdate(({ x }) => onDrag(getTimeAt(x)))
      .onEnd(({ x }, isCompleted) => {
        if (isCompleted) onSelect(getTimeAt(x));
        onDrag(undefined);
      }),
    Gesture.Tap()
      .withTestId('day-bar-tap')
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({ x, y }) => onSelect(getTappedTime(x, y))),
  );
  const cursorX = getRangeFraction(day, time) * width - CURSOR.width / 2;

  return (
    <TimeSlider
      label="Day timeline"
      day={day}
      segments={segments}
      time={time}
      stepMs={HOUR_MS}
      height={HEIGHT}
      gesture={gesture}
      onSelect={onSelect}
    >
      <Svg width={width} height={HEIGHT}>
        <SegmentBars range={day} segments={segments} width={width} {...BAR} />
        <PassageMarkers day={day} passages={passages} width={width} />
        <Rect
          {...CURSOR}
          x={Math.min(Math.max(cursorX, 1), width - CURSOR.width - 1)}
          rx={5}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={2}
        />
      </Svg>
      {listAxisLabels(day).map(({ label, time: labelTime }) => {
        const fraction = getRangeFraction(day, labelTime);
        const edgeAlign = fraction === 0 ? 'left' : 'right';
        return (
          <TimeLabel
            key={label}
            label={label}
            x={fraction * width}
            align={Number.isInteger(fraction) ? edgeAlign : 'center'}
          />
        );
      })}
    </TimeSlider>
  );
};
