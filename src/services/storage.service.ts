import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { getDeviceServices } from './device.service';

/** Raise the version, and migrate the entries, when a stored shape changes incompatibly. */
const KEY_PREFIX = 'sunpost/v1/';

/** Every key of a camera starts with `getCameraKey(cameraId, '')`. */
export const getCameraKey = (cameraId: string, name: string): string =>
  `cameras/${cameraId}/${name}`;

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Resolves with `undefined` when the entry is missing or does not match `schema`. */
export const readValue = async <Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> => {
  const text = await AsyncStorage.getItem(KEY_PREFIX + key);
  return text === null ? undefined : schema.safeParse(parseJson(text)).data;
};

/** As `readValue`, but an entry that the platform cannot read also counts as missing. */
export const readOptionalValue = <Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> =>
  readValue(key, schema).catch((error: unknown) => {
    getDeviceServices().crashReporter.reportError(error);
    return undefined;
  });

export const writeValue = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));

export const removeValues = async (keys: string[]): Promise<void> => {
  if (keys.length > 0)
    await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
};

export const listKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX + prefix))
    .map((key) => key.slice(KEY_PREFIX.length));
