import { refreshCamera } from '@/actions/refresh';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorCard } from '@/components/ErrorCard';
import { ErrorState } from '@/components/ErrorState';
import { Row } from '@/components/Row';
import { useHasSyncedPassages } from '@/hooks/use-has-synced-passages';
import { useLoadState } from '@/hooks/use-load-state';

import { PassageSkeletons } from './PassageSkeletons';

const EMPTY_TITLE = 'No passages in the last 14 days';
const EMPTY_MESSAGE =
  'When something passes the camera, its photo appears here.';
const ERROR_TITLE = 'Passages could not be loaded';

interface NoPassagesProps {
  cameraId: string;
  /** One card, for Home. */
  compact?: boolean;
}

/** Replaces a list with no rows: loading, failed or empty. */
export const NoPassages = ({ cameraId, compact = false }: NoPassagesProps) => {
  const loadState = useLoadState(cameraId, 'passages');
  // After one complete sync the empty list is true, whatever becomes of later refreshes.
  const hasSynced = useHasSyncedPassages(cameraId);
  const isLoading = !hasSynced && loadState.isLoading;
  const error = hasSynced ? undefined : loadState.error;
  const retryLoad = () => refreshCamera(cameraId);

  if (isLoading) return <PassageSkeletons compact={compact} />;
  if (compact && error)
    return <ErrorCard title={ERROR_TITLE} error={error} onRetry={retryLoad} />;
  if (compact) {
    return (
      <Card className="py-1">
        <Row
          icon="weather-night"
          iconColor="muted"
          title={EMPTY_TITLE}
          subtitle={EMPTY_MESSAGE}
        />
      </Card>
    );
  }
  if (error)
    return <ErrorState title={ERROR_TITLE} error={error} onRetry={retryLoad} />;
  return (
    <EmptyState
      illustration="emptyPassages"
      title={EMPTY_TITLE}
      message={EMPTY_MESSAGE}
    />
  );
};
