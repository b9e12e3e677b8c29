import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MuteButton } from '@/components/player/MuteButton';
import { Scrim } from '@/components/Scrim';
import type { FullScreen } from '@/hooks/use-full-screen';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';

import { PlayPauseButton } from './PlayPauseButton';
import { SeekBar } from './SeekBar';

interface ReplayControlsProps {
  playback: ReplayPlayback;
  fullScreen: FullScreen;
}

/** The bar along the bottom of the picture. In full screen its buttons move to the rails. */
export const ReplayControls = ({
  playback,
  fullScreen: { isFullScreen, enterFullScreen },
}: ReplayControlsProps) => {
  const { position, restriction, controller, isMuted, toggleMute } = playback;
  if (position === undefined || restriction) return null;

  return (
    <View
      className={`absolute inset-x-0 bottom-0 flex-row items-center ${isFullScreen ? 'px-4' : 'px-1'}`}
    >
      <Scrim className="-top-6 bottom-0 opacity-85" />
      {!isFullScreen && <PlayPauseButton playback={playback} variant="plain" />}
      <SeekBar position={position} onSeek={controller.playFrom} />
      {!isFullScreen && (
        <>
          <MuteButton isMuted={isMuted} variant="plain" onPress={toggleMute} />
          <IconButton
            icon="fullscreen"
            label="Full screen"
            variant="plain"
            onPress={enterFullScreen}
          />
        </>
      )}
    </View>
  );
};
