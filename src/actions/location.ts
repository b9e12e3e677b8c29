import { getPanelDirection } from '@/helpers/position';
import { findPosition, locationPermission } from '@/services/location.service';
import { getCamera } from '@/stores/cameras.store';
import { showToast } from '@/stores/toast.store';

import { updateCamera } from './cameras';
import { setChecklistItem } from './setup';

export type LocationResult = 'saved' | 'refused' | 'blocked' | 'unavailable';

/** Stores the phone's position as the camera's, on this phone only. Any other result changes nothing. */
export const saveCameraLocation = async (
  cameraId: string,
): Promise<LocationResult> => {
  const permissionState = await locationPermission.requestPermission();
  if (permissionState === 'blocked') return 'blocked';
  if (permissionState !== 'granted') return 'refused';
  const location = await findPosition();
  if (!location) return 'unavailable';
  const direction = getPanelDirection(location);
  if (direction !== getPanelDirection(getCamera(cameraId)?.location)) {
    // The fix can arrive after the owner confirmed the other direction, or left the step.
    setChecklistItem(cameraId, 'panel', false);
    showToast({
      message: `Here the panel must face ${direction}`,
      tone: 'warning',
    });
  }
  await updateCamera(cameraId, { location });
  return 'saved';
};
