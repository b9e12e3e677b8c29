import { createMemoryCameraStore } from './create-camera-store';

/** The names of a camera's photo files. The directory holds thousands, so it is listed once per run. */
export const photoIndexStore = createMemoryCameraStore<Promise<Set<string>>>();
