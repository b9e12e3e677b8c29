import { IconButton } from '@/components/IconButton';
import { MuteButton } from '@/components/player/MuteButton';
import type { FullScreen } from '@/hooks/use-full-screen';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';

interface ReplayRailProps {
  playback: ReplayPlayback;
  fullScreen: FullScreen;
}

/** The controls left of the full-screen picture. */
export const ReplayRail = ({ playback, fullScreen }: ReplayRailProps) => (
  <>
    <IconButton
      icon="fullscreen-exit"
      label="Exit full screen"
      size="large"
      onPress={fullScreen.exitFullScreen}
    />
    <MuteButton
      isMuted={playback.isMuted}
      size="large"
      onPress={playback.toggleMute}
    />
  </>
);
