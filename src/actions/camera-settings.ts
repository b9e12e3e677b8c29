import { renameLink } from '@/api/links';
import {
  type Camera,
  getCamera,
  type SwitchableCategory,
} from '@/stores/cameras.store';

import { runInBackground } from './background';
import { updateCamera } from './cameras';
import { syncPushRegistration } from './push';

type PushSettings = Pick<
  Camera,
  'notifyEnabled' | 'mutedCategories' | 'snoozedUntil'
>;

/** The relay titles this phone's notifications with the name. A failure rejects and stores nothing. */
export const renameCamera = async (
  cameraId: string,
  name: string,
): Promise<void> => {
  await renameLink(cameraId, name);
  await updateCamera(cameraId, { name });
};

/** While changes are being sent: how many, and the settings that the relay last accepted. */
const activeChanges = new Map<
  string,
  { count: number; accepted: PushSettings }
>();

const getPushSettings = ({
  notifyEnabled,
  mutedCategories,
  snoozedUntil,
}: Camera): PushSettings => ({ notifyEnabled, mutedCategories, snoozedUntil });

/** Shows the change at once. If the relay does not take the last one, restores what it accepted and rejects. */
const changePushSettings = async (
  cameraId: string,
  changes: Partial<PushSettings>,
): Promise<void> => {
  const camera = getCamera(cameraId);
  if (!camera) return;
  const active = activeChanges.get(cameraId) ?? {
    count: 0,
    accepted: getPushSettings(camera),
  };
  activeChanges.set(cameraId, active);
  active.count += 1;

  runInBackground(updateCamera(cameraId, changes));
  const { error } = await syncPushRegistration(cameraId);
  if (!error) active.accepted = { ...getPushSettings(camera), ...changes };
  active.count -= 1;
  if (active.count > 0) return;

  activeChanges.delete(cameraId);
  if (!error) return;
  await updateCamera(cameraId, active.accepted);
  runInBackground(syncPushRegistration(cameraId));
  throw error;
};

export const setNotificationsEnabled = (
  cameraId: string,
  isEnabled: boolean,
): Promise<void> => changePushSettings(cameraId, { notifyEnabled: isEnabled });

export const setCategoryEnabled = (
  cameraId: string,
  category: SwitchableCategory,
  isEnabled: boolean,
): Promise<void> => {
  const otherCategories = (getCamera(cameraId)?.mutedCategories ?? []).filter(
    (muted) => muted !== category,
  );
  return changePushSettings(cameraId, {
    mutedCategories: isEnabled
      ? otherCategories
      : [...otherCategories, category],
  });
};

/** `until` is in epoch milliseconds on the relay's clock. */
export const startSnooze = (cameraId: string, until: number): Promise<void> =>
  changePushSettings(cameraId, { snoozedUntil: new Date(until).toISOString() });

export const endSnooze = (cameraId: string): Promise<void> =>
  changePushSettings(cameraId, { snoozedUntil: undefined });
