import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDay } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';

const TILE_WIDTH = 54;
const TILE_GAP = 6;
const MARGIN = 16;

interface DayPickerProps {
  /** `YYYY-MM-DD`, oldest first. */
  days: string[];
  selectedDay: string;
  onSelect: (day: string) => void;
}

export const DayPicker = ({ days, selectedDay, onSelect }: DayPickerProps) => {
  const now = useNow();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const selectedIndex = days.indexOf(selectedDay);

  useEffect(() => {
    if (selectedIndex === -1) return;
    const center =
      MARGIN + selectedIndex * (TILE_WIDTH + TILE_GAP) + TILE_WIDTH / 2;
    scrollRef.current?.scrollTo({
      x: Math.max(0, center - width / 2),
      animated: false,
    });
  }, [selectedIndex, width]);

  return (
    <View
      role="radiogroup"
      aria-label="Day"
      className="-mx-4"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: TILE_GAP, paddingHorizontal: MARGIN }}
      >
        {days.map((day) => {
          const date = dayjs(day);
          const isSelected = day === selectedDay;
          return (
            <Touchable
              key={day}
              role="radio"
              aria-label={formatDay(day, now)}
              aria-checked={isSelected}
              onPress={() => onSelect(day)}
              className={`min-h-[58px] items-center justify-center rounded-button py-1 ${isSelected ? 'bg-foreground' : 'bg-surface'}`}
              style={{ width: TILE_WIDTH }}
            >
              <Text
                variant="caption"
                color={isSelected ? 'background' : 'muted'}
                limitScale
              >
                {date.isSame(now, 'day') ? 'Today' : date.format('ddd')}
              </Text>
              <Text
                variant="heading"
                limitScale
                color={isSelected ? 'background' : 'foreground'}
                tabular
              >
                {date.date()}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};
