import dayjs from 'dayjs';

import { RETENTION_DAYS } from './passage-list';

export interface DayGroup<Item> {
  /** Epoch milliseconds of midnight in the phone's time zone. */
  dayStart: number;
  items: Item[];
}

export const getDayStart = (at: string | number): number =>
  dayjs(at).startOf('day').valueOf();

/** `items` must be newest first; the groups and their items keep that order. */
export const groupByDay = <Item extends { at: string }>(
  items: readonly Item[],
): DayGroup<Item>[] => {
  const groups: DayGroup<Item>[] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && Date.parse(item.at) >= group.dayStart) group.items.push(item);
    else groups.push({ dayStart: getDayStart(item.at), items: [item] });
  }
  return groups;
};

/**
 * The last 14 calendar days, oldest first, empty ones included. The retention window
 * also reaches into earlier days, which are added only while they hold an item.
 */
export const listWindowDays = <Item>(
  groups: DayGroup<Item>[],
  now: number,
): DayGroup<Item>[] => {
  const today = dayjs(now).startOf('day');
  const days = Array.from({ length: RETENTION_DAYS }, (_, index) => {
    const dayStart = today.subtract(index, 'day').startOf('day').valueOf();
    return (
      groups.find((group) => group.dayStart === dayStart) ?? {
        dayStart,
        items: [],
      }
    );
  });
  const otherGroups = groups.filter((group) => !days.includes(group));
  return [...days, ...otherGroups].sort(
    (left, right) => left.dayStart - right.dayStart,
  );
};
