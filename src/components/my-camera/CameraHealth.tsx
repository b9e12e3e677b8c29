import { View } from 'react-native';

import { refreshCamera } from '@/actions/refresh';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useLoadState } from '@/hooks/use-load-state';
import type { Camera } from '@/stores/cameras.store';

import { BatteryCard } from './BatteryCard';
import { ConnectionCard } from './ConnectionCard';
import { DataCard } from './DataCard';
import { MemoryCard } from './MemoryCard';
import { PositionCard } from './PositionCard';
import { SignalCard } from './SignalCard';

interface CameraHealthProps {
  camera: Camera;
}

const CameraHealthSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading the camera’s status"
    className="gap-3"
  >
    <Skeleton className="h-[73px] rounded-card" />
    <View className="flex-row gap-3">
      <Skeleton className="h-[117px] flex-1 rounded-card" />
      <Skeleton className="h-[117px] flex-1 rounded-card" />
    </View>
    <Skeleton className="h-[149px] rounded-card" />
    <Skeleton className="h-52 rounded-card" />
  </View>
);

export const CameraHealth = ({ camera }: CameraHealthProps) => {
  const status = useCameraStatus(camera.id);
  const { isLoading, error } = useLoadState(camera.id, 'status');

  if (status === undefined) {
    if (isLoading || !error) return <CameraHealthSkeleton />;
    return (
      <ErrorState
        title="The status could not be loaded"
        error={error}
        onRetry={() => refreshCamera(camera.id)}
      />
    );
  }
  if (status === null) {
    return (
      <EmptyState
        illustration="cameraOffline"
        title="The camera has not connected yet"
        message="Switch it on, somewhere with a 4G signal. Its battery, card and data use will appear here."
      />
    );
  }

  return (
    <>
      <ConnectionCard camera={camera} status={status} />
      {!status.online && (
        <Text variant="small" color="muted" className="px-1">
          It reconnects by itself once it has sun and a 4G signal. The readings
          below are from its last report.
        </Text>
      )}
      <View className="flex-row gap-3">
        {typeof status.batteryPct === 'number' && (
          <BatteryCard
            percent={status.batteryPct}
            isCharging={status.charging ?? undefined}
          />
        )}
        <SignalCard signal={status.signal} />
      </View>
      <MemoryCard status={status} />
      <DataCard status={status} linkedAt={camera.linkedAt} />
      {camera.location && <PositionCard position={camera.location} />}
    </>
  );
};
