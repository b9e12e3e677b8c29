import type { PropsWithChildren } from 'react';
import { type ComposedGesture } from 'react-native-gesture-handler';

import type { Passage } from '@/api/types';
import { Slider } from '@/components/Slider';
import { formatUnambiguousTime } from '@/helpers/time';
import { getEarlierStep, snapToDay, type TimeRange } from '@/helpers/timeline';

/** The horizontal travel that starts a drag; a vertical one scrolls the screen instead. */
export const DRAG_OFFSETS: [number, number] = [-6, 6];

/** What the day bar and the hour ruler share. */
export interface TimeTrackProps {
  day: TimeRange;
  segments: TimeRange[];
  /** The day's passages in drawing order: the last is on top. */
  passages: readonly Passage[];
  /** The playhead, or the dragged time during a drag. */
  time: number;
  width: number;
  /** Moves the playhead without streaming; `undefined` ends the drag. */
  onDrag: (time: number | undefined) => void;
  onSelect: (time: number) => void;
}

interface TimeSliderProps
  extends
    PropsWithChildren,
    Pick<TimeTrackProps, 'day' | 'segments' | 'time' | 'onSelect'> {
  label: string;
  /** One step of a screen reader's adjust gesture. */
  stepMs: number;
  height: number;
  gesture: ComposedGesture;
}

/** A slider over the minutes of a day. */
export const TimeSlider = ({
  label,
  day,
  segments,
  time,
  stepMs,
  height,
  gesture,
  onSelect,
  children,
}: TimeSliderProps) => (
  <Slider
    gesture={gesture}
    aria-label={label}
    aria-valuemax={Math.round((day.end - day.start) / 60_000)}
    aria-valuenow={Math.round((time - day.start) / 60_000)}
    aria-valuetext={formatUnambiguousTime(time)}
    onStep={(direction) =>
      onSelect(
        direction > 0
          ? snapToDay(day, time + stepMs, stepMs)
          : getEarlierStep(day, segments, time, stepMs),
      )
    }
    style={{ height }}
  >
    {children}
  </Slider>
);
