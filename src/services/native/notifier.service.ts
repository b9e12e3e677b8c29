import notifee, {
  type DisplayedNotification,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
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

/** Makes room for one more by cancelling the oldest, those of the quiet channel first. */
const pruneNotifications = async () => {
  const displayed = (await notifee.getDisplayedNotifications()).filter(
    ({ notification }) => readTarget(notification),
  );
  const getRank = ({ notification }: DisplayedNotification) =>
    Number(notification.android?.channelId === 'activity');
  const surplus = displayed
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        Number(second.date) - Number(first.date),
    )
    .slice(MAX_DISPLAYED_COUNT - 1);
  await cancelDisplayed(surplus);
};

/** Call once from the entry file: Notifee needs its background handler before the app renders. */
export const createNotifier = (): Notifier => {
  const { dispatchTap, subscribeToTaps } = createTapDispatcher();
  const handleTap = (notification?: Notification) => {
    const target = readTarget(notification);
    if (notification && target) dispatchTap(notification, target);
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) handleTap(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...notificationPermission,
    showNotification: async (notification) => {
      if (Platform.OS === 'android') await pruneNotifications();
      await notifee.displayNotification({
        id: notification.id,
        data: { target: notification.target },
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
      // Set when a tap launched the Android activity.
      void notifee
        .getInitialNotification()
        .then((initial) => handleTap(initial?.notification));
      return subscribeToTaps(listener);
    },
  };
};
