import AsyncStorage from '@react-native-async-storage/async-storage';

import { readDeviceToken } from '@/services/credentials.service';
import { getDeviceServices } from '@/services/device.service';
import { listCachedDays } from '@/services/passage-cache.service';
import {
  addPendingUnlink,
  listPendingUnlinks,
} from '@/services/pending-unlinks.service';
import {
  findSelectedCamera,
  getCamera,
  getCameras,
  useCamerasStore,
} from '@/stores/cameras.store';
import { getPassages } from '@/stores/passages.store';
import { statusStore } from '@/stores/status.store';
import {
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
import {
  buildErrorReply,
  deferReply,
  JPEG_REPLY,
  mockRelay,
} from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';

import { saveCameras, selectCamera } from './cameras';
import { linkCamera } from './link';
import { refreshCamera } from './refresh';
import { removeCamera } from './removal';
import { RETRY_INTERVAL_MS } from './retry';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const UNLINK_ROUTE = `DELETE /cameras/${CAMERA_ID}/link`;
const STATUS_ROUTE = `GET /cameras/${CAMERA_ID}/status`;
const river = buildCamera({ id: 'river', sortIndex: 1 });
const passage = buildPassage();

const listKeys = async (cameraId) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(cameraId));
const listFiles = () => getDeviceServices().photoFiles.listFileNames(CAMERA_ID);

let relay;
const linkAgain = async () => {
  serveCamera(relay, CAMERA_ID, [passage]);
  relay.on('POST /cameras/link', {
    data: { id: CAMERA_ID, deviceToken: 'new-token', model: 'Sunpost S1' },
  });
  await linkCamera({ code: 'K7M29XQ4TB8R', name: 'North field' });
  await flushPromises();
};

beforeEach(async () => {
  relay = mockRelay();
  serveCamera(relay, CAMERA_ID, [passage]);
  serveCamera(relay, 'river');
  relay.on(`GET ${passage.thumbUrl}`, JPEG_REPLY);
  await storeCameras(buildCamera({ location: { lat: 48.8, lon: 2.3 } }), river);
  await restartApp();
  expect(await listFiles()).toHaveLength(1);
});

describe('removal', () => {
  test('deletes the token, cache and photos', async () => {
    await removeCamera(CAMERA_ID);
    expect(await readDeviceToken(CAMERA_ID)).toBeNull();
    expect(await listKeys(CAMERA_ID)).toEqual([]);
    expect(await listFiles()).toEqual([]);
  });

  test('closes the socket', async () => {
    await removeCamera(CAMERA_ID);
    expect(getFakeSocket(CAMERA_ID).active).toBe(false);
  });

  test('unregisters only this camera from the push gateway', async () => {
    await removeCamera(CAMERA_ID);
    expect(getDeviceServices().pushGateway.unregister.mock.calls).toEqual([
      [CAMERA_ID],
    ]);
  });

  test('cancels the displayed notifications', async () => {
    await removeCamera(CAMERA_ID);
    expect(
      getDeviceServices().notifier.cancelNotifications,
    ).toHaveBeenCalledWith(CAMERA_ID);
  });

  test("keeps the other camera's entries", async () => {
    const riverKeys = await listKeys('river');
    await removeCamera(CAMERA_ID);
    expect(await listKeys('river')).toEqual(riverKeys);
  });

  test('selects the remaining camera', async () => {
    selectCamera(CAMERA_ID);
    await removeCamera(CAMERA_ID);
    expect(findSelectedCamera(useCamerasStore.getState())).toEqual(river);
  });

  test('drops a response that arrives afterwards', async () => {
    const reply = deferReply();
    relay.on(STATUS_ROUTE, reply.handler);
    const refresh = refreshCamera(CAMERA_ID);
    await removeCamera(CAMERA_ID);
    reply.resolve({ data: buildStatus() });
    await refresh;

    expect(statusStore.getValue(CAMERA_ID)).toBeUndefined();
    expect(await listKeys(CAMERA_ID)).toEqual([]);
  });

  test('is finished at the next start if the app was killed during it', async () => {
    await addPendingUnlink({
      cameraId: CAMERA_ID,
      deviceToken: `token-${CAMERA_ID}`,
    });
    await saveCameras([river]);
    await restartApp();
    expect(await listKeys(CAMERA_ID)).toEqual([]);
  });
});

describe('removal with no network', () => {
  beforeEach(async () => {
    relay = mockRelay();
    await removeCamera(CAMERA_ID);
    await removeCamera('river');
    await restartApp();
  });

  test('stays removed after a restart', () => {
    expect(getCameras()).toEqual([]);
  });

  test.each([
    ['accepts it', { status: 204 }],
    ['has already revoked the link', buildErrorReply(401, 'link_revoked')],
  ])('repeats the unlink until the relay %s', async (_, reply) => {
    relay.on(UNLINK_ROUTE, reply);
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(relay.getRequests(UNLINK_ROUTE).at(-1).authorization).toBe(
      `Bearer token-${CAMERA_ID}`,
    );
    expect(await listPendingUnlinks()).toMatchObject([{ cameraId: 'river' }]);
  });

  test("does not take a proxy's page for the relay's answer", async () => {
    relay.on(UNLINK_ROUTE, { data: '<html></html>' });
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
    expect(await listPendingUnlinks()).toHaveLength(2);
  });

  test('does not affect a new link to the same camera', async () => {
    await linkAgain();
    relay.on(UNLINK_ROUTE, buildErrorReply(401, 'link_revoked'));
    await restartApp();

    expect(getCamera(CAMERA_ID).isRevoked).toBe(false);
    expect(await readDeviceToken(CAMERA_ID)).toBe('new-token');
  });
});

describe('revocation', () => {
  beforeEach(async () => {
    relay.on(STATUS_ROUTE, buildErrorReply(401, 'link_revoked'));
    getFakeSocket(CAMERA_ID).refuseConnection();
    await flushPromises();
  });

  test('marks the camera, also after a restart', async () => {
    await restartApp();
    expect(getCameras().map(({ isRevoked }) => isRevoked)).toEqual([
      true,
      false,
    ]);
  });

  test('deletes its passages and photos', async () => {
    expect(getPassages(CAMERA_ID)).toEqual([]);
    expect(await listCachedDays(CAMERA_ID)).toEqual([]);
    expect(await listFiles()).toEqual([]);
  });

  test('sends no further request for it', async () => {
    const requestCount = relay.requests.length;
    await jest.advanceTimersByTimeAsync(4 * RETRY_INTERVAL_MS);
    expect(relay.requests).toHaveLength(requestCount);
  });

  test('keeps its order and location when it is linked again', async () => {
    await linkAgain();
    expect(getCameras()).toMatchObject([
      { id: CAMERA_ID, isRevoked: false, location: { lat: 48.8 } },
      river,
    ]);
  });

  test('fetches all 14 days when it is linked again', async () => {
    await linkAgain();
    expect(
      relay.getRequests(`GET /cameras/${CAMERA_ID}/passages`).at(-1).params
        .since,
    ).toBeUndefined();
  });
});

test('marks a camera whose token is missing after a restore', async () => {
  await getDeviceServices().secrets.deleteSecret(
    `v1.device-token.${CAMERA_ID}`,
  );
  await restartApp();
  expect(getCamera(CAMERA_ID).isRevoked).toBe(true);
});
