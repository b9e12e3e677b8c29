import { useState } from 'react';
import { View } from 'react-native';

import { resolveRelayUrl } from '@/api/client';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { StreamVideo } from '@/components/player/StreamVideo';
import type { LivePlayback } from '@/hooks/use-live-playback';
import { usePassages } from '@/hooks/use-passages';

interface LiveVideoProps {
  playback: LivePlayback;
}

/**
 * The video of one session. Until a player has its first frame, it is covered by
 * the last photo or, after a pause, by the paused player that it replaces.
 */
export const LiveVideo = ({
  playback: { cameraId, controller, session, phase, playerIndex, isMuted },
}: LiveVideoProps) => {
  const [lastPassage] = usePassages(cameraId);
  const [renderedIndex, setRenderedIndex] = useState<number>();
  const indexes = [...new Set([playerIndex, renderedIndex ?? playerIndex])];
  const eventHandlers = {
    onFirstFrame: () => setRenderedIndex(playerIndex),
    onProgress: controller.handleProgress,
    onError: controller.handlePlayerError,
    onInterrupted: controller.handleInterruption,
    onPaused: controller.handlePaused,
  };

  return (
    <>
      {session &&
        indexes.map((index) => {
          const isCurrent = index === playerIndex;
          return (
            <StreamVideo
              key={index}
              cameraId={cameraId}
              uri={resolveRelayUrl(session.streamUrl)}
              isMuted={isMuted}
              isPaused={!isCurrent || phase === 'paused'}
              {...(isCurrent && eventHandlers)}
            />
          );
        })}
      {renderedIndex === undefined && (
        <View
          aria-hidden
          testID="poster"
          className="absolute inset-0 bg-surface"
        >
          {lastPassage && (
            <PassagePhoto
              passage={lastPassage}
              size="photo"
              className="flex-1"
            />
          )}
        </View>
      )}
    </>
  );
};
