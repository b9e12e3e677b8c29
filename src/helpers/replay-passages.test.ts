import { findAdjacentPassages } from './replay-passages';

const late = { at: '2027-01-10T11:00:00.500Z' };
const middle = { at: '2027-01-10T10:00:00.500Z' };
const early = { at: '2027-01-10T09:00:00.500Z' };

test.each([
  ['08:00:00', { next: early }],
  ['09:30:00', { previous: early, next: middle }],
  ['09:59:50', { previous: early, current: middle, next: late }],
  ['10:00:20', { previous: middle, next: late }],
  ['12:00:00', { previous: late }],
])('finds the passages around %s', (time, expected) => {
  expect(
    findAdjacentPassages(
      [late, middle, early],
      Date.parse(`2027-01-10T${time}Z`),
    ),
  ).toEqual(expected);
});

test('steps back over a passage that starts in the same second', () => {
  const sameSecondPassage = { at: '2027-01-10T10:00:00.100Z' };

  const { previous } = findAdjacentPassages(
    [middle, sameSecondPassage, early],
    Date.parse('2027-01-10T09:59:50Z'),
  );

  expect(previous).toBe(early);
});
