import { EventEmitter } from 'node:events';

import type { VideoSource, VideoViewProps } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

/** A player that decodes nothing. `@/testing/video` drives it through the `video` test ID. */
export class MockVideoPlayer {
  muted = false;
  playing = false;
  currentTime = 0;
  status = 'loading';

  private readonly emitter = new EventEmitter();

  constructor(readonly source: VideoSource) {}

  play = jest.fn(() => this.setPlaying(true));

  pause = jest.fn(() => this.setPlaying(false));

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, payload?: unknown) {
    this.emitter.emit(eventName, payload);
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export const useVideoPlayer = (
  source: VideoSource,
  setup?: (player: MockVideoPlayer) => void,
) => {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  });
  return player;
};

export const VideoView = (props: VideoViewProps) => (
  <View testID="video" {...props} />
);
