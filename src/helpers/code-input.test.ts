import { formatCodeEdit } from './code-input';

test.each([
  ['a fifth character', 'K7M2', 'K7M29', 'K7M2-9'],
  [
    'a paste with the same last character',
    'K7M2-9XQ4-TB8R',
    'abcdefgh234R',
    'ABCD-EFGH-234R',
  ],
  ['a lower-case character', 'K7', 'K7m', 'K7M'],
  ['a typed dash', 'K7M2', 'K7M2-', 'K7M2'],
  ['a deletion of a whole group', 'K7M2-9', 'K7M2-', 'K7M2'],
  ['a paste', '', 'k7m2\u00a09xq4\u2013tb8r\n', 'K7M2-9XQ4-TB8R'],
  ['a paste over a selection', 'AAAA-BB', 'k7m29xq4tb8r', 'K7M2-9XQ4-TB8R'],
  [
    'a thirteenth character',
    'K7M2-9XQ4-TB8R',
    'K7M2-9XQ4-TB8RX',
    'K7M2-9XQ4-TB8R-X',
  ],
])('groups the code after %s', (_, previous, next, expected) => {
  expect(formatCodeEdit(previous, next)).toBe(expected);
});

test('keeps an edit in the middle as typed, so the cursor stays', () => {
  expect(formatCodeEdit('K7M2-9XQ4', 'K7M-9XQ4')).toBe('K7M-9XQ4');
});
