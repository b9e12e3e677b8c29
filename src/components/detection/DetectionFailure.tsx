import { View } from 'react-native';

import {
  dismissDetectionFailure,
  retryDetectionChange,
} from '@/actions/detection';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import {
  useDetectionFailure,
  useIsDetectionOutcomeUnknown,
} from '@/hooks/use-detection';
import { useIsOffline } from '@/hooks/use-is-offline';

interface DetectionFailureProps {
  cameraId: string;
}

export const DetectionFailure = ({ cameraId }: DetectionFailureProps) => {
  const reason = useDetectionFailure(cameraId);
  const isOutcomeUnknown = useIsDetectionOutcomeUnknown(cameraId);
  const isOffline = useIsOffline();
  if (reason === undefined) return null;
  return (
    <View className="mx-4 gap-2 border-t border-raised py-3">
      <InlineMessage
        title={
          isOutcomeUnknown
            ? 'Could not confirm the change'
            : 'The change did not go through'
        }
        advice={reason}
      />
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          variant="plain"
          size="small"
          className="flex-1"
          onPress={() => dismissDetectionFailure(cameraId)}
        />
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          className="flex-1"
          disabled={isOffline}
          onPress={() => retryDetectionChange(cameraId)}
        />
      </View>
    </View>
  );
};
