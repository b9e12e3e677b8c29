import { router } from 'expo-router';

import { runInBackground } from '@/actions/background';
import { selectCamera } from '@/actions/cameras';
import { AppVersion } from '@/components/app-settings/AppVersion';
import { PermissionRow } from '@/components/app-settings/PermissionRow';
import { Button } from '@/components/Button';
import { CameraRow } from '@/components/camera/CameraRow';
import { Header } from '@/components/Header';
import { IosNotificationNote } from '@/components/IosNotificationNote';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MAX_CAMERA_COUNT } from '@/helpers/link-form';
import { useCameras } from '@/hooks/use-cameras';
import { getDeviceServices } from '@/services/device.service';
import { locationPermission } from '@/services/location.service';

const openCameraSettings = (cameraId: string) => {
  selectCamera(cameraId);
  router.dismissTo('/settings');
};

export const AppSettingsScreen = () => {
  const cameras = useCameras();
  const { notifier, microphone, openSystemSettings } = getDeviceServices();

  return (
    <Screen header={<Header title="App Settings" />}>
      <Section title="Permissions">
        <RowGroup>
          <PermissionRow
            title="Notifications"
            icon="bell"
            permission={notifier}
            purpose="Needed to hear of passages."
            isRequestable
          />
          <PermissionRow
            title="Microphone"
            icon="microphone"
            permission={microphone}
            purpose="Only used to speak."
          />
          <PermissionRow
            title="Location"
            icon="map-marker"
            permission={locationPermission}
            purpose="Only used in setup."
          />
        </RowGroup>
        <IosNotificationNote />
        <Button
          label="Open system settings"
          variant="secondary"
          trailingIcon="open-in-new"
          onPress={() => runInBackground(openSystemSettings())}
        />
      </Section>
      <Section title={`Cameras · ${cameras.length} of ${MAX_CAMERA_COUNT}`}>
        <RowGroup>
          {cameras.map((camera) => (
            <CameraRow
              key={camera.id}
              camera={camera}
              onPress={() => openCameraSettings(camera.id)}
            />
          ))}
        </RowGroup>
      </Section>
      <AppVersion />
    </Screen>
  );
};
