/** Capture times in epoch milliseconds, by passage ID. */
export type PassageTimes = Record<string, number>;

export interface SeenPassages {
  /** Epoch milliseconds up to which a passage counts as seen. */
  seenUntil: number;
  /** Passages after `seenUntil` that the owner has opened. */
  openedTimes: PassageTimes;
  /** Passages up to `seenUntil` that arrived late and are still unseen. */
  lateTimes: PassageTimes;
}

/** Passages from before the camera was linked are history, so they count as seen. */
export const createSeenPassages = (linkedAt: string): SeenPassages => ({
  seenUntil: Date.parse(linkedAt),
  openedTimes: {},
  lateTimes: {},
});

export const isPassageUnseen = (
  { seenUntil, openedTimes, lateTimes }: SeenPassages,
  { id, at }: { id: string; at: string },
): boolean =>
  Date.parse(at) > seenUntil ? !(id in openedTimes) : id in lateTimes;
