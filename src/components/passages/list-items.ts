import type { Passage } from '@/api/types';
import { type DayGroup, getDayStart } from '@/helpers/day-groups';

/** A day's header, or a row. */
export type ListItem = DayGroup<Passage> | Passage;

export const isDayItem = (item: ListItem): item is DayGroup<Passage> =>
  'dayStart' in item;

export const getItemType = (item: ListItem): string =>
  isDayItem(item) ? 'day' : 'passage';

export const getItemDayStart = (item: ListItem): number =>
  isDayItem(item) ? item.dayStart : getDayStart(item.at);

/**
 * FlashList holds the first visible key in position. The first header has a constant
 * key, so a list that rests at the top stays there when a passage opens a new day.
 */
export const getItemKey = (item: ListItem, index: number): string => {
  if (!isDayItem(item)) return item.id;
  return index === 0 ? 'newest-day' : String(item.dayStart);
};

export const flattenGroups = (groups: DayGroup<Passage>[]) => {
  const items = groups.flatMap<ListItem>((group) => [group, ...group.items]);
  return { items, headerIndices: groups.map((group) => items.indexOf(group)) };
};
