import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MuteButton } from '@/components/player/MuteButton';
import { Text } from '@/components/Text';
import type { LivePlayback } from '@/hooks/use-live-playback';

interface CaptionedProps extends PropsWithChildren {
  caption: string;
}

const Captioned = ({ caption, children }: CaptionedProps) => (
  <View className="flex-1 items-center gap-1.5">
    {children}
    <Text aria-hidden variant="caption" color="muted" className="text-center">
      {caption}
    </Text>
  </View>
);

interface LiveControlsProps {
  playback: LivePlayback;
  onEnterFullScreen: () => void;
}

export const LiveControls = ({
  playback,
  onEnterFullScreen,
}: LiveControlsProps) => (
  <View className="grow flex-row items-center p-4">
    <Captioned caption={playback.isMuted ? 'Muted' : 'Sound on'}>
      <MuteButton
        isMuted={playback.isMuted}
        size="large"
        onPress={playback.toggleMute}
      />
    </Captioned>
    <Captioned caption="Full screen">
      <IconButton
        icon="fullscreen"
        label="Full screen"
        size="large"
        onPress={onEnterFullScreen}
      />
    </Captioned>
  </View>
);
