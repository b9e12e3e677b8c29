import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
  PermissionState,
} from '@/services/device.service';
import { createTapDispatcher } from '@/services/tap-dispatcher';

import { prepareAndroidOptions } from './notification-channels';

/** Android parses a title and a body as HTML. */
const escapeHtml = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const buildAndroidContent = async (
  notification: LocalNotification,
): Promise<Notification> => {
  const { channel, photoUri, timestamp } = notification;
  const body = escapeHtml(notification.body);
  return {
    title: escapeHtml(notification.title),
    body,
    android: {
      ...(await prepareAndroidOptions(channel)),
      timestamp,
      showTimestamp: true,
      onlyAlertOnce: true,
      ...(photoUri
        ? {
            largeIcon: photoUri,
            style: {
              type: AndroidStyle.BIGPICTURE,
              picture: photoUri,
              largeIcon: null,
            },
          }
        : { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
};

/** iOS moves an attachment into its own store, and accepts only an absolute path. */
const copyAttachments = async (photoUri: string, notificationId: string) => {
  const copy = new File(Paths.cache, `notification-${notificationId}.jpg`);
  await new File(photoUri).copy(copy, { overwrite: true });
  return [{ url: decodeURIComponent(new URL(copy.uri).pathname) }];
};

const buildIosContent = async (
  notification: LocalNotification,
): Promise<Notification> => {
  const { id, channel, title, body, photoUri, target } = notification;
  return {
    title,
    body,
    ios: {
      threadId: target.cameraId,
      // A failed copy costs only the photo.
      attachments: photoUri
        ? await copyAttachments(photoUri, id).catch(() => [])
        : [],
      ...(channel !== 'activity' && { sound: 'default' }),
    },
  };
};

const readTarget = (notification?: Notification) =>
  notification?.data?.target as NotificationTarget | undefined;

const toPermissionState = (
  status: AuthorizationStatus,
  refusal: PermissionState,
): PermissionState => {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return status === AuthorizationStatus.DENIED ? refusal : 'granted';
};

/** Call once from the entry file: Notifee needs its background handler before the app renders. */
export const createNotifier = (): Notifier => {
  const { dispatchTap, subscribeToTaps } = createTapDispatcher();
  const handleTap = (notification?: Notification) => {
    const target = readTarget(notification);
    if (notification?.id && target) dispatchTap(notification.id, target);
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) handleTap(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () => {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      // Android also reports DENIED before its first prompt; iOS prompts only once.
      return toPermissionState(
        authorizationStatus,
        Platform.OS === 'android' ? 'denied' : 'blocked',
      );
    },
    requestPermission: async () =>
      toPermissionState(
        (await notifee.requestPermission()).authorizationStatus,
        'blocked',
      ),
    showNotification: async (notification) => {
      const buildContent =
        Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
      await notifee.displayNotification({
        id: notification.id,
        data: { target: notification.target },
        ...(await buildContent(notification)),
      });
    },
    cancelNotifications: async (cameraId) => {
      const displayed = await notifee.getDisplayedNotifications();
      await Promise.all(
        displayed.map(
          ({ id, notification }) =>
            id &&
            readTarget(notification)?.cameraId === cameraId &&
            notifee.cancelDisplayedNotification(id),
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
