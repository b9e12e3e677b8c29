import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { Card } from '@/components/Card';
import { containsTime, getDayRange, type TimeRange } from '@/helpers/timeline';

import { DayBar } from './DayBar';
import { HourRuler } from './HourRuler';

/** Later categories are drawn on top, so that the horse never hides a visitor. */
const DRAWING_ORDER = ['other', 'animal', 'vehicle', 'person'];

interface TimelineProps {
  /** `YYYY-MM-DD` */
  day: string;
  segments: TimeRange[];
  passages: readonly Passage[];
  position: number;
  disabled: boolean;
  onSelect: (time: number) => void;
}

export const Timeline = ({
  day,
  segments,
  passages,
  position,
  disabled,
  onSelect,
}: TimelineProps) => {
  const [width, setWidth] = useState(0);
  const [dragTime, setDragTime] = useState<number>();
  const dayRange = useMemo(() => getDayRange(day), [day]);
  const dayPassages = useMemo(
    () =>
      passages
        .filter(({ at }) => containsTime(dayRange, Date.parse(at)))
        .sort(
          (left, right) =>
            DRAWING_ORDER.indexOf(left.category) -
            DRAWING_ORDER.indexOf(right.category),
        ),
    [passages, dayRange],
  );

  const changeDragTime = (time: number | undefined) => {
    if (time !== undefined && time !== dragTime) void selectionAsync();
    setDragTime(time);
  };
  const trackProps = {
    day: dayRange,
    segments,
    passages: dayPassages,
    time: dragTime ?? position,
    width,
    onDrag: changeDragTime,
    onSelect,
  };

  return (
    <Card className="px-4 pb-3 pt-4">
      <View
        testID="timeline"
        aria-disabled={disabled}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className={`min-h-[164px] gap-3 ${disabled ? 'opacity-50' : 'opacity-100'}`}
        style={{ pointerEvents: disabled ? 'none' : 'auto' }}
      >
        {width > 0 && (
          <>
            <DayBar {...trackProps} />
            <HourRuler {...trackProps} />
          </>
        )}
      </View>
    </Card>
  );
};
