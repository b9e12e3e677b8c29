import { act, screen } from '@testing-library/react-native';

import type { MockVideoPlayer } from '../../__mocks__/expo-video';

/** The first view is the current one; a second is the paused view that it replaces. */
const getVideoView = () =>
  screen.getAllByTestId('video', { includeHiddenElements: true })[0]!;

export const getVideoPlayer = (): MockVideoPlayer =>
  getVideoView().props.player;

export const queryVideoView = () =>
  screen.queryByTestId('video', { includeHiddenElements: true });

const setPlayerStatus = (status: 'readyToPlay' | 'error'): void => {
  const player = getVideoPlayer();
  player.status = status;
  act(() => player.emit('statusChange', { status }));
};

export const advancePlayback = (seconds: number): void => {
  const player = getVideoPlayer();
  player.currentTime += seconds;
  act(() => player.emit('timeUpdate', { currentTime: player.currentTime }));
};

/** Does what a real player does between loading a stream and showing moving video. */
export const startPlayback = (): void => {
  setPlayerStatus('readyToPlay');
  act(() => getVideoView().props.onFirstFrameRender());
  advancePlayback(0);
  advancePlayback(0.25);
};
