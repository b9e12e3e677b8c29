import { NotificationPermissionCard } from '@/components/camera/NotificationPermissionCard';
import { TabScreen } from '@/components/camera/TabScreen';
import { DetectionCard } from '@/components/detection/DetectionCard';
import { CameraCard } from '@/components/home/CameraCard';
import { LatestPassages } from '@/components/home/LatestPassages';

export const HomeScreen = () => (
  <TabScreen>
    {(camera) => (
      <>
        <CameraCard camera={camera} />
        <DetectionCard cameraId={camera.id} />
        {camera.notifyEnabled && <NotificationPermissionCard />}
        <LatestPassages camera={camera} />
      </>
    )}
  </TabScreen>
);
