import { TabScreen } from '@/components/camera/TabScreen';
import { DetectionOffBanner } from '@/components/detection/DetectionOffBanner';
import { NoPassages } from '@/components/passages/NoPassages';
import { PassageBrowser } from '@/components/passages/PassageBrowser';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ScrollContent } from '@/components/ScrollContent';
import { usePassages } from '@/hooks/use-passages';
import type { Camera } from '@/stores/cameras.store';

const CameraPassages = ({ camera }: { camera: Camera }) => {
  const passages = usePassages(camera.id);
  if (passages.length > 0)
    return <PassageBrowser camera={camera} passages={passages} />;
  return (
    <ScrollContent refreshControl={<PullToRefresh cameraId={camera.id} />}>
      <NoPassages cameraId={camera.id} />
    </ScrollContent>
  );
};

export const PassagesScreen = () => (
  <TabScreen title="Passages" scrollable={false}>
    {(camera) => (
      <>
        <DetectionOffBanner cameraId={camera.id} />
        <CameraPassages camera={camera} />
      </>
    )}
  </TabScreen>
);
