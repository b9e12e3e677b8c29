import NetInfo from '@react-native-community/netinfo';

import { getIsOffline } from '@/stores/connection.store';
import { loadStateStores } from '@/stores/load-state.store';
import { getPassages } from '@/stores/passages.store';
import { statusStore } from '@/stores/status.store';
import {
  changeAppState,
  flushPromises,
  restartApp,
  serveCamera,
  storeCameras,
} from '@/testing/app';
import {
  buildCamera,
  buildPassage,
  buildStatus,
  CAMERA_ID,
} from '@/testing/builders';
import { deferReply, mockRelay } from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';

import { refreshCamera } from './refresh';
import { RETRY_INTERVAL_MS } from './retry';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const STATUS_ROUTE = `GET /cameras/${CAMERA_ID}/status`;

let relay;
let socket;
beforeEach(async () => {
  relay = mockRelay();
  serveCamera(relay);
  await storeCameras(buildCamera());
  await restartApp();
  socket = getFakeSocket(CAMERA_ID);
  socket.acceptConnection();
  await flushPromises();
});

test('stores a status event', () => {
  socket.receiveEvent('status', buildStatus({ card: 'missing' }));
  expect(statusStore.getValue(CAMERA_ID).card).toBe('missing');
});

test('keeps a status event over an older response that arrives after it', async () => {
  const reply = deferReply();
  const olderStatus = buildStatus({ card: 'ok' });
  relay.on(STATUS_ROUTE, reply.handler);
  const refresh = refreshCamera(CAMERA_ID);
  await jest.advanceTimersByTimeAsync(1000);

  socket.receiveEvent('status', buildStatus({ card: 'missing' }));
  reply.resolve({ data: olderStatus });
  await refresh;

  expect(statusStore.getValue(CAMERA_ID).card).toBe('missing');
});

test('stores a passage event', () => {
  const passage = buildPassage();
  socket.receiveEvent('passage', passage);
  expect(getPassages(CAMERA_ID)).toEqual([passage]);
});

test('fetches the passages missed before a reconnect', async () => {
  const passage = buildPassage();
  serveCamera(relay, CAMERA_ID, [passage]);
  socket.acceptConnection();
  await flushPromises();
  expect(getPassages(CAMERA_ID)).toEqual([passage]);
});

test('is offline while the phone has no network', () => {
  const [notifyListener] = NetInfo.addEventListener.mock.lastCall;
  notifyListener({ isConnected: false });
  expect(getIsOffline()).toBe(true);
});

describe('on a return to the foreground with no report that the network is back', () => {
  beforeEach(() => {
    const [notifyListener] = NetInfo.addEventListener.mock.lastCall;
    notifyListener({ isConnected: false, type: 'none' });
  });
  afterEach(flushPromises);

  test('stays offline until the relay answers', () => {
    changeAppState('active');
    expect(getIsOffline()).toBe(true);
  });

  test('is online once the relay answers', async () => {
    changeAppState('active');
    await flushPromises();
    expect(getIsOffline()).toBe(false);
  });
});

test('is offline when the socket drops and the relay does not answer', async () => {
  mockRelay();
  socket.disconnect();
  await flushPromises();
  expect(getIsOffline()).toBe(true);
});

test('comes back online by itself when the relay answers again', async () => {
  relay = mockRelay();
  await refreshCamera(CAMERA_ID);
  serveCamera(relay);
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(getIsOffline()).toBe(false);
});

test('replaces the socket when the phone moves from Wi-Fi to 4G', async () => {
  const [notifyListener] = NetInfo.addEventListener.mock.lastCall;
  notifyListener({ isConnected: true, type: 'wifi' });
  notifyListener({ isConnected: true, type: 'cellular' });
  await flushPromises();
  expect([socket.active, getFakeSocket(CAMERA_ID).active]).toEqual([
    false,
    true,
  ]);
});

test('is offline when a request times out with no socket connected', async () => {
  relay.on(STATUS_ROUTE, 'timeout');
  socket.disconnect();
  await flushPromises();
  expect(getIsOffline()).toBe(true);
});

test('treats a timeout beside a connected socket as an error to retry, not as offline', async () => {
  relay.on(STATUS_ROUTE, 'timeout');
  await refreshCamera(CAMERA_ID);
  expect(loadStateStores.status.getValue(CAMERA_ID).error.code).toBe('timeout');
  expect(getIsOffline()).toBe(false);
});

test('repeats a push registration that timed out', async () => {
  const route = `PUT /cameras/${CAMERA_ID}/push`;
  relay.on(route, 'timeout');
  await refreshCamera(CAMERA_ID);
  const requestCount = relay.getRequests(route).length;

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(relay.getRequests(route)).toHaveLength(requestCount + 1);
});

test('sends one request per interval during an outage', async () => {
  mockRelay();
  await refreshCamera(CAMERA_ID);
  relay = mockRelay();
  await jest.advanceTimersByTimeAsync(4 * RETRY_INTERVAL_MS);
  expect(relay.requests).toHaveLength(4);
});

test('reopens a socket that the relay closed', async () => {
  socket.disconnect();
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(getFakeSocket(CAMERA_ID).active).toBe(true);
});

test('sends no request while connected and idle', async () => {
  const requestCount = relay.requests.length;
  await jest.advanceTimersByTimeAsync(10 * RETRY_INTERVAL_MS);
  expect(relay.requests).toHaveLength(requestCount);
});
