import { parseRelayUrl } from './relay-url';

test('returns the origin without a trailing slash', () => {
  expect(parseRelayUrl(' https://Relay.example.com:8443/ ')).toBe(
    'https://relay.example.com:8443',
  );
});

test.each([
  undefined,
  '',
  'http://relay.example.com',
  'relay.example.com',
  'https://relay.example.com/api',
])('rejects %p', (value) => {
  expect(() => parseRelayUrl(value)).toThrow(
    'EXPO_PUBLIC_RELAY_URL must be an HTTPS origin',
  );
});
