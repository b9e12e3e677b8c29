import type { CameraStatus, DetectionSettings, Passage } from '@/api/types';
import { mergePassages } from '@/helpers/passage-list';
import { clearCameraStores } from '@/stores/camera-stores';
import {
  type Camera,
  getCameras,
  useCamerasStore,
} from '@/stores/cameras.store';
import { useClockStore } from '@/stores/clock.store';
import { useConnectionStore } from '@/stores/connection.store';
import { detectionStore } from '@/stores/detection.store';
import { deviceTokensStore } from '@/stores/device-tokens.store';
import { clearLinkDraft } from '@/stores/link-draft.store';
import { loadStateStores } from '@/stores/load-state.store';
import { passagesStore } from '@/stores/passages.store';
import { useStartupStore } from '@/stores/startup.store';
import { statusStore } from '@/stores/status.store';

import {
  buildCamera,
  buildDetection,
  buildStatus,
  CAMERA_ID,
} from './builders';

interface CameraSeed {
  camera?: Camera;
  status?: CameraStatus | null;
  detection?: DetectionSettings;
  passages?: Passage[];
}

/** Puts a loaded camera in the stores, with the device token `token-{id}`. */
export const seedCamera = ({
  camera = buildCamera(),
  status = buildStatus({ cameraId: camera.id }),
  detection = buildDetection({ cameraId: camera.id }),
  passages = [],
}: CameraSeed = {}): Camera => {
  useCamerasStore.setState({ cameras: [...getCameras(), camera] });
  if (!camera.isRevoked)
    deviceTokensStore.setValue(camera.id, `token-${camera.id}`);
  statusStore.setValue(camera.id, status);
  detectionStore.setValue(camera.id, detection);
  passagesStore.setValue(camera.id, mergePassages([], passages));
  Object.values(loadStateStores).forEach((store) =>
    store.setValue(camera.id, { isLoading: false }),
  );
  return camera;
};

/** Empties memory and keeps storage, as an app restart does. */
export const resetStores = (): void => {
  [CAMERA_ID, ...getCameras().map(({ id }) => id)].forEach(clearCameraStores);
  useStartupStore.setState(useStartupStore.getInitialState());
  useCamerasStore.setState(useCamerasStore.getInitialState());
  clearLinkDraft();
  useClockStore.setState(useClockStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
};
