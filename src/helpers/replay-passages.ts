import dayjs from 'dayjs';

const LEAD_IN_SECONDS = 10;
/** How long after its replay begins a passage counts as the one being watched. */
const CURRENT_DURATION_MS = 30_000;

export interface AdjacentPassages<Item> {
  previous?: Item;
  current?: Item;
  next?: Item;
}

/** The RFC 3339 instant from which replay shows a passage captured at `at`. */
export const getPassageReplayTime = (at: string): string =>
  dayjs(at).subtract(LEAD_IN_SECONDS, 'second').toISOString();

/** In epoch milliseconds, to the second, as the relay starts a stream. */
export const getReplayStart = ({ at }: { at: string }): number =>
  dayjs(getPassageReplayTime(at)).startOf('second').valueOf();

/** `passages` must be newest first. */
export const findAdjacentPassages = <Item extends { at: string }>(
  passages: readonly Item[],
  position: number,
): AdjacentPassages<Item> => {
  const startedIndex = findFirstIndex(
    passages,
    (passage) => getReplayStart(passage) <= position,
  );
  const latest = passages[startedIndex];
  const next = passages[startedIndex - 1];
  if (!latest || position - getReplayStart(latest) >= CURRENT_DURATION_MS)
    return { previous: latest, next };
  const previous = passages
    .slice(startedIndex)
    .find((passage) => getReplayStart(passage) < getReplayStart(latest));
  return { previous, current: latest, next };
};

/** Binary search, since it runs every second over thousands of passages. Returns the length when nothing matches. */
const findFirstIndex = <Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item !== undefined && isMatch(item)) high = middle;
    else low = middle + 1;
  }
  return low;
};
