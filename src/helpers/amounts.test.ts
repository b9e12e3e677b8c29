import { formatCount, formatDataEstimate } from './amounts';

test.each([
  [0, '≈ 0 MB'],
  [1023, '≈ 1023 MB'],
  [1023.6, '≈ 1 GB'],
  [1024, '≈ 1 GB'],
  [1229, '≈ 1.2 GB'],
])('formatDataEstimate writes %d MB as "%s"', (megabytes, expected) => {
  expect(formatDataEstimate(megabytes)).toBe(expected);
});

test.each([
  [0, '0 passages'],
  [1, '1 passage'],
  [26, '26 passages'],
])('formatCount writes %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'passage')).toBe(expected);
});
