import { IconButton } from '@/components/IconButton';
import { MuteButton } from '@/components/player/MuteButton';
import { Text } from '@/components/Text';
import { useLiveCountdown } from '@/hooks/use-live-countdown';
import type { LivePlayback } from '@/hooks/use-live-playback';

interface LiveRailProps {
  playback: LivePlayback;
  onExitFullScreen: () => void;
}

/** The controls left of the full-screen picture. */
export const LiveRail = ({ playback, onExitFullScreen }: LiveRailProps) => {
  const countdown = useLiveCountdown(playback);
  return (
    <>
      <IconButton
        icon="fullscreen-exit"
        label="Exit full screen"
        size="large"
        onPress={onExitFullScreen}
      />
      <MuteButton
        isMuted={playback.isMuted}
        disabled={playback.phase === 'paused'}
        size="large"
        onPress={playback.toggleMute}
      />
      <Text limitScale variant="small" color="muted" tabular className="py-4">
        {countdown}
      </Text>
    </>
  );
};
