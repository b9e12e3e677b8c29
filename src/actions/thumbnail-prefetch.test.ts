import { useConnectionStore } from '@/stores/connection.store';
import {
  buildCamera,
  buildPassage,
  CAMERA_ID,
  getPastTime,
} from '@/testing/builders';
import { buildErrorReply, JPEG_REPLY, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { storePassages } from './passage-cache';
import {
  PREFETCH_BATCH_SIZE,
  PREFETCH_CONCURRENCY,
  prefetchThumbnails,
} from './thumbnail-prefetch';

jest.useFakeTimers();

const buildPassages = (cameraId) =>
  Array.from({ length: 30 }, (_, index) =>
    buildPassage({ cameraId, at: getPastTime((index + 1) * 60_000) }),
  );
const getRoute = ({ thumbUrl }) => `GET ${thumbUrl}`;
const replySlowly = () =>
  new Promise((resolve) => setTimeout(resolve, 100, JPEG_REPLY));

let relay;
let passages;
const serveThumbnails = (items, reply) =>
  items.forEach((item) => relay.on(getRoute(item), reply));
const getRequestedRoutes = () => relay.requests.map(({ route }) => route);

beforeEach(() => {
  relay = mockRelay();
  passages = buildPassages(CAMERA_ID);
  seedCamera({ passages });
  serveThumbnails(passages, JPEG_REPLY);
});

test('downloads each thumbnail once, newest first', async () => {
  await prefetchThumbnails(CAMERA_ID);
  await prefetchThumbnails(CAMERA_ID);
  expect(getRequestedRoutes()).toEqual(passages.map(getRoute));
});

test('bounds the concurrent requests of all cameras together', async () => {
  const riverPassages = buildPassages('river');
  seedCamera({ camera: buildCamera({ id: 'river' }), passages: riverPassages });
  serveThumbnails([...passages, ...riverPassages], replySlowly);

  prefetchThumbnails(CAMERA_ID);
  prefetchThumbnails('river');
  await jest.advanceTimersByTimeAsync(99);

  expect(relay.requests).toHaveLength(PREFETCH_CONCURRENCY);
  await jest.runAllTimersAsync();
});

test('puts a new passage ahead of the remaining ones', async () => {
  const newPassage = buildPassage({ at: getPastTime(0) });
  serveThumbnails([newPassage, ...passages], replySlowly);
  prefetchThumbnails(CAMERA_ID);
  await jest.advanceTimersByTimeAsync(50);

  await storePassages(CAMERA_ID, [newPassage]);
  await jest.runAllTimersAsync();

  expect(getRequestedRoutes().indexOf(getRoute(newPassage))).toBe(
    PREFETCH_BATCH_SIZE,
  );
});

test('continues past a failed thumbnail and retries it the next time', async () => {
  relay.on(getRoute(passages[0]), 'timeout');
  await prefetchThumbnails(CAMERA_ID);
  await prefetchThumbnails(CAMERA_ID);
  expect(getRequestedRoutes()).toEqual(
    [...passages, passages[0]].map(getRoute),
  );
});

test('does not ask again for a thumbnail that the relay lacks', async () => {
  relay.on(getRoute(passages[0]), buildErrorReply(404, 'not_found'));
  await prefetchThumbnails(CAMERA_ID);
  await prefetchThumbnails(CAMERA_ID);
  expect(relay.getRequests(getRoute(passages[0]))).toHaveLength(1);
});

test('stops when a whole batch fails', async () => {
  serveThumbnails(passages, 'network');
  await prefetchThumbnails(CAMERA_ID);
  expect(relay.requests).toHaveLength(PREFETCH_BATCH_SIZE);
});

test('requests nothing while offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await prefetchThumbnails(CAMERA_ID);
  expect(relay.requests).toEqual([]);
});
