import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MuteButton } from '@/components/player/MuteButton';
import { LevelMeter } from '@/components/talk/LevelMeter';
import { TalkButton } from '@/components/talk/TalkButton';
import { TalkCaption } from '@/components/talk/TalkCaption';
import { Text } from '@/components/Text';
import type { LivePlayback } from '@/hooks/use-live-playback';
import { useIsShortWindow } from '@/hooks/use-screen-space';
import type { Talk } from '@/hooks/use-talk';

interface CaptionedControlProps extends PropsWithChildren {
  caption: string;
}

const CaptionedControl = ({ caption, children }: CaptionedControlProps) => (
  <View className="flex-1 items-center gap-1.5">
    {children}
    <Text
      aria-hidden
      limitScale
      variant="caption"
      color="muted"
      className="text-center"
    >
      {caption}
    </Text>
  </View>
);

interface LiveControlsProps {
  playback: LivePlayback;
  talk: Talk;
  onEnterFullScreen: () => void;
}

export const LiveControls = ({
  playback,
  talk,
  onEnterFullScreen,
}: LiveControlsProps) => {
  const isCompact = useIsShortWindow();
  // On iOS, a change of mute resets the audio session, which would end the capture.
  const isTalking = playback.phase === 'paused';
  const isSilent = playback.isMuted || isTalking;
  return (
    <View
      className={`grow justify-center px-3 ${isCompact ? 'gap-4 py-2' : 'gap-7 pb-16 pt-4'}`}
    >
      <LevelMeter store={talk.store} />
      <View className="flex-row items-center">
        <CaptionedControl caption={isSilent ? 'Muted' : 'Sound on'}>
          <MuteButton
            isMuted={isSilent}
            size="large"
            disabled={isTalking}
            onPress={playback.toggleMute}
          />
        </CaptionedControl>
        <TalkButton talk={talk} size={isCompact ? 100 : 128} />
        <CaptionedControl caption="Full screen">
          <IconButton
            icon="fullscreen"
            label="Full screen"
            size="large"
            onPress={onEnterFullScreen}
          />
        </CaptionedControl>
      </View>
      <TalkCaption state={talk.state} />
    </View>
  );
};
