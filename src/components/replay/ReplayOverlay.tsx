import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { PlayerMessage } from '@/components/player/PlayerMessage';
import { PlayerSpinner } from '@/components/player/PlayerSpinner';
import { formatTime } from '@/helpers/time';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';

interface ReplayOverlayProps {
  playback: ReplayPlayback;
}

export const ReplayOverlay = ({
  playback: { restriction, phase, position, stream, error, controller },
}: ReplayOverlayProps) => {
  if (restriction) return <PlayerMessage {...restriction} />;

  switch (phase) {
    case 'idle':
    case 'playing':
      return null;
    case 'paused':
      if (stream || position === undefined) return null;
      // The picture is then a passage's photo, dimmed so that it does not pass for the recording.
      return (
        <View className="absolute inset-0 items-center justify-center bg-background/50">
          <Button
            label={`Watch from ${formatTime(position)}`}
            icon="play"
            size="pill"
            onPress={controller.play}
          />
        </View>
      );
    case 'loading':
    case 'buffering':
      return <PlayerSpinner label="Loading…" />;
    case 'ended':
      return (
        <PlayerMessage
          title="End of the recording"
          message="The memory card holds nothing later."
        />
      );
    case 'failed':
      return (
        <PlayerMessage
          title={error ? getErrorMessage(error) : 'The recording did not load'}
          action={{ label: 'Retry', icon: 'refresh', onPress: controller.play }}
        />
      );
  }
};
