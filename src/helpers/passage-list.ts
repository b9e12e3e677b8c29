import dayjs from 'dayjs';

interface DatedItem {
  id: string;
  at: string;
}

export const RETENTION_DAYS = 14;

/** Epoch milliseconds before which a passage has expired. Days are 24 hours long, as on the relay. */
export const getRetentionCutoff = (now: number): number =>
  dayjs(now)
    .subtract(RETENTION_DAYS * 24, 'hour')
    .valueOf();

/** `YYYY-MM-DD` of an RFC 3339 instant in UTC. */
export const getUtcDay = (at: string): string =>
  at.slice(0, 'YYYY-MM-DD'.length);

/**
 * The union by `id`, newest first. Existing items keep their identity, and
 * `current` itself is returned when nothing is new.
 */
export const mergePassages = <Item extends DatedItem>(
  current: readonly Item[],
  incoming: readonly Item[],
): readonly Item[] => {
  const itemsById = new Map(
    [...incoming, ...current].map((item) => [item.id, item]),
  );
  if (itemsById.size === current.length) return current;
  return [...itemsById.values()]
    .map((item) => ({ item, time: Date.parse(item.at) }))
    .sort(
      (left, right) =>
        right.time - left.time || (left.item.id < right.item.id ? 1 : -1),
    )
    .map(({ item }) => item);
};

/** `passages` must be newest first. It is returned itself when none is older than `cutoff`. */
export const dropExpiredPassages = <Item extends DatedItem>(
  passages: readonly Item[],
  cutoff: number,
): readonly Item[] => {
  const retainedCount =
    passages.findLastIndex(({ at }) => Date.parse(at) >= cutoff) + 1;
  return retainedCount === passages.length
    ? passages
    : passages.slice(0, retainedCount);
};
