import { act, renderRouter, screen } from 'expo-router/testing-library';

import { STALL_TIMEOUT_MS } from '@/actions/live';
import { INTERRUPTION_DELAY_MS } from '@/components/player/StreamVideo';
import { useConnectionStore } from '@/stores/connection.store';
import { useFullScreenStore } from '@/stores/full-screen.store';
import { viewingStore } from '@/stores/viewing.store';
import { buildStatus, CAMERA_ID } from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import {
  getDeleteRoute,
  grantLiveSessions,
  LIVE_ROUTE,
  SESSION_DURATION_MS,
} from '@/testing/live';
import { buildErrorReply, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';
import {
  advancePlayback,
  getVideoPlayer,
  queryVideoView,
  startPlayback,
} from '@/testing/video';

import { LiveScreen } from './LiveScreen';

let relay;

const openLive = async (seed = {}, query = '') => {
  seedCamera(seed);
  renderRouter(
    { index: () => null, 'live/[cameraId]': LiveScreen },
    { initialUrl: `/live/${CAMERA_ID}${query}` },
  );
  await advanceTime();
};

const queryPoster = () =>
  screen.queryByTestId('poster', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 17, 48) });
  relay = mockRelay();
  grantLiveSessions(relay);
});

test('keeps the last photo up until the first frame', async () => {
  await openLive();
  expect(queryPoster()).not.toBeNull();
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();

  startPlayback();

  expect(queryPoster()).toBeNull();
});

test('plays the session’s stream with sound', async () => {
  await openLive();

  startPlayback();

  expect(getVideoPlayer()).toMatchObject({
    source: {
      uri: `https://relay.test/cameras/${CAMERA_ID}/live/session-1/index.m3u8`,
    },
    playing: true,
    muted: false,
  });
  expect(screen.getByText('LIVE')).toBeOnTheScreen();
});

test('replaces "LIVE" when the position stops advancing', async () => {
  await openLive();
  startPlayback();

  await advanceTime(STALL_TIMEOUT_MS - 1);
  advancePlayback(0);
  await advanceTime(1);

  expect(screen.queryByText('LIVE')).toBeNull();
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('adds the time played to the data estimate, whatever jumps the position makes', async () => {
  await openLive();
  startPlayback();
  [0.25, 0.25, -0.75, 0.25, 60].forEach(advancePlayback);

  await pressButton('Close live view');

  expect(viewingStore.getValue(CAMERA_ID)).toEqual({ '2027-01-10': 1.5 });
});

test('ends the session and offers Resume after the system pauses the player', async () => {
  await openLive();
  startPlayback();

  act(() => getVideoPlayer().pause());
  await advanceTime(INTERRUPTION_DELAY_MS);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(relay.getRequests(getDeleteRoute('session-1'))).toHaveLength(1);
});

test('mutes the player', async () => {
  await openLive();

  await pressButton('Mute');

  expect(getVideoPlayer().muted).toBe(true);
});

test('keeps the same player in full screen', async () => {
  await openLive();
  const player = getVideoPlayer();

  await pressButton('Full screen');

  expect(useFullScreenStore.getState().isFullScreen).toBe(true);
  expect(getVideoPlayer()).toBe(player);
});

test('closes on leaving full screen when it was opened in full screen', async () => {
  await openLive({}, '?layout=full-screen');

  await pressButton('Exit full screen');

  expect(screen).toHavePathname('/');
  expect(useFullScreenStore.getState().isFullScreen).toBe(false);
});

test('ends the session on leaving', async () => {
  await openLive();

  await pressButton('Close live view');

  expect(relay.getRequests(getDeleteRoute('session-1'))).toHaveLength(1);
});

test('retries after the camera did not answer', async () => {
  relay.on(LIVE_ROUTE, buildErrorReply(504, 'camera_unreachable'));
  await openLive();
  expect(screen.getByText('The camera is not answering')).toBeOnTheScreen();
  grantLiveSessions(relay);

  await pressButton('Retry');

  expect(queryVideoView()).not.toBeNull();
});

test('asks "Continue?" after five minutes, and then opens a new session', async () => {
  await openLive();
  startPlayback();
  for (
    let elapsedMs = 0;
    elapsedMs < SESSION_DURATION_MS;
    elapsedMs += 20_000
  ) {
    startPlayback();
    await advanceTime(20_000);
  }
  expect(screen.getByText('Continue?')).toBeOnTheScreen();
  expect(queryVideoView()).toBeNull();

  await pressButton('Continue watching');

  expect(screen.getByText('5:00 left')).toBeOnTheScreen();
  expect(queryVideoView()).not.toBeNull();
});

test('gives an offline camera no player', async () => {
  const stateSince = new Date(2027, 0, 10, 17, 23).toISOString();

  await openLive({ status: buildStatus({ online: false, stateSince }) });

  expect(screen.getByText('Camera offline since 17:23')).toBeOnTheScreen();
  expect(queryVideoView()).toBeNull();
  expect(relay.getRequests(LIVE_ROUTE)).toHaveLength(0);
});

test('starts once an offline phone is back online', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await openLive();
  expect(screen.getByText('This phone is offline')).toBeOnTheScreen();

  act(() => useConnectionStore.setState({ hasNetwork: true }));
  await advanceTime();

  expect(queryVideoView()).not.toBeNull();
});
