const WINDOW_SIZE = 3;

/** Three consecutive items centred on `index`, shifted inwards at either end of the list. */
export const getNeighbourWindow = <Item>(
  items: readonly Item[],
  index: number,
): Item[] => {
  const startIndex = Math.max(
    0,
    Math.min(index - 1, items.length - WINDOW_SIZE),
  );
  return items.slice(startIndex, startIndex + WINDOW_SIZE);
};
