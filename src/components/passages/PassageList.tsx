import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Passage } from '@/api/types';
import { PullToRefresh } from '@/components/PullToRefresh';
import { groupByDay, listWindowDays } from '@/helpers/day-groups';
import { isPassageUnseen } from '@/helpers/seen-passages';
import { formatDay, formatUnambiguousTime } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import { useSeenPassages } from '@/hooks/use-seen-passages';
import type { Camera } from '@/stores/cameras.store';

import { ActivityStrip } from './ActivityStrip';
import { DayHeader } from './DayHeader';
import {
  flattenGroups,
  getItemDayStart,
  getItemKey,
  getItemType,
  isDayItem,
  type ListItem,
} from './list-items';
import { NewPassagesPill } from './NewPassagesPill';
import { PassageRow } from './PassageRow';

/** Below this offset the first header is visible, so an arriving row appears in view. */
const TOP_OFFSET = 40;
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 60,
  minimumViewTime: 50,
};

interface PassageListProps {
  camera: Camera;
  /** Newest first, and not empty. */
  passages: readonly Passage[];
  /** The passages that arrived above the visible rows. */
  newCount: number;
  onScrolledChange: (isScrolled: boolean) => void;
}

export const PassageList = ({
  camera,
  passages,
  newCount,
  onScrolledChange,
}: PassageListProps) => {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  // Unlike `scrollToTop`, `scrollToIndex` allows for rows that have not been measured yet.
  const scrollToTop = () => void listRef.current?.scrollToIndex({ index: 0 });
  useScrollToTop(useRef({ scrollToTop }));
  const now = useNow();
  const seen = useSeenPassages(camera);
  const [visibleDayStart, setVisibleDayStart] = useState<number>();
  const groups = useMemo(() => groupByDay(passages), [passages]);
  const { items, headerIndices } = useMemo(
    () => flattenGroups(groups),
    [groups],
  );

  const scrollToDay = (dayStart: number) => {
    setVisibleDayStart(dayStart);
    const index = items.findIndex(
      (item) => isDayItem(item) && item.dayStart === dayStart,
    );
    void listRef.current?.scrollToIndex({ index });
  };

  const renderItem: ListRenderItem<ListItem> = ({ item }) =>
    isDayItem(item) ? (
      <DayHeader
        title={formatDay(item.dayStart, now)}
        passageCount={item.items.length}
      />
    ) : (
      <View className="px-4">
        <PassageRow
          passage={item}
          timeLabel={formatUnambiguousTime(item.at)}
          isUnseen={isPassageUnseen(seen, item)}
        />
      </View>
    );

  return (
    <>
      <ActivityStrip
        days={listWindowDays(groups, now)}
        currentDayStart={visibleDayStart ?? groups[0]?.dayStart}
        now={now}
        onSelectDay={scrollToDay}
      />
      <View className="flex-1">
        <FlashList
          ref={listRef}
          testID="passage-list"
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          stickyHeaderIndices={headerIndices}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems: [first] }) => {
            if (first) setVisibleDayStart(getItemDayStart(first.item));
          }}
          onScroll={({ nativeEvent }) =>
            onScrolledChange(nativeEvent.contentOffset.y > TOP_OFFSET)
          }
          refreshControl={<PullToRefresh cameraId={camera.id} />}
          contentContainerStyle={{ paddingBottom: 12 }}
        />
        {newCount > 0 && (
          <NewPassagesPill count={newCount} onPress={scrollToTop} />
        )}
      </View>
    </>
  );
};
