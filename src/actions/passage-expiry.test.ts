import { getDeviceServices } from '@/services/device.service';
import {
  listCachedDays,
  readCachedDay,
} from '@/services/passage-cache.service';
import { getCameraKey, writeValue } from '@/services/storage.service';
import { getPassages } from '@/stores/passages.store';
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
  CAMERA_ID,
  DAY_MS,
} from '@/testing/builders';
import { JPEG_REPLY, mockRelay } from '@/testing/relay';

import { EXPIRY_INTERVAL_MS } from './passage-expiry';
import { loadPhoto } from './photos';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const START_TIME = Date.parse('2027-01-10T12:00:00Z');
const PASSAGES_ROUTE = `GET /cameras/${CAMERA_ID}/passages`;
const recent = buildPassage({ id: 'recent', at: '2027-01-07T12:00:00Z' });
const evening = buildPassage({ id: 'evening', at: '2026-12-27T20:00:00Z' });
const noon = buildPassage({ id: 'noon', at: '2026-12-27T12:30:00Z' });
const passages = [recent, evening, noon];

const listFileNames = async () =>
  (await getDeviceServices().photoFiles.listFileNames(CAMERA_ID)).sort();

beforeEach(async () => {
  jest.setSystemTime(START_TIME);
  const relay = mockRelay();
  serveCamera(relay, CAMERA_ID, passages);
  [...passages.map(({ thumbUrl }) => thumbUrl), noon.photoUrl].forEach((url) =>
    relay.on(`GET ${url}`, JPEG_REPLY),
  );
  await storeCameras(buildCamera());
  await restartApp();
  await loadPhoto({ cameraId: CAMERA_ID, url: noon.photoUrl });
  mockRelay();
});

test('deletes expired entries and files at start, with no network', async () => {
  jest.setSystemTime(START_TIME + 6 * DAY_MS);
  await restartApp();

  expect(await listCachedDays(CAMERA_ID)).toEqual(['2027-01-07']);
  expect(await listFileNames()).toEqual(['recent.thumb.jpg']);
});

test('keeps the rest of a day that has partly expired', async () => {
  await jest.advanceTimersByTimeAsync(EXPIRY_INTERVAL_MS);

  expect(await readCachedDay(CAMERA_ID, '2026-12-27')).toEqual([evening]);
  expect(await listFileNames()).toEqual([
    'evening.thumb.jpg',
    'recent.thumb.jpg',
  ]);
});

test('deletes on return to the foreground', async () => {
  jest.setSystemTime(START_TIME + DAY_MS);
  changeAppState('active');
  await flushPromises();
  expect(getPassages(CAMERA_ID)).toEqual([recent]);
});

test('deletes a file that belongs to no passage', async () => {
  await getDeviceServices().photoFiles.writeFile(
    CAMERA_ID,
    'orphan.thumb.jpg',
    new ArrayBuffer(4),
  );
  await restartApp();
  expect(await listFileNames()).not.toContain('orphan.thumb.jpg');
});

test('keeps the files of a corrupt entry', async () => {
  await writeValue(getCameraKey(CAMERA_ID, 'passages/2027-01-07'), 'corrupt');
  await restartApp();
  expect(await listFileNames()).toContain('recent.thumb.jpg');
});

test('keeps the sync incremental after an ordinary expiry', async () => {
  jest.setSystemTime(START_TIME + DAY_MS);
  await restartApp();
  const relay = mockRelay();
  await restartApp();
  expect(relay.getRequests(PASSAGES_ROUTE)[0].params.since).toBe(3);
});

test("refetches what was deleted while the phone's clock was a year ahead", async () => {
  jest.setSystemTime(START_TIME + 365 * DAY_MS);
  await restartApp();
  expect(getPassages(CAMERA_ID)).toEqual([]);

  const relay = mockRelay();
  relay.on(`GET /cameras/${CAMERA_ID}/status`, {
    data: { relayTime: new Date(START_TIME).toISOString() },
  });
  relay.on(PASSAGES_ROUTE, ({ params }) => ({
    data: {
      passages: params.since ? [] : passages,
      nextCursor: null,
      nextSince: 3,
    },
  }));
  await restartApp();

  expect(getPassages(CAMERA_ID)).toEqual(passages);
});
