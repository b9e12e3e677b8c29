import { createMemoryCameraStore } from './create-camera-store';

/** In-memory copies of the tokens in secret storage. */
export const deviceTokensStore = createMemoryCameraStore<string>();

export const getDeviceToken = deviceTokensStore.getValue;
