import { Rect } from 'react-native-svg';

import { clampFraction } from '@/helpers/amounts';
import { colors } from '@/helpers/theme';
import { getRangeFraction, type TimeRange } from '@/helpers/timeline';

/** A recording of a few seconds stays visible. */
const MIN_BAR_WIDTH = 2;

interface SegmentBarsProps {
  /** The time that `width` spans. */
  range: TimeRange;
  segments: TimeRange[];
  width: number;
  y: number;
  height: number;
}

/** SVG content: a dark track, with a bar for each recording. */
export const SegmentBars = ({
  range,
  segments,
  width,
  y,
  height,
}: SegmentBarsProps) => {
  const getX = (time: number) =>
    clampFraction(getRangeFraction(range, time)) * width;
  return (
    <>
      <Rect
        y={y}
        width={width}
        height={height}
        rx={6}
        fill={colors.background}
      />
      {segments
        .filter(({ start, end }) => end > range.start && start < range.end)
        .map(({ start, end }) => (
          <Rect
            key={start}
            x={getX(start)}
            y={y}
            width={Math.max(MIN_BAR_WIDTH, getX(end) - getX(start))}
            height={height}
            rx={6}
            fill={colors['accent-fill']}
          />
        ))}
    </>
  );
};
