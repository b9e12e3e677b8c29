import { AndroidStyle, type Notification } from '@notifee/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/services/device.service';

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
      // A repeated passage is silent; a change of the camera's state is not.
      onlyAlertOnce: channel !== 'health',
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

export const buildContent = (
  notification: LocalNotification,
): Promise<Notification> =>
  Platform.OS === 'android'
    ? buildAndroidContent(notification)
    : buildIosContent(notification);
