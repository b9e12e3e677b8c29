import { TabScreen } from '@/components/camera/TabScreen';
import { CameraCard } from '@/components/home/CameraCard';
import { DetectionCard } from '@/components/home/DetectionCard';
import { LatestPassages } from '@/components/home/LatestPassages';

export const HomeScreen = () => (
  <TabScreen>
    {(camera) => (
      <>
        <CameraCard camera={camera} />
        <DetectionCard cameraId={camera.id} />
        <LatestPassages camera={camera} />
      </>
    )}
  </TabScreen>
);
