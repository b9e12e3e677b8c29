export interface SeenPassages {
  /** Epoch milliseconds up to which every passage counts as seen. */
  seenUntil: number;
  /** The capture time, by ID, of each later passage that the owner opened. */
  openedTimes: Record<string, number>;
}

/** Passages from before the camera was linked are history, so they count as seen. */
export const createSeenPassages = (linkedAt: string): SeenPassages => ({
  seenUntil: Date.parse(linkedAt),
  openedTimes: {},
});

export const isPassageUnseen = (
  { seenUntil, openedTimes }: SeenPassages,
  { id, at }: { id: string; at: string },
): boolean => Date.parse(at) > seenUntil && !(id in openedTimes);
