import notifee, { AndroidImportance } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { startNotifications } from '@/actions/notifications';
import {
  getDeviceServices,
  setDeviceServices,
} from '@/services/device.service';
import { closeAllSockets, openSocket } from '@/services/socket.service';
import { buildCamera, CAMERA_ID } from '@/testing/builders';
import { buildNotification, THUMBNAIL_URL } from '@/testing/notifications';
import { JPEG_REPLY, mockRelay } from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';
import { seedCamera } from '@/testing/stores';

import { createNativeServices } from '.';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.mock('@sentry/react-native', () => ({}));

let relay;
let stopNotifications;

/** Sends the socket event and returns what Notifee's own validation makes of the request. */
const deliverNotification = async (overrides = {}, camera = buildCamera()) => {
  seedCamera({ camera });
  const acknowledge = jest.fn();
  getFakeSocket(CAMERA_ID).receiveEvent(
    'notification',
    buildNotification(overrides),
    acknowledge,
  );
  await waitFor(() => expect(acknowledge).toHaveBeenCalled());
  return validateNotification(
    jest.mocked(notifee.displayNotification).mock.lastCall[0],
  );
};

const getPhotoLocation = ({ android, ios }) =>
  android?.style?.picture ?? ios?.attachments?.[0]?.url;

beforeEach(() => {
  setDeviceServices(createNativeServices({ relayUrl: 'https://relay.test' }));
  relay = mockRelay();
  relay.on(`GET ${THUMBNAIL_URL}`, JPEG_REPLY);
  openSocket(CAMERA_ID, 'token');
  stopNotifications = startNotifications();
});

afterEach(async () => {
  stopNotifications();
  closeAllSockets();
  await getDeviceServices().photoFiles.deleteDirectory(CAMERA_ID);
});

test('displays the camera name and the sentence', async () => {
  expect(await deliverNotification()).toMatchObject({
    id: 'passage-1',
    title: 'North field',
    body: 'Someone is standing at the gate.',
  });
});

test('attaches the thumbnail as a local file', async () => {
  const location = getPhotoLocation(await deliverNotification());

  expect(location).toMatch(
    Platform.select({ android: /^file:\/\//, ios: /^\// }),
  );
  expect(new File(location.replace(/^\//, 'file:///')).size).toBe(
    JPEG_REPLY.data.byteLength,
  );
});

test('keeps the thumbnail in the photo directory', async () => {
  await deliverNotification();

  const fileNames = new Directory(Paths.cache, 'photos', CAMERA_ID)
    .list()
    .map(({ name }) => name);
  expect(fileNames).toEqual([expect.stringContaining('passage-1.thumb.jpg')]);
});

test('displays text only when the thumbnail fails', async () => {
  relay.on(`GET ${THUMBNAIL_URL}`, 'network');

  expect(getPhotoLocation(await deliverNotification())).toBeUndefined();
});

test('displays markup in a name literally', async () => {
  const { title } = await deliverNotification(
    {},
    buildCamera({ name: '<b>Gate</b> & co' }),
  );

  expect(title).toBe(
    Platform.select({
      android: '&lt;b&gt;Gate&lt;/b&gt; &amp; co',
      ios: '<b>Gate</b> & co',
    }),
  );
});

test.each([
  ['person', true],
  ['vehicle', true],
  ['animal', false],
  ['other', false],
])('treats category %s as urgent: %s', async (category, isExpectedUrgent) => {
  const { ios } = await deliverNotification({ category });

  const channel = jest.mocked(notifee.createChannel).mock.lastCall?.[0];
  const isUrgent =
    Platform.OS === 'ios'
      ? ios.sound === 'default'
      : channel.importance === AndroidImportance.HIGH;
  expect(isUrgent).toBe(isExpectedUrgent);
});
