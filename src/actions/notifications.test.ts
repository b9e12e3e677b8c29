import { getDeviceServices } from '@/services/device.service';
import { closeAllSockets, openSocket } from '@/services/socket.service';
import { loadCameraStores } from '@/stores/camera-stores';
import { buildCamera, CAMERA_ID } from '@/testing/builders';
import { buildNotification, THUMBNAIL_URL } from '@/testing/notifications';
import { deferReply, JPEG_REPLY, mockRelay } from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';
import { resetStores, seedCamera } from '@/testing/stores';

import { startNotifications, THUMBNAIL_TIMEOUT_MS } from './notifications';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));

let relay;
let stopNotifications;

const getShowNotification = () =>
  jest.mocked(getDeviceServices().notifier.showNotification);

const receiveNotification = async (overrides = {}) => {
  const acknowledge = jest.fn();
  getFakeSocket(CAMERA_ID).receiveEvent(
    'notification',
    buildNotification(overrides),
    acknowledge,
  );
  await jest.advanceTimersByTimeAsync(0);
  return acknowledge;
};

beforeEach(() => {
  jest.useFakeTimers();
  relay = mockRelay();
  relay.on(`GET ${THUMBNAIL_URL}`, JPEG_REPLY);
  seedCamera();
  openSocket(CAMERA_ID, 'token');
  stopNotifications = startNotifications();
});

afterEach(() => {
  stopNotifications();
  closeAllSockets();
  jest.useRealTimers();
});

test('shows the camera name, the sentence and the thumbnail', async () => {
  await receiveNotification();

  expect(getShowNotification()).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'North field',
      body: 'Someone is standing at the gate.',
      photoUri: expect.stringContaining('passage-1.thumb.jpg'),
      target: {
        cameraId: CAMERA_ID,
        screen: 'passage',
        passageId: 'passage-1',
      },
    }),
  );
});

test('acknowledges a notification once it is shown', async () => {
  expect(await receiveNotification()).toHaveBeenCalledTimes(1);
});

test('does not acknowledge a notification that the system refused', async () => {
  getShowNotification().mockRejectedValue(
    new Error('displayNotification failed'),
  );

  expect(await receiveNotification()).not.toHaveBeenCalled();
});

test('shows text only when the thumbnail fails', async () => {
  relay.on(`GET ${THUMBNAIL_URL}`, 'network');

  await receiveNotification();

  expect(getShowNotification()).toHaveBeenCalledWith(
    expect.objectContaining({ photoUri: null }),
  );
});

test('shows text only when the thumbnail exceeds its timeout', async () => {
  const reply = deferReply();
  relay.on(`GET ${THUMBNAIL_URL}`, reply.handler);

  await receiveNotification();
  await jest.advanceTimersByTimeAsync(THUMBNAIL_TIMEOUT_MS);
  reply.resolve('timeout');

  expect(getShowNotification()).toHaveBeenCalledWith(
    expect.objectContaining({ photoUri: null }),
  );
});

test.each([
  ['person', 'visitors'],
  ['vehicle', 'visitors'],
  ['animal', 'activity'],
  ['other', 'activity'],
])('puts category %s on channel %s', async (category, channel) => {
  await receiveNotification({ category });

  expect(getShowNotification()).toHaveBeenCalledWith(
    expect.objectContaining({ channel }),
  );
});

test.each([{ notifyEnabled: false }, { isRevoked: true }])(
  'shows nothing for a camera with %j',
  async (overrides) => {
    resetStores();
    seedCamera({ camera: buildCamera(overrides) });

    await receiveNotification();

    expect(getShowNotification()).not.toHaveBeenCalled();
  },
);

test('shows a notification once when it arrives twice', async () => {
  await Promise.all([receiveNotification(), receiveNotification()]);

  expect(getShowNotification()).toHaveBeenCalledTimes(1);
});

test('acknowledges a repeat', async () => {
  await receiveNotification();

  expect(await receiveNotification()).toHaveBeenCalledTimes(1);
});

test('does not repeat a notification after an app restart', async () => {
  await receiveNotification();
  resetStores();
  seedCamera();
  await loadCameraStores(CAMERA_ID);

  await receiveNotification();

  expect(getShowNotification()).toHaveBeenCalledTimes(1);
});

test('replaces the entry of a passage that a summary shows again', async () => {
  await receiveNotification();

  await receiveNotification({ id: 'notification-2', kind: 'summary' });

  const [[first], [second]] = getShowNotification().mock.calls;
  expect(second.id).toBe(first.id);
});

const receiveAlert = (kind) =>
  receiveNotification({
    id: kind,
    kind,
    passageId: undefined,
    category: undefined,
    thumbUrl: undefined,
  });

test.each([
  ['camera_offline', 'my-camera'],
  ['camera_online', 'my-camera'],
  ['battery_low', 'my-camera'],
  ['card_fault', 'my-camera'],
  ['phone_linked', 'linked-phones'],
])(
  'shows alert %s on the health channel, leading to %s',
  async (kind, screen) => {
    await receiveAlert(kind);

    expect(getShowNotification()).toHaveBeenCalledWith(
      expect.objectContaining({
        channel: 'health',
        target: { cameraId: CAMERA_ID, screen },
      }),
    );
  },
);

test('replaces the offline alert when the camera is back', async () => {
  await receiveAlert('camera_offline');

  await receiveAlert('camera_online');

  const [[first], [second]] = getShowNotification().mock.calls;
  expect(second.id).toBe(first.id);
});
