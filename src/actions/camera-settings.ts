import { renameLink } from '@/api/links';
import { type Camera, getCamera } from '@/stores/cameras.store';

import { runInBackground } from './background';
import { updateCamera } from './cameras';
import { syncPushRegistration } from './push';

type PushSettings = Pick<Camera, 'notifyEnabled'>;

/** The relay titles this phone's notifications with the name. A failure rejects and stores nothing. */
export const renameCamera = async (
  cameraId: string,
  name: string,
): Promise<void> => {
  await renameLink(cameraId, name);
  await updateCamera(cameraId, { name });
};

/** Shows the change at once. If the relay does not take it, rolls it back and rejects. */
const changePushSetting = async <Name extends keyof PushSettings>(
  cameraId: string,
  name: Name,
  value: PushSettings[Name],
): Promise<void> => {
  const camera = getCamera(cameraId);
  if (!camera) return;
  await updateCamera(cameraId, { [name]: value });
  const { error } = await syncPushRegistration(cameraId);
  const isLatest = getCamera(cameraId)?.[name] === value;
  if (!error || !isLatest) return;
  await updateCamera(cameraId, { [name]: camera[name] });
  runInBackground(syncPushRegistration(cameraId));
  throw error;
};

export const setNotificationsEnabled = (
  cameraId: string,
  isEnabled: boolean,
): Promise<void> => changePushSetting(cameraId, 'notifyEnabled', isEnabled);
