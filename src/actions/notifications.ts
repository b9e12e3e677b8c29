import pLimit, { type LimitFunction } from 'p-limit';

import type { PhoneNotification } from '@/api/types';
import { resolveWithin } from '@/helpers/timeout';
import {
  getDeviceServices,
  type NotificationChannel,
  type NotificationTarget,
} from '@/services/device.service';
import { subscribeToSocketEvent } from '@/services/socket.service';
import { getCamera } from '@/stores/cameras.store';
import { shownNotificationsStore } from '@/stores/shown-notifications.store';

import { runInBackground } from './background';
import { loadPhoto } from './photos';

/** Leaves time to acknowledge within the 10 s after which the relay calls its webhook. */
export const THUMBNAIL_TIMEOUT_MS = 5_000;
const SHOWN_ID_COUNT = 20;

/** Resolves with `null` when the download fails or is slow; the notification is then text only. */
const loadThumbnail = async ({
  cameraId,
  thumbUrl,
}: PhoneNotification): Promise<string | null> =>
  thumbUrl
    ? resolveWithin(
        loadPhoto({ cameraId, url: thumbUrl }),
        THUMBNAIL_TIMEOUT_MS,
      )
    : null;

const getChannel = ({ category }: PhoneNotification): NotificationChannel => {
  if (!category) return 'health';
  return category === 'person' || category === 'vehicle'
    ? 'visitors'
    : 'activity';
};

const getTarget = ({
  kind,
  cameraId,
  passageId,
}: PhoneNotification): NotificationTarget => {
  if (passageId) return { cameraId, screen: 'passage', passageId };
  return {
    cameraId,
    screen: kind === 'phone_linked' ? 'linked-phones' : 'my-camera',
  };
};

/** A summary replaces the entry of the passage that it shows, and "back online" replaces "offline". */
const getEntryId = ({
  id,
  kind,
  cameraId,
  passageId,
}: PhoneNotification): string =>
  kind === 'camera_offline' || kind === 'camera_online'
    ? `${cameraId}-online-state`
    : (passageId ?? id);

const showNotificationOnce = async (
  notification: PhoneNotification,
): Promise<void> => {
  const { id, cameraId } = notification;
  const shownIds = shownNotificationsStore.getValue(cameraId) ?? [];
  if (shownIds.includes(id)) return;

  const photoUri = await loadThumbnail(notification);
  const camera = getCamera(cameraId);
  if (!camera?.notifyEnabled || camera.isRevoked) return;
  await getDeviceServices().notifier.showNotification({
    id: getEntryId(notification),
    channel: getChannel(notification),
    title: camera.name,
    body: notification.body,
    timestamp: Date.parse(notification.at),
    photoUri,
    target: getTarget(notification),
  });
  shownNotificationsStore.setValue(
    cameraId,
    [id, ...shownIds].slice(0, SHOWN_ID_COUNT),
  );
};

/** Shows each notification from the relay, then acknowledges it. Returns the function that stops it. */
export const startNotifications = (): (() => void) => {
  // One at a time per camera, so that they appear in order and a repeat finds the first one recorded.
  const queues = new Map<string, LimitFunction>();
  return subscribeToSocketEvent(
    'notification',
    (cameraId, notification, acknowledge) => {
      const enqueue = queues.get(cameraId) ?? pLimit(1);
      queues.set(cameraId, enqueue);
      runInBackground(
        enqueue(showNotificationOnce, notification).then(() => acknowledge()),
      );
    },
  );
};
