import type { z } from 'zod';
import { create } from 'zustand';

import { getDeviceServices } from '@/services/device.service';
import {
  getCameraKey,
  readOptionalValue,
  writeValue,
} from '@/services/storage.service';

import { getCamera } from './cameras.store';

/** One value per camera. */
export interface MemoryCameraStore<Value> {
  useValue(cameraId: string): Value | undefined;
  getValue(cameraId: string): Value | undefined;
  setValue(cameraId: string, value: Value): void;
  /** Drops the value from memory only. */
  clearValue(cameraId: string): void;
}

export interface CameraStore<Value> extends MemoryCameraStore<Value> {
  loadValue(cameraId: string): Promise<void>;
}

export const createMemoryCameraStore = <Value>(): MemoryCameraStore<Value> => {
  const useStore = create<Record<string, Value | undefined>>(() => ({}));
  return {
    useValue: (cameraId) => useStore((values) => values[cameraId]),
    getValue: (cameraId) => useStore.getState()[cameraId],
    setValue: (cameraId, value) => useStore.setState({ [cameraId]: value }),
    clearValue: (cameraId) => useStore.setState({ [cameraId]: undefined }),
  };
};

/** Also writes each value to the camera's storage key `name`. List the store in `camera-stores.ts`. */
export const createCameraStore = <Value>(
  name: string,
  schema: z.ZodType<Value>,
): CameraStore<Value> => {
  const store = createMemoryCameraStore<Value>();
  return {
    ...store,
    setValue: (cameraId, value) => {
      // A screen that unmounts after its camera's removal must not write the camera's data again.
      if (!getCamera(cameraId)) return;
      store.setValue(cameraId, value);
      writeValue(getCameraKey(cameraId, name), value).catch(
        getDeviceServices().crashReporter.reportError,
      );
    },
    loadValue: async (cameraId) => {
      const value = await readOptionalValue(
        getCameraKey(cameraId, name),
        schema,
      );
      if (value !== undefined) store.setValue(cameraId, value);
    },
  };
};
