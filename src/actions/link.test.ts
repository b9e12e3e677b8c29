import AsyncStorage from '@react-native-async-storage/async-storage';

import { readDeviceToken } from '@/services/credentials.service';
import {
  findSelectedCamera,
  getCameras,
  useCamerasStore,
} from '@/stores/cameras.store';
import { setupStore } from '@/stores/setup.store';
import { flushPromises, restartApp, serveCamera } from '@/testing/app';
import { buildCamera, CAMERA_ID } from '@/testing/builders';
import { buildErrorReply, mockRelay } from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';
import { seedCamera } from '@/testing/stores';

import { getLinkErrorMessage, linkCamera } from './link';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const ROUTE = 'POST /cameras/link';
const VALUES = { code: 'K7M29XQ4TB8R', name: 'North field' };

let relay;
beforeEach(() => {
  relay = mockRelay();
  relay.on(ROUTE, {
    data: { id: CAMERA_ID, deviceToken: 'secret-token', model: 'Sunpost S1' },
  });
  serveCamera(relay);
});
afterEach(flushPromises);

test('keeps the camera through a restart', async () => {
  await linkCamera(VALUES);
  await restartApp();
  expect(getCameras()).toMatchObject([
    { id: CAMERA_ID, name: 'North field', notifyEnabled: true },
  ]);
});

test('keeps the device token in secret storage only', async () => {
  await linkCamera(VALUES);
  await flushPromises();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('secret-token');
  expect(await readDeviceToken(CAMERA_ID)).toBe('secret-token');
});

test('adds the camera last and selects it', async () => {
  seedCamera({ camera: buildCamera({ id: 'river', sortIndex: 4 }) });
  await linkCamera(VALUES);
  expect(findSelectedCamera(useCamerasStore.getState())).toMatchObject({
    id: CAMERA_ID,
    sortIndex: 5,
  });
});

test('starts the setup of a new camera', async () => {
  await linkCamera(VALUES);
  expect(setupStore.getValue(CAMERA_ID).step).toBe('signal');
});

test('starts no setup for a camera that is linked again', async () => {
  seedCamera({ camera: buildCamera({ isRevoked: true }) });
  await linkCamera(VALUES);
  expect(setupStore.getValue(CAMERA_ID)).toBeUndefined();
});

test('connects with the new token', async () => {
  await linkCamera(VALUES);
  expect(getFakeSocket(CAMERA_ID).options.auth).toEqual({
    token: 'secret-token',
  });
});

test('lists only the cameras with a working token', async () => {
  seedCamera({ camera: buildCamera({ id: 'river' }) });
  seedCamera({ camera: buildCamera({ id: 'gate', isRevoked: true }) });
  await linkCamera(VALUES);
  expect(relay.getRequests(ROUTE)[0].data.linkedCameraIds).toEqual(['river']);
});

test('repeats the installation ID after a timeout, so the retry uses no second slot', async () => {
  relay.on(ROUTE, 'timeout');
  await linkCamera(VALUES).catch(() => {});
  await linkCamera(VALUES).catch(() => {});

  const [first, second] = relay
    .getRequests(ROUTE)
    .map(({ data }) => data.installationId);
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});

test.each([
  ['Unknown code', buildErrorReply(404, 'unknown_code')],
  [
    'Code already used on 5 phones',
    buildErrorReply(409, 'phone_limit_reached'),
  ],
  ['Already added', buildErrorReply(409, 'already_added')],
  [
    'Too many attempts. Try again in a minute.',
    buildErrorReply(429, 'rate_limited'),
  ],
  ['No network', 'network'],
  ['The connection is too slow', 'timeout'],
])('says %j and stores nothing', async (message, reply) => {
  relay.on(ROUTE, reply);

  expect(await linkCamera(VALUES).catch(getLinkErrorMessage)).toBe(message);
  expect(getCameras()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('refuses an eleventh camera without a request', async () => {
  for (let index = 0; index < 10; index += 1)
    seedCamera({ camera: buildCamera({ id: `field-${index}` }) });

  expect(await linkCamera(VALUES).catch(getLinkErrorMessage)).toContain(
    'already has 10 cameras',
  );
  expect(relay.requests).toEqual([]);
});

describe('with ten revoked cameras', () => {
  const seedRevokedCameras = (firstId) =>
    [firstId, ...'abcdefghi'].forEach((id, sortIndex) =>
      seedCamera({ camera: buildCamera({ id, sortIndex, isRevoked: true }) }),
    );

  test('links one of them again', async () => {
    seedRevokedCameras(CAMERA_ID);
    await linkCamera(VALUES);
    expect(getCameras()[0]).toMatchObject({ id: CAMERA_ID, isRevoked: false });
  });

  test('refuses a further camera and frees its slot', async () => {
    seedRevokedCameras('river');
    expect(await linkCamera(VALUES).catch(getLinkErrorMessage)).toContain(
      'already has 10 cameras',
    );
    await flushPromises();
    expect(relay.getRequests(`DELETE /cameras/${CAMERA_ID}/link`)).toHaveLength(
      1,
    );
  });
});
