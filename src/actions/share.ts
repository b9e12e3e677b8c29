import type { Passage } from '@/api/types';
import { getSharedPhotoName } from '@/helpers/shared-photo-name';
import { getDeviceServices } from '@/services/device.service';
import { getIsOffline } from '@/stores/connection.store';
import { showToast } from '@/stores/toast.store';

import { reportUnexpectedError } from './background';
import { loadPhoto } from './photos';

/** Hands the full photo to the system's share sheet. Never rejects: a failure is shown as a toast. */
export const sharePassagePhoto = async (
  { cameraId, photoUrl, at }: Passage,
  cameraName: string,
): Promise<void> => {
  try {
    const uri = await loadPhoto({ cameraId, url: photoUrl });
    await getDeviceServices().sharing.sharePhoto(
      uri,
      getSharedPhotoName(cameraName, at),
    );
  } catch (error) {
    reportUnexpectedError(error);
    const message = getIsOffline()
      ? 'Sharing this photo needs a connection'
      : 'The photo could not be shared';
    showToast({ message, tone: 'warning' });
  }
};
