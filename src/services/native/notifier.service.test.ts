import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifier, MAX_DISPLAYED_COUNT } from './notifier.service';

const TARGET = {
  cameraId: 'camera-1',
  screen: 'passage',
  passageId: 'passage-1',
};
const NOTIFICATION = { id: 'notification-1', data: { target: TARGET } };

const emitEvent = (
  subscribe,
  { type = EventType.PRESS, notification = NOTIFICATION } = {},
) =>
  jest.mocked(subscribe).mock.lastCall[0]({ type, detail: { notification } });

const collectTaps = async (notifier) => {
  const taps = [];
  notifier.subscribeToTaps((target) => taps.push(target));
  await new Promise(process.nextTick);
  return taps;
};

const showNotification = (overrides = {}) =>
  createNotifier().showNotification({
    id: 'notification-1',
    channel: 'visitors',
    title: 'North field',
    body: 'A fox.',
    timestamp: 1,
    photoUri: null,
    target: TARGET,
    ...overrides,
  });

beforeEach(() =>
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null),
);

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a tap from %s',
  async (method) => {
    const taps = await collectTaps(createNotifier());

    await emitEvent(notifee[method]);

    expect(taps).toEqual([TARGET]);
  },
);

test('reports the tap that launched the app', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: NOTIFICATION });

  expect(await collectTaps(createNotifier())).toEqual([TARGET]);
});

test('holds a tap until navigation subscribes', async () => {
  const notifier = createNotifier();

  await emitEvent(notifee.onBackgroundEvent);

  expect(await collectTaps(notifier)).toEqual([TARGET]);
});

test('reports once a tap that a cold start delivers twice', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: NOTIFICATION });
  const notifier = createNotifier();

  await emitEvent(notifee.onBackgroundEvent);

  expect(await collectTaps(notifier)).toEqual([TARGET]);
});

test('reports a tap on a later alert with the same ID and text', async () => {
  await showNotification({ timestamp: 1 });
  await showNotification({ timestamp: 2 });
  const taps = await collectTaps(createNotifier());

  for (const [notification] of jest.mocked(notifee.displayNotification).mock
    .calls)
    await emitEvent(notifee.onForegroundEvent, { notification });

  expect(taps).toEqual([TARGET, TARGET]);
});

test('ignores a dismissal', async () => {
  const taps = await collectTaps(createNotifier());

  await emitEvent(notifee.onForegroundEvent, { type: EventType.DISMISSED });

  expect(taps).toEqual([]);
});

test("cancels only the given camera's notifications", async () => {
  jest.mocked(notifee.getDisplayedNotifications).mockResolvedValue([
    { id: 'notification-1', notification: NOTIFICATION },
    {
      id: 'notification-2',
      notification: { data: { target: { cameraId: 'camera-2' } } },
    },
    { id: 'connection', notification: {} },
  ]);

  await createNotifier().cancelNotifications('camera-1');

  expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual([
    ['notification-1'],
  ]);
});

test('cancels the oldest activity notification when the Android tray is full', async () => {
  jest.mocked(notifee.getDisplayedNotifications).mockResolvedValue(
    Array.from({ length: MAX_DISPLAYED_COUNT }, (_, index) => ({
      id: `shown-${index}`,
      date: String(index),
      notification: {
        ...NOTIFICATION,
        android: { channelId: index === 0 ? 'visitors' : 'activity' },
      },
    })),
  );

  await showNotification();

  expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual(
    Platform.select({ android: [['shown-1']], ios: [] }),
  );
});

test('displays a notification whose photo file is gone', async () => {
  await showNotification({ photoUri: 'file:///missing.jpg' });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'A fox.' }),
  );
});

test('displays nothing without the permission', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED });

  await showNotification();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
