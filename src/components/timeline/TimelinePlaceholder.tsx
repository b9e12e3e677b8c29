import { Card } from '@/components/Card';
import { ErrorCard } from '@/components/ErrorCard';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useIsOffline } from '@/hooks/use-is-offline';

interface TimelinePlaceholderProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands for the timeline until its day's recordings have loaded. */
export const TimelinePlaceholder = ({
  error,
  onRetry,
}: TimelinePlaceholderProps) => {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <Card className="py-1">
        <Row
          icon="cloud-off-outline"
          iconColor="muted"
          title="This day needs a connection"
          subtitle="It loads once you are back online"
        />
      </Card>
    );
  }
  if (error)
    return (
      <ErrorCard
        title="This day could not be loaded"
        error={error}
        onRetry={onRetry}
      />
    );
  return <Skeleton className="h-48 rounded-card" />;
};
