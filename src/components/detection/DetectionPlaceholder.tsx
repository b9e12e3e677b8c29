import { refreshCamera } from '@/actions/refresh';
import { ErrorCard } from '@/components/ErrorCard';
import { Skeleton } from '@/components/Skeleton';
import { useLoadState } from '@/hooks/use-load-state';

interface DetectionPlaceholderProps {
  cameraId: string;
  showLevel: boolean;
}

/** Stands for the detection card until its settings have loaded once. */
export const DetectionPlaceholder = ({
  cameraId,
  showLevel,
}: DetectionPlaceholderProps) => {
  const { error } = useLoadState(cameraId, 'detection');
  if (error)
    return (
      <ErrorCard
        title="Detection could not be loaded"
        error={error}
        onRetry={() => refreshCamera(cameraId)}
      />
    );
  return (
    <Skeleton
      className={`rounded-card ${showLevel ? 'h-[198px]' : 'h-[72px]'}`}
    />
  );
};
