import { createListeners } from '@/helpers/listeners';

const removalListeners = createListeners<[cameraId: string]>();

/** Reports a camera removed from this phone, so that a feature can release what it holds for it. */
export const subscribeToCameraRemoval = removalListeners.subscribe;
export const emitCameraRemoval = removalListeners.emit;
