import { router } from 'expo-router';

import { TabScreen } from '@/components/camera/TabScreen';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { formatMegabytes } from '@/helpers/amounts';
import { useCameraStatus } from '@/hooks/use-camera-status';

const CardSummary = ({ cameraId }: { cameraId: string }) => {
  const status = useCameraStatus(cameraId);
  if (status === undefined)
    return <Skeleton className="aspect-video rounded-card" />;
  const action = {
    label: 'Open My Camera',
    onPress: () => router.navigate('/my-camera'),
  };
  if (!status || status.card === 'missing' || status.cardUsedMB === 0) {
    return (
      <EmptyState
        illustration="noCard"
        title="No recording on the memory card"
        message="With a card in the camera, it records the whole day."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="sd"
      iconColor="accent"
      title={`${formatMegabytes(status.cardUsedMB)} of recordings`}
      message="They are kept on the camera’s memory card."
      action={action}
    />
  );
};

export const ReplayScreen = () => (
  <TabScreen title="Replay">
    {(camera) => <CardSummary cameraId={camera.id} />}
  </TabScreen>
);
