import fc from 'fast-check';

import {
  dropExpiredPassages,
  getRetentionCutoff,
  mergePassages,
} from './passage-list';

const FIRST_TIME = Date.parse('2027-01-10T12:00:00Z');

/** Items share half-second times, which the relay writes with or without a fraction. */
const buildItem = (index) => ({
  id: `passage-${index}`,
  at: new Date(FIRST_TIME + (index % 7) * 500)
    .toISOString()
    .replace('.000', ''),
});
const itemsArbitrary = fc.array(fc.nat(30).map(buildItem));
const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 14 });

test('merges to the same list in either order of arrival', () => {
  assertProperty(itemsArbitrary, itemsArbitrary, (first, second) => {
    expect(mergePassages(mergePassages([], first), second)).toEqual(
      mergePassages(mergePassages([], second), first),
    );
  });
});

test('lists each ID once, newest first', () => {
  assertProperty(itemsArbitrary, (items) => {
    const times = mergePassages([], items).map(({ at }) => Date.parse(at));
    expect(times).toHaveLength(new Set(items.map(({ id }) => id)).size);
    expect(times).toEqual([...times].sort((left, right) => right - left));
  });
});

test('returns the same list when nothing is new', () => {
  const current = mergePassages([], [buildItem(1), buildItem(2)]);
  expect(mergePassages(current, [buildItem(2)])).toBe(current);
});

test('keeps a passage of exactly 14 days and drops one a millisecond older', () => {
  const items = [
    { id: 'kept', at: '2026-12-27T12:00:00Z' },
    { id: 'dropped', at: '2026-12-27T11:59:59.999Z' },
  ];
  expect(dropExpiredPassages(items, getRetentionCutoff(FIRST_TIME))).toEqual([
    items[0],
  ]);
});
