import { deviceTokensStore } from '@/stores/device-tokens.store';
import { CAMERA_ID } from '@/testing/builders';
import { buildErrorReply, deferReply, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { httpClient, requestCamera, subscribeToRevocation } from './client';

jest.useFakeTimers();

const ROUTE = `GET /cameras/${CAMERA_ID}/status`;
const requestStatus = () => requestCamera(CAMERA_ID, { url: '/status' });
const onRevocation = jest.fn();
subscribeToRevocation(onRevocation);

let relay;
beforeEach(() => {
  relay = mockRelay();
  seedCamera();
});

test('times out after 10 seconds', () => {
  expect(httpClient.defaults.timeout).toBe(10_000);
});

test.each([
  [9_999, 'network'],
  [10_000, 'timeout'],
])(
  'rejects a network error after %d ms with code %s',
  async (elapsedMs, code) => {
    relay.on(ROUTE, () => {
      jest.advanceTimersByTime(elapsedMs);
      return 'network';
    });
    await expect(requestStatus()).rejects.toMatchObject({ code });
  },
);

test('sends the device token', async () => {
  relay.on(ROUTE, { data: {} });
  await requestStatus();
  expect(relay.requests[0].authorization).toBe(`Bearer token-${CAMERA_ID}`);
});

test('resolves with null for a 204', async () => {
  relay.on(ROUTE, { status: 204 });
  await expect(requestStatus()).resolves.toBeNull();
});

test.each([
  ['a refusal', buildErrorReply(409, 'camera_offline'), 'camera_offline'],
  ['a timeout', 'timeout', 'timeout'],
  ['a lost network', 'network', 'network'],
  ['an HTML 200', { data: '<html></html>' }, 'network'],
  ['an empty 200', { data: '' }, 'network'],
  ['an HTML 401', { status: 401, data: '<html></html>' }, 'network'],
  [
    "a proxy's JSON 403",
    { status: 403, data: { error: 'Forbidden' } },
    'network',
  ],
])('rejects %s without reporting a revocation', async (_, reply, code) => {
  relay.on(ROUTE, reply);
  await expect(requestStatus()).rejects.toMatchObject({ code });
  expect(onRevocation).not.toHaveBeenCalled();
});

test('reports a revocation for link_revoked', async () => {
  relay.on(ROUTE, buildErrorReply(401, 'link_revoked'));
  await expect(requestStatus()).rejects.toMatchObject({ code: 'link_revoked' });
  expect(onRevocation).toHaveBeenCalledWith(CAMERA_ID);
});

test('ignores link_revoked for a token that has since been replaced', async () => {
  const reply = deferReply();
  relay.on(ROUTE, reply.handler);
  const request = requestStatus();

  deviceTokensStore.setValue(CAMERA_ID, 'new-token');
  reply.resolve(buildErrorReply(401, 'link_revoked'));

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  expect(onRevocation).not.toHaveBeenCalled();
});
