import { randomUUID } from 'expo-crypto';

import { getDeviceServices } from './device.service';

const getTokenKey = (cameraId: string) => `v1.device-token.${cameraId}`;

export const readDeviceToken = (cameraId: string): Promise<string | null> =>
  getDeviceServices().secrets.getSecret(getTokenKey(cameraId));

export const writeDeviceToken = (
  cameraId: string,
  deviceToken: string,
): Promise<void> =>
  getDeviceServices().secrets.setSecret(getTokenKey(cameraId), deviceToken);

export const deleteDeviceToken = (cameraId: string): Promise<void> =>
  getDeviceServices().secrets.deleteSecret(getTokenKey(cameraId));

const getOrCreateRandomSecret = async (key: string): Promise<string> => {
  const { secrets } = getDeviceServices();
  const storedSecret = await secrets.getSecret(key);
  if (storedSecret) return storedSecret;
  const secret = randomUUID();
  await secrets.setSecret(key, secret);
  return secret;
};

/** Lets the relay replace this phone's previous link instead of using another slot. */
export const getInstallationId = (): Promise<string> =>
  getOrCreateRandomSecret('v1.installation-id');

/** Identifies this phone to the operator's push webhook. */
export const getPushToken = (): Promise<string> =>
  getOrCreateRandomSecret('v1.push-token');
