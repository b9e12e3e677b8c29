import { TabScreen } from '@/components/camera/TabScreen';
import { CameraHealth } from '@/components/my-camera/CameraHealth';

export const MyCameraScreen = () => (
  <TabScreen title="My Camera">
    {(camera) => <CameraHealth camera={camera} />}
  </TabScreen>
);
