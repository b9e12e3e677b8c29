import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Passage } from '@/api/types';
import { Card } from '@/components/Card';
import type { DayGroup } from '@/helpers/day-groups';

import { ActivityBar } from './ActivityBar';

const DRAG_THRESHOLD = 8;

interface ActivityStripProps {
  days: DayGroup<Passage>[];
  currentDayStart: number | undefined;
  now: number;
  onSelectDay: (dayStart: number) => void;
}

/** A bar is narrower than a thumb, so the whole strip can also be dragged from day to day. */
export const ActivityStrip = ({
  days,
  currentDayStart,
  now,
  onSelectDay,
}: ActivityStripProps) => {
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...days.map(({ items }) => items.length));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      const day = days[Math.floor((x / width) * days.length)];
      if (!day || day.items.length === 0 || day.dayStart === currentDayStart)
        return;
      void selectionAsync();
      onSelectDay(day.dayStart);
    });

  return (
    <Card className="mx-4 mt-2 px-2">
      <GestureDetector gesture={dragGesture}>
        <View
          role="group"
          aria-label="Jump to a day"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="flex-row"
        >
          {days.map((day) => (
            <ActivityBar
              key={day.dayStart}
              day={day}
              maxCount={maxCount}
              isCurrent={day.dayStart === currentDayStart}
              now={now}
              onPress={() => onSelectDay(day.dayStart)}
            />
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
};
