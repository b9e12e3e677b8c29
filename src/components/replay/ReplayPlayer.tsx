import { useState } from 'react';
import { View } from 'react-native';

import { resolveRelayUrl } from '@/api/client';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { StreamVideo } from '@/components/player/StreamVideo';
import type { FullScreen } from '@/hooks/use-full-screen';
import { usePassages } from '@/hooks/use-passages';
import type { ReplayPlayback } from '@/hooks/use-replay-playback';
import { isReplayActive } from '@/stores/replay.store';

import { ReplayControls } from './ReplayControls';
import { ReplayOverlay } from './ReplayOverlay';

interface ReplayPlayerProps {
  playback: ReplayPlayback;
  fullScreen: FullScreen;
}

/** Playback of a passage starts shortly before it, and its photo is then the poster. */
const POSTER_LOOKAHEAD_MS = 15_000;

interface ReplayPosterProps {
  cameraId: string;
  position: number | undefined;
  /** Between two streams, an earlier photo would pass for part of the recording. */
  isBetweenStreams: boolean;
}

/** The last photo taken by `position`, which also has that hour's light. */
const ReplayPoster = ({
  cameraId,
  position = Infinity,
  isBetweenStreams,
}: ReplayPosterProps) => {
  const passage = usePassages(cameraId).find(
    ({ at }) => Date.parse(at) <= position + POSTER_LOOKAHEAD_MS,
  );
  const isShown =
    passage && (!isBetweenStreams || Date.parse(passage.at) >= position);
  return (
    <View aria-hidden testID="poster" className="absolute inset-0 bg-surface">
      {isShown && (
        <PassagePhoto passage={passage} size="photo" className="flex-1" />
      )}
    </View>
  );
};

/** The replay picture with its states and controls, filling its parent. */
export const ReplayPlayer = ({ playback, fullScreen }: ReplayPlayerProps) => {
  const { cameraId, controller, stream, phase, position, isMuted } = playback;
  const [renderedUrl, setRenderedUrl] = useState<string>();
  const hasFrame = stream !== undefined && stream.streamUrl === renderedUrl;
  const coveringStream = hasFrame ? undefined : playback.previousStream;
  const streams = [stream, coveringStream].filter((item) => item !== undefined);
  const eventHandlers = {
    onFirstFrame: () => setRenderedUrl(stream?.streamUrl),
    onProgress: controller.handleProgress,
    onInterrupted: controller.pause,
    onEnd: controller.handleEnd,
    onError: controller.handlePlayerError,
  };

  return (
    <View className="flex-1 overflow-hidden bg-black">
      {streams.map((item) => {
        const isCurrent = item === stream;
        return (
          <StreamVideo
            key={item.streamUrl}
            cameraId={cameraId}
            uri={resolveRelayUrl(item.streamUrl)}
            isMuted={isMuted}
            isPaused={!isCurrent || phase === 'paused'}
            {...(isCurrent && eventHandlers)}
          />
        );
      })}
      {!hasFrame && !coveringStream && (
        <ReplayPoster
          cameraId={cameraId}
          position={position}
          isBetweenStreams={renderedUrl !== undefined && isReplayActive(phase)}
        />
      )}
      <ReplayOverlay playback={playback} />
      <ReplayControls playback={playback} fullScreen={fullScreen} />
    </View>
  );
};
