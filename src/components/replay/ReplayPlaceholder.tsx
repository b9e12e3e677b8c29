import { router } from 'expo-router';
import { View } from 'react-native';

import type { CardState } from '@/api/types';
import { RestrictionState } from '@/components/camera/RestrictionState';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import type { RecordingsQuery } from '@/hooks/use-recordings';
import type { StreamRestriction } from '@/hooks/use-stream-restriction';

const NO_RECORDING_TITLE = 'No recording on the memory card';

const EmptyCardState = (props: Pick<EmptyStateProps, 'title' | 'message'>) => (
  <EmptyState
    illustration="noCard"
    action={{
      label: 'Open My Camera',
      onPress: () => router.navigate('/my-camera'),
    }}
    {...props}
  />
);

interface ReplayPlaceholderProps {
  cameraId: string;
  card: CardState | undefined;
  restriction: StreamRestriction | undefined;
  daysQuery: RecordingsQuery<string[]>;
}

const ReplaySkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading recordings"
    className="gap-3"
  >
    <Skeleton className="-mx-4 aspect-video" />
    <Skeleton className="h-[58px] rounded-button" />
    <Skeleton className="h-48 rounded-card" />
  </View>
);

const PlaceholderContent = ({
  card,
  restriction,
  daysQuery: { data: days, error, retry },
}: ReplayPlaceholderProps) => {
  if (card === 'missing')
    return (
      <EmptyCardState
        title={NO_RECORDING_TITLE}
        message="The card is missing. Insert one to record the whole day."
      />
    );
  if (card === 'error')
    return (
      <EmptyCardState
        title="The memory card cannot be read"
        message="Take it out and put it back. If the error stays, replace the card."
      />
    );
  if (restriction) return <RestrictionState restriction={restriction} />;
  if (days?.length === 0)
    return (
      <EmptyCardState
        title={NO_RECORDING_TITLE}
        message="The card is empty. What the camera records appears here within minutes."
      />
    );
  if (error)
    return (
      <ErrorState
        title="Recordings could not be loaded"
        error={error}
        onRetry={retry}
      />
    );
  return <ReplaySkeleton />;
};

/** Replaces the player and the timeline while there is nothing to browse. */
export const ReplayPlaceholder = (props: ReplayPlaceholderProps) => (
  <ScrollContent refreshControl={<PullToRefresh cameraId={props.cameraId} />}>
    <PlaceholderContent {...props} />
  </ScrollContent>
);
