import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeCachedDays } from '@/services/passage-cache.service';
import { getPassages, passagesStore } from '@/stores/passages.store';
import { restartApp, serveCamera, storeCameras } from '@/testing/app';
import {
  buildCamera,
  buildPassage,
  CAMERA_ID,
  DAY_MS,
  getPastTime,
} from '@/testing/builders';
import { mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { loadPassageCache, storePassages } from './passage-cache';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const getDay = ({ at }) => at.slice(0, 10);
const buildDay = (ageDays) => {
  const at = getPastTime(ageDays * DAY_MS);
  return Array.from({ length: 300 }, () => buildPassage({ at }));
};

describe('a cache of 4,200 passages', () => {
  const passages = Array.from({ length: 14 }, (_, ageDays) =>
    buildDay(ageDays),
  ).flat();

  beforeEach(async () => {
    seedCamera();
    await writeCachedDays(CAMERA_ID, passages.map(getDay), passages);
    await loadPassageCache(CAMERA_ID);
  });

  test('loads only the newest day before the first screen', async () => {
    expect(getPassages(CAMERA_ID)).toHaveLength(300);
    await jest.runAllTimersAsync();
    expect(getPassages(CAMERA_ID)).toHaveLength(4200);
  });

  test('loses no row when a passage arrives for a day that is still loading', async () => {
    const storing = storePassages(CAMERA_ID, [
      buildPassage({ at: passages.at(-1).at }),
    ]);
    await jest.runAllTimersAsync();
    await storing;

    passagesStore.clearValue(CAMERA_ID);
    await loadPassageCache(CAMERA_ID);
    await jest.runAllTimersAsync();
    expect(getPassages(CAMERA_ID)).toHaveLength(4201);
  });
});

describe.each([
  ['truncated', '[{"id":"pas'],
  ['of another shape', '[{"id":7}]'],
])('an entry that is %s', (_, text) => {
  const intact = buildPassage();
  const corrupted = buildPassage({ at: getPastTime(3 * DAY_MS) });

  beforeEach(async () => {
    serveCamera(mockRelay(), CAMERA_ID, [intact, corrupted]);
    await storeCameras(buildCamera());
    await restartApp();
    await AsyncStorage.setItem(
      `sunpost/v1/cameras/${CAMERA_ID}/passages/${getDay(corrupted)}`,
      text,
    );
    mockRelay();
    await restartApp();
  });

  test('leaves the other days readable', () => {
    expect(getPassages(CAMERA_ID)).toEqual([intact]);
  });

  test('is refetched, even after a further restart', async () => {
    const relay = mockRelay();
    serveCamera(relay, CAMERA_ID, [intact, corrupted]);
    await restartApp();

    expect(
      relay.getRequests(`GET /cameras/${CAMERA_ID}/passages`)[0].params.since,
    ).toBeUndefined();
    expect(getPassages(CAMERA_ID)).toEqual([intact, corrupted]);
  });
});
