import { router } from 'expo-router';

import { runInBackground } from '@/actions/background';
import { selectCamera } from '@/actions/cameras';
import { AppVersion } from '@/components/app-settings/AppVersion';
import { PermissionRow } from '@/components/app-settings/PermissionRow';
import { Button } from '@/components/Button';
import { CameraRow } from '@/components/camera/CameraRow';
import { Header } from '@/components/Header';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MAX_CAMERA_COUNT } from '@/helpers/link-form';
import { useCameras } from '@/hooks/use-cameras';
import { getDeviceServices } from '@/services/device.service';

const openCameraSettings = (cameraId: string) => {
  selectCamera(cameraId);
  router.dismissTo('/settings');
};

export const AppSettingsScreen = () => {
  const cameras = useCameras();
  const { notifier, openSystemSettings } = getDeviceServices();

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
        </RowGroup>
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
