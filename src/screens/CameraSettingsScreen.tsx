import { NotificationPermissionCard } from '@/components/camera/NotificationPermissionCard';
import { TabScreen } from '@/components/camera/TabScreen';
import { CategorySwitches } from '@/components/camera-settings/CategorySwitches';
import { NotificationsRow } from '@/components/camera-settings/NotificationsRow';
import { RemoveCameraRow } from '@/components/camera-settings/RemoveCameraRow';
import { RenameRow } from '@/components/camera-settings/RenameRow';
import { RerunSetupRow } from '@/components/camera-settings/RerunSetupRow';
import { SnoozeRow } from '@/components/camera-settings/SnoozeRow';
import { DetectionCard } from '@/components/detection/DetectionCard';
import { LinkedPhonesRow } from '@/components/linked-phones/LinkedPhonesRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

export const CameraSettingsScreen = () => (
  <TabScreen title="Settings">
    {(camera) => (
      <>
        <RenameRow camera={camera} />
        <Section title="Detection">
          <DetectionCard cameraId={camera.id} showLevel />
        </Section>
        <Section title="On this phone">
          {camera.notifyEnabled && <NotificationPermissionCard />}
          <RowGroup>
            <NotificationsRow camera={camera} />
            {camera.notifyEnabled && <CategorySwitches camera={camera} />}
            {camera.notifyEnabled && <SnoozeRow camera={camera} />}
          </RowGroup>
        </Section>
        <RowGroup>
          <LinkedPhonesRow cameraId={camera.id} />
          <RerunSetupRow cameraId={camera.id} />
          <RemoveCameraRow camera={camera} />
        </RowGroup>
      </>
    )}
  </TabScreen>
);
