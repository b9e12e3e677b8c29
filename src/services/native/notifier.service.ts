import notifee, {
  type DisplayedNotification,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { NotificationTarget, Notifier } from '@/services/device.service';
import { createTapDispatcher } from '@/services/tap-dispatcher';

import { buildContent } from './notification-content';
import { notificationPermission } from './notification-permission';

const readTarget = (notification?: Notification) =>
  notification?.data?.target as NotificationTarget | undefined;

const cancelDisplayed = (notifications: DisplayedNotification[]) =>
  Promise.all(
    notifications.map(
      ({ id }) => id && notifee.cancelDisplayedNotification(id),
    ),
  );

/** Android silently drops an app's notifications beyond about 50, and fewer on some phones. */
export const MAX_DISPLAYED_COUNT = 20;

/** Leaves fewer than `MAX_DISPLAYED_COUNT`. It cancels the oldest, those of the `activity` channel first. */
const pruneNotifications = async () => {
  const displayed = (await notifee.getDisplayedNotifications()).filter(
    ({ notification }) => readTarget(notification),
  );
  const getRank = ({ notification }: DisplayedNotification) =>
    Number(notification.android?.channelId === 'activity');
  const excessNotifications = displayed
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        Number(second.date) - Number(first.date),
    )
    .slice(MAX_DISPLAYED_COUNT - 1);
  await cancelDisplayed(excessNotifications);
};

/** Call once from the entry file: Notifee needs its background handler before the app renders. */
export const createNotifier = (): Notifier => {
  const { dispatchTap, subscribeToTaps } = createTapDispatcher();
  let lastTapKey: string | undefined;
  // A tap that launches the app can arrive both as an event and as the initial notification.
  const handleTap = (notification?: Notification) => {
    const target = readTarget(notification);
    const tapKey = `${notification?.id} ${notification?.data?.displayId}`;
    if (!target || tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    dispatchTap(target);
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) handleTap(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...notificationPermission,
    showNotification: async (notification) => {
      // iOS would not take the attachment, whose copy would then outlive the passage.
      if ((await notificationPermission.getPermission()) !== 'granted') return;
      if (Platform.OS === 'android') await pruneNotifications();
      await notifee.displayNotification({
        id: notification.id,
        // `displayId` differs between a notification and its replacement, which share an `id`.
        data: { target: notification.target, displayId: randomUUID() },
        ...(await buildContent(notification)),
      });
    },
    cancelNotifications: async (cameraId) => {
      const displayed = await notifee.getDisplayedNotifications();
      await cancelDisplayed(
        displayed.filter(
          ({ notification }) => readTarget(notification)?.cameraId === cameraId,
        ),
      );
    },
    subscribeToTaps: (listener) => {
      void notifee
        .getInitialNotification()
        .then((initial) => handleTap(initial?.notification));
      return subscribeToTaps(listener);
    },
  };
};
