import { Platform } from 'react-native';

import { getPushToken } from '@/services/credentials.service';
import { getDeviceServices } from '@/services/device.service';
import { serveCamera } from '@/testing/app';
import { buildCamera, CAMERA_ID } from '@/testing/builders';
import { mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import { syncPushRegistration } from './push';

let relay;
beforeEach(() => {
  relay = mockRelay();
  serveCamera(relay);
});

test('registers with the gateway and the relay when notifications are on', async () => {
  seedCamera();
  await syncPushRegistration(CAMERA_ID);

  const pushToken = await getPushToken();
  expect(getDeviceServices().pushGateway.register).toHaveBeenCalledWith(
    CAMERA_ID,
    pushToken,
    Platform.OS,
  );
  expect(relay.requests).toMatchObject([
    {
      route: `PUT /cameras/${CAMERA_ID}/push`,
      data: { pushToken, platform: Platform.OS },
    },
  ]);
});

test('unregisters from both when notifications are off', async () => {
  seedCamera({ camera: buildCamera({ notifyEnabled: false }) });
  await syncPushRegistration(CAMERA_ID);

  expect(getDeviceServices().pushGateway.unregister).toHaveBeenCalledWith(
    CAMERA_ID,
  );
  expect(relay.requests).toMatchObject([
    { route: `DELETE /cameras/${CAMERA_ID}/push` },
  ]);
});
