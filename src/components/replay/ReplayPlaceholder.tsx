import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { CardState } from '@/api/types';
import { RestrictionState } from '@/components/camera/RestrictionState';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh } from '@/components/PullToRefresh';
import { Skeleton } from '@/components/Skeleton';
import type { RecordingsQuery } from '@/hooks/use-recordings';
import type { StreamRestriction } from '@/hooks/use-stream-restriction';

const NO_RECORDING_TITLE = 'No recording on the memory card';
const MY_CAMERA_ACTION = {
  label: 'Open My Camera',
  onPress: () => router.navigate('/my-camera'),
};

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
  if (card === 'missing') {
    const message = 'The card is missing. Insert one to record the whole day.';
    return (
      <EmptyState
        illustration="noCard"
        title={NO_RECORDING_TITLE}
        message={message}
        action={MY_CAMERA_ACTION}
      />
    );
  }
  if (card === 'error') {
    const message =
      'Take it out and put it back. If the error stays, replace the card.';
    return (
      <EmptyState
        illustration="noCard"
        title="The memory card cannot be read"
        message={message}
        action={MY_CAMERA_ACTION}
      />
    );
  }
  if (restriction) return <RestrictionState restriction={restriction} />;
  if (days?.length === 0) {
    const message =
      'The card is empty. What the camera records appears here within minutes.';
    return (
      <EmptyState
        illustration="noCard"
        title={NO_RECORDING_TITLE}
        message={message}
        action={MY_CAMERA_ACTION}
      />
    );
  }
  if (error)
    return (
      <ErrorState
        title="Recordings could not be loaded"
        message={getErrorMessage(error)}
        onRetry={retry}
      />
    );
  return <ReplaySkeleton />;
};

/** Replaces the player and the timeline while there is nothing to browse. */
export const ReplayPlaceholder = (props: ReplayPlaceholderProps) => (
  <ScrollView
    contentContainerClassName="grow px-4"
    refreshControl={<PullToRefresh cameraId={props.cameraId} />}
  >
    <PlaceholderContent {...props} />
  </ScrollView>
);
