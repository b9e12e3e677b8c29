import dayjs from 'dayjs';
import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/helpers/amounts';
import type { DayGroup } from '@/helpers/day-groups';
import { formatDay } from '@/helpers/time';

const BAR_HEIGHT = 36;
/** One visitor stays visible beside 300 passages of the horse. */
const MIN_PART_HEIGHT = 3;

interface ActivityBarProps {
  day: DayGroup<Passage>;
  /** The passage count of the busiest day, which fills the bar. */
  maxCount: number;
  isCurrent: boolean;
  now: number;
  onPress: () => void;
}

/** One day's passages, with people stacked on top in their own colour. */
export const ActivityBar = ({
  day: { dayStart, items },
  maxCount,
  isCurrent,
  now,
  onPress,
}: ActivityBarProps) => {
  const personCount = items.filter(
    ({ category }) => category === 'person',
  ).length;
  const otherCount = items.length - personCount;
  const getHeight = (count: number) =>
    Math.max(MIN_PART_HEIGHT, (count / maxCount) * BAR_HEIGHT);
  const personSummary = personCount > 0 ? `, ${personCount} with people` : '';

  return (
    <Touchable
      aria-label={`${formatDay(dayStart, now)}, ${formatCount(items.length, 'passage')}${personSummary}`}
      disabled={items.length === 0}
      onPress={onPress}
      className="h-20 flex-1 items-center justify-end gap-0.5 pb-2"
    >
      {personCount > 0 && (
        <View
          className="w-3 rounded-[3px] bg-person"
          style={{ height: getHeight(personCount) }}
        />
      )}
      {otherCount > 0 && (
        <View
          className={`w-3 rounded-[3px] ${isCurrent ? 'bg-accent' : 'bg-placeholder/60'}`}
          style={{ height: getHeight(otherCount) }}
        />
      )}
      {items.length === 0 && (
        <View className="h-0.5 w-3 rounded-full bg-inactive" />
      )}
      <Text
        variant="tab"
        weight={isCurrent ? 'bold' : 'medium'}
        color={isCurrent ? 'foreground' : 'muted'}
        className="mt-1"
      >
        {dayjs(dayStart).date()}
      </Text>
    </Touchable>
  );
};
