import { EmptyState } from '@/components/EmptyState';
import type { StreamRestriction } from '@/hooks/use-stream-restriction';

interface RestrictionStateProps {
  restriction: StreamRestriction;
}

/** Fills a screen with the reason why its camera cannot stream. */
export const RestrictionState = ({
  restriction: { cause, icon, title, message },
}: RestrictionStateProps) =>
  cause === 'camera-offline' ? (
    <EmptyState illustration="cameraOffline" title={title} message={message} />
  ) : (
    <EmptyState icon={icon} title={title} message={message} />
  );
