import { TabScreen } from '@/components/camera/TabScreen';
import { DetectionCard } from '@/components/detection/DetectionCard';
import { CameraCard } from '@/components/home/CameraCard';
import { HomeNotices } from '@/components/home/HomeNotices';
import { LatestPassages } from '@/components/home/LatestPassages';

export const HomeScreen = () => (
  <TabScreen>
    {(camera) => (
      <>
        <CameraCard camera={camera} />
        <HomeNotices camera={camera} />
        <DetectionCard cameraId={camera.id} />

        <LatestPassages camera={camera} />
      </>
    )}
  </TabScreen>
);
