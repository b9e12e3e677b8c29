import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useViewingMeter } from '@/hooks/use-viewing-meter';

interface StreamVideoProps {
  /** The camera whose data estimate the played time is added to. */
  cameraId: string;
  uri: string;
  isMuted: boolean;
  isPaused?: boolean;
  onFirstFrame?: () => void;
  /** Called only when the position has advanced. */
  onProgress?: (positionSeconds: number) => void;
  onError?: () => void;
  /** Called once the player has stopped after `isPaused` was set. */
  onPaused?: () => void;
  /** Called when the system has paused the player, as it does for a call. */
  onInterrupted?: () => void;
  onEnd?: () => void;
}

const PROGRESS_INTERVAL_SECONDS = 0.25;
const MAX_PLAYBACK_STEP_SECONDS = 2;
/** A player also stops when it buffers or ends, and reports that reason within this time. */
export const INTERRUPTION_DELAY_MS = 1000;
/** Whatever is buffered has crossed the camera's metered link, watched or not. */
const BUFFER_OPTIONS = {
  preferredForwardBufferDuration: 6,
  minBufferForPlayback: 1,
};

const setMuted = (player: VideoPlayer, isMuted: boolean) => {
  player.muted = isMuted;
};

/** Plays one HLS stream, filling its parent. Give it a new `key` for each stream. */
export const StreamVideo = ({
  cameraId,
  uri,
  isMuted,
  isPaused = false,
  onFirstFrame,
  onProgress,
  onError,
  onPaused,
  onInterrupted,
  onEnd,
}: StreamVideoProps) => {
  const player = useVideoPlayer({ uri, contentType: 'hls' }, (newPlayer) => {
    newPlayer.bufferOptions = BUFFER_OPTIONS;
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
  });
  const [isReady, setIsReady] = useState(false);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const addPlayedSeconds = useViewingMeter(cameraId);
  const lastPosition = useRef<number>(undefined);

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);

  useEffect(() => {
    if (isPaused) player.pause();
    else if (isReady) player.play();
  }, [player, isPaused, isReady]);

  useEffect(() => {
    if (isPaused && !isPlaying) onPaused?.();
  }, [isPaused, isPlaying, onPaused]);

  useEffect(() => {
    if (isPaused || isPlaying || !isReady) return;
    const timer = setTimeout(() => {
      if (!player.playing && player.status === 'readyToPlay') onInterrupted?.();
    }, INTERRUPTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [player, isPaused, isPlaying, isReady, onInterrupted]);

  useEventListener(player, 'playToEnd', () => onEnd?.());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setIsReady(true);
    if (status === 'error') onError?.();
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    const stepSeconds = currentTime - (lastPosition.current ?? currentTime);
    lastPosition.current = currentTime;
    if (!player.playing || stepSeconds === 0) return;
    // The position jumps on a seek, and on Android each time that the live window slides.
    const isJump = stepSeconds < 0 || stepSeconds > MAX_PLAYBACK_STEP_SECONDS;
    addPlayedSeconds(isJump ? PROGRESS_INTERVAL_SECONDS : stepSeconds);
    onProgress?.(currentTime);
  });

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // A surface view cannot be clipped to rounded corners or be covered by a sibling reliably on Android.
      surfaceType="textureView"
      playsInline
      onFirstFrameRender={onFirstFrame}
    />
  );
};

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
