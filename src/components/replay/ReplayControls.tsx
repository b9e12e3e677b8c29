import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { MuteButton } from '@/components/player/MuteButton';
import { colors } from '@/helpers/theme';
import type { FullScreen } from '@/hooks/use-full-screen';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';

import { PlayPauseButton } from './PlayPauseButton';
import { SeekBar } from './SeekBar';

interface ReplayControlsProps {
  playback: ReplayPlayback;
  fullScreen: FullScreen;
}

const SCRIM_COLORS = [
  `${colors.background}00`,
  `${colors.background}d9`,
] as const;

/** The bar along the bottom of the picture. In full screen its buttons move to the rails. */
export const ReplayControls = ({
  playback,
  fullScreen: { isFullScreen, enterFullScreen },
}: ReplayControlsProps) => {
  const { position, restriction, controller, isMuted, toggleMute } = playback;
  const insets = useSafeAreaInsets();
  if (position === undefined || restriction) return null;

  return (
    <View
      className={`absolute inset-x-0 bottom-0 flex-row items-center ${isFullScreen ? 'px-4' : 'px-1'}`}
      style={{ paddingBottom: isFullScreen ? insets.bottom : 0 }}
    >
      <View className="absolute inset-x-0 -top-6 bottom-0 pointer-events-none">
        <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      </View>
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
