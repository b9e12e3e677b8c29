import type { PropsWithChildren } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { resolveRelayUrl } from '@/api/client';
import { PassagePhoto } from '@/components/passages/PassagePhoto';
import { StreamVideo } from '@/components/player/StreamVideo';
import { StatusBadge } from '@/components/StatusBadge';
import type { LivePlayback } from '@/hooks/use-live-playback';
import { usePassages } from '@/hooks/use-passages';

import { LiveOverlay } from './LiveOverlay';

interface LivePlayerProps extends PropsWithChildren {
  playback: LivePlayback;
  /** Shown beside "LIVE" where no header names the camera. */
  label?: string;
}

/** The live picture with all of its states, filling its parent. `children` are controls laid over it. */
export const LivePlayer = ({ playback, label, children }: LivePlayerProps) => {
  const { cameraId, controller, session, phase, isMuted } = playback;
  const [lastPassage] = usePassages(cameraId);
  const [renderedSessionId, setRenderedSessionId] = useState<string>();
  const hasFrame = session !== undefined && session.id === renderedSessionId;

  return (
    <View className="flex-1 overflow-hidden bg-black">
      {session && (
        <StreamVideo
          key={session.id}
          cameraId={cameraId}
          uri={resolveRelayUrl(session.streamUrl)}
          isMuted={isMuted}
          onFirstFrame={() => setRenderedSessionId(session.id)}
          onProgress={controller.handleProgress}
          onError={controller.handlePlayerError}
        />
      )}
      {!hasFrame && (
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
      <LiveOverlay playback={playback} />
      <View className="absolute inset-x-3 top-3 flex-row gap-1.5">
        {phase === 'playing' && <StatusBadge label="LIVE" dotColor="live" />}
        {label !== undefined && (
          <StatusBadge label={label} className="shrink" />
        )}
      </View>
      {children}
    </View>
  );
};
