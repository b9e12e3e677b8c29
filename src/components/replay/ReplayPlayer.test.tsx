import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { INTERRUPTION_DELAY_MS } from '@/components/player/StreamVideo';
import { useFullScreen } from '@/hooks/use-full-screen';
import { useReplayPlayback } from '@/hooks/use-replay-playback';
import { useConnectionStore } from '@/stores/connection.store';
import { flushPromises } from '@/testing/app';
import { CAMERA_ID } from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import { buildErrorReply, mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { REPLAY_ROUTE, serveReplay } from '@/testing/replay';
import { useIsFocused } from '@/testing/router';
import { seedCamera } from '@/testing/stores';
import {
  advancePlayback,
  getVideoPlayer,
  queryVideoView,
  startPlayback,
} from '@/testing/video';

import { ReplayPlayer } from './ReplayPlayer';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.useFakeTimers();

const getLocalTime = (clock) => new Date(`2027-01-08T${clock}`).toISOString();
const RECORDINGS = [[getLocalTime('08:00:00'), getLocalTime('10:00:00')]];

const Player = () => {
  const playback = useReplayPlayback(CAMERA_ID);
  const { cue } = playback.controller;
  useEffect(() => cue(Date.parse(getLocalTime('09:30:00'))), [cue]);
  return <ReplayPlayer playback={playback} fullScreen={useFullScreen()} />;
};

let relay;
const getRequestedTimes = () =>
  relay.getRequests(REPLAY_ROUTE).map(({ data }) => data.at);

beforeEach(async () => {
  relay = mockRelay();
  serveReplay(relay, RECORDINGS);
  useIsFocused.mockReturnValue(true);
  seedCamera();
  await renderScreen(<Player />);
});

test('fetches nothing until the owner asks', () => {
  expect(relay.requests).toEqual([]);
});

test('offers Retry after a failure', async () => {
  relay.on(REPLAY_ROUTE, buildErrorReply(504, 'camera_unreachable'));
  await pressButton('Play');
  expect(screen.getByText('The camera is not answering')).toBeOnTheScreen();

  serveReplay(relay, RECORDINGS);
  await pressButton('Retry');
  expect(queryVideoView()).not.toBeNull();
});

describe('while playing', () => {
  /** The bar is 114 points wide, of which the thumb travels 100. */
  const dragSeekBar = async (finalState) => {
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: 114 } },
    });
    await advanceTime();
    await act(async () => {
      fireGestureHandler(getByGestureTestId('seek-drag'), [
        { state: State.BEGAN, x: 57 },
        { state: State.ACTIVE, x: 62 },
        { state: State.ACTIVE, x: 70 },
        { state: finalState, x: 82 },
      ]);
      await flushPromises();
    });
  };

  beforeEach(async () => {
    await pressButton('Watch from 09:30');
    startPlayback();
  });

  test('shows the wall-clock time', () => {
    advancePlayback(1);
    expect(screen.getByTestId('replay-clock')).toHaveTextContent('09:30:01');
  });

  test('pauses and resumes', async () => {
    await pressButton('Pause');
    expect(getVideoPlayer().playing).toBe(false);
    await pressButton('Play');
    expect(getVideoPlayer().playing).toBe(true);
  });

  test('stays paused after the system pauses the player', async () => {
    act(() => getVideoPlayer().pause());
    await advanceTime(INTERRUPTION_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('does not pause for a player that stops to buffer', async () => {
    getVideoPlayer().status = 'loading';
    act(() => getVideoPlayer().pause());
    await advanceTime(INTERRUPTION_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('mutes', async () => {
    await pressButton('Mute');
    expect(getVideoPlayer().muted).toBe(true);
  });

  test('seeks once, where a drag is released', async () => {
    await dragSeekBar(State.END);
    expect(getRequestedTimes()).toEqual([
      getLocalTime('09:30:00'),
      getLocalTime('09:45:00'),
    ]);
  });

  test('does not seek for a cancelled drag', async () => {
    await dragSeekBar(State.CANCELLED);
    expect(getRequestedTimes()).toHaveLength(1);
  });

  test('lets a screen reader step back 30 seconds', async () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();
    expect(getRequestedTimes().at(-1)).toBe(getLocalTime('09:29:30'));
  });

  describe('at the end of a recording that another follows', () => {
    const getPlayers = () =>
      screen
        .getAllByTestId('video', { includeHiddenElements: true })
        .map(({ props }) => props.player);
    let endedPlayer;

    beforeEach(async () => {
      serveReplay(relay, [
        [getLocalTime('11:00:00'), getLocalTime('12:00:00')],
      ]);
      endedPlayer = getVideoPlayer();
      act(() => endedPlayer.emit('playToEnd'));
      await advanceTime();
    });

    test('keeps the last frame on top while the next one loads', () => {
      expect(getPlayers().indexOf(endedPlayer)).toBe(1);
    });

    test('releases the ended player once the next one has a frame', () => {
      startPlayback();
      expect(getPlayers()).not.toContain(endedPlayer);
    });
  });

  test('says when the recording has ended', async () => {
    act(() => getVideoPlayer().emit('playToEnd'));
    await advanceTime();
    expect(screen.getByText('End of the recording')).toBeOnTheScreen();
  });

  test('stops when the screen is hidden, and does not restart by itself', async () => {
    for (const isFocused of [false, true]) {
      useIsFocused.mockReturnValue(isFocused);
      screen.rerender(<Player />);
      await advanceTime();
    }
    expect(queryVideoView()).toBeNull();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('stops and says why when the phone goes offline', async () => {
    act(() => useConnectionStore.setState({ hasNetwork: false }));
    expect(screen.getByText('This phone is offline')).toBeOnTheScreen();
    expect(queryVideoView()).toBeNull();
  });
});
