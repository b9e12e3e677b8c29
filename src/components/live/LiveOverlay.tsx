import { getErrorMessage } from '@/api/errors';
import { PlayerMessage } from '@/components/player/PlayerMessage';
import { PlayerSpinner } from '@/components/player/PlayerSpinner';
import type { LivePlayback } from '@/hooks/use-live-playback';

interface LiveOverlayProps {
  playback: LivePlayback;
}

export const LiveOverlay = ({
  playback: { restriction, phase, error, controller },
}: LiveOverlayProps) => {
  if (restriction) return <PlayerMessage {...restriction} />;

  switch (phase) {
    case 'playing':
    case 'paused':
    case 'resuming':
      return null;
    case 'idle':
    case 'connecting':
      return <PlayerSpinner label="Connecting…" />;
    case 'suspended':
    case 'reconnecting':
      return <PlayerSpinner label="Reconnecting…" />;
    case 'interrupted':
    case 'expired':
      return (
        <PlayerMessage
          title="Live view paused"
          action={{ label: 'Resume', icon: 'play', onPress: controller.start }}
        />
      );
    case 'failed':
      return (
        <PlayerMessage
          title="No live picture"
          message={
            error
              ? getErrorMessage(error)
              : 'The camera’s 4G signal may be weak.'
          }
          action={{
            label: 'Retry',
            icon: 'refresh',
            onPress: controller.start,
          }}
        />
      );
  }
};
