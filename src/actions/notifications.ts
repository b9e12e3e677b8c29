import type { PhoneNotification } from '@/api/types';
import {
  getDeviceServices,
  type NotificationChannel,
  type NotificationTarget,
} from '@/services/device.service';
import { subscribeToSocketEvent } from '@/services/socket.service';
import { getCamera } from '@/stores/cameras.store';

import { runInBackground } from './background';
import { loadPhoto } from './photos';

/** Leaves time to acknowledge within the 10 s after which the relay calls its webhook. */
export const THUMBNAIL_TIMEOUT_MS = 5_000;

/** Resolves with `null` when the download fails or is slow; the notification is then text only. */
const loadThumbnail = ({
  cameraId,
  thumbUrl,
}: PhoneNotification): Promise<string | null> =>
  new Promise((resolve) => {
    if (!thumbUrl) return resolve(null);
    const timeout = setTimeout(() => resolve(null), THUMBNAIL_TIMEOUT_MS);
    loadPhoto({ cameraId, url: thumbUrl })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });

const getChannel = ({ category }: PhoneNotification): NotificationChannel => {
  if (!category) return 'health';
  return category === 'person' || category === 'vehicle'
    ? 'visitors'
    : 'activity';
};

const getTarget = ({
  cameraId,
  passageId,
}: PhoneNotification): NotificationTarget =>
  passageId
    ? { cameraId, screen: 'passage', passageId }
    : { cameraId, screen: 'my-camera' };

const showNotification = async (
  notification: PhoneNotification,
): Promise<void> => {
  const photoUri = await loadThumbnail(notification);
  const camera = getCamera(notification.cameraId);
  if (!camera?.notifyEnabled) return;
  await getDeviceServices().notifier.showNotification({
    id: notification.id,
    channel: getChannel(notification),
    title: camera.name,
    body: notification.body,
    timestamp: Date.parse(notification.at),
    photoUri,
    target: getTarget(notification),
  });
};

/** Shows each notification from the relay, then acknowledges it. Returns the function that stops it. */
export const startNotifications = (): (() => void) =>
  subscribeToSocketEvent(
    'notification',
    (_cameraId, notification, acknowledge) =>
      runInBackground(showNotification(notification).then(() => acknowledge())),
  );
