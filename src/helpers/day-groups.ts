import dayjs from 'dayjs';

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
