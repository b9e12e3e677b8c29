import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { goBack } from '@/hooks/navigation';
import type { PassageLookup } from '@/hooks/use-passage';

interface PassagePlaceholderProps {
  lookup: PassageLookup;
  isCameraLinked: boolean;
}

const BACK_ACTION = { label: 'Go back', onPress: goBack };

/** What Passage Detail shows while it has no passage. */
export const PassagePlaceholder = ({
  lookup,
  isCameraLinked,
}: PassagePlaceholderProps) => {
  if (!isCameraLinked) {
    return (
      <EmptyState
        icon="link-variant-off"
        title="This camera is no longer linked"
        message="Add it again with its activation code to see its passages."
        action={BACK_ACTION}
      />
    );
  }

  switch (lookup.state) {
    case 'missing':
      return (
        <EmptyState
          illustration="emptyPassages"
          title="This passage is no longer available"
          message="Passages are kept for 14 days."
          action={BACK_ACTION}
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="The passage could not be loaded"
          error={lookup.error}
          onRetry={lookup.retry}
        />
      );
    default:
      return (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the passage"
          className="gap-2.5"
        >
          <Skeleton className="-mx-4 mb-2.5 aspect-video" />
          <Skeleton className="h-7 w-24 rounded-full" />
          <Skeleton className="h-16 rounded-thumbnail" />
          <Skeleton className="h-5 w-40 rounded-full" />
        </View>
      );
  }
};
