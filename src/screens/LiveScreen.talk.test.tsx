import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { AppState, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LAST_CHUNK_TIMEOUT_MS } from '@/actions/talk';
import { getDeviceServices } from '@/services/device.service';
import { openSocket } from '@/services/socket.service';
import { useConnectionStore } from '@/stores/connection.store';
import { hideToast, useToastStore } from '@/stores/toast.store';
import { CAMERA_ID } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { grantLiveSessions, LIVE_ROUTE } from '@/testing/live';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { getFakeSocket } from '@/testing/sockets';
import { seedCamera } from '@/testing/stores';
import { getVideoPlayer, startPlayback } from '@/testing/video';

import { LiveScreen } from './LiveScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));

const stopCapture = jest.fn();
let microphone;
let relay;
let socket;

const openLive = async () => {
  await renderScreen(<LiveScreen />);
  await advanceTime();
  startPlayback();
};

// `fireGestureHandler` always completes a gesture, so it cannot hold one.
const holdButton = () =>
  act(async () => getByGestureTestId('talk-hold').handlers.onStart());
const liftFinger = () =>
  act(async () => getByGestureTestId('talk-hold').handlers.onFinalize());
const waitForLastChunk = () => advanceTime(LAST_CHUNK_TIMEOUT_MS);
const releaseButton = async () => {
  await liftFinger();
  await waitForLastChunk();
};

const captureChunk = (amplitude = 1000) => {
  const samples = new Int16Array(1600).fill(amplitude).buffer;
  act(() =>
    microphone.startCapture.mock.lastCall[0]({ samples, sampleRate: 16_000 }),
  );
  return samples;
};

const answerTalkRequest = (answer) =>
  act(async () => socket.emit.mock.calls[0][2](answer));
const getToastMessage = () => useToastStore.getState().toast?.message;

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  seedCamera();
  useLocalSearchParams.mockReturnValue({ cameraId: CAMERA_ID });
  relay = mockRelay();
  grantLiveSessions(relay);
  openSocket(CAMERA_ID, 'token');
  socket = getFakeSocket(CAMERA_ID);
  socket.acceptConnection();
  microphone = getDeviceServices().microphone;
  microphone.startCapture.mockResolvedValue(stopCapture);
});

describe('while the button is held', () => {
  beforeEach(async () => {
    await openLive();
    await holdButton();
  });

  test('sends every chunk in order, also those captured before the grant', async () => {
    const earlyChunks = [captureChunk(1), captureChunk(2)];
    await answerTalkRequest({ granted: true });
    const chunks = [...earlyChunks, captureChunk(3)];

    await releaseButton();

    expect(socket.emit.mock.calls).toEqual([
      [
        'talk:start',
        { sessionId: 'session-1', sampleRate: 16_000 },
        expect.any(Function),
      ],
      ...chunks.map((chunk) => ['talk:audio', chunk]),
      ['talk:stop'],
    ]);
  });

  test('sends the chunk that was being captured at the release, and no later one', async () => {
    await liftFinger();

    const lastChunk = captureChunk(1);
    captureChunk(2);
    await waitForLastChunk();

    expect(socket.emit.mock.calls.slice(1)).toEqual([
      ['talk:audio', lastChunk],
      ['talk:stop'],
    ]);
  });

  test('waits for the pause before it opens the microphone on iOS only', () => {
    const [pauseOrder] = getVideoPlayer().pause.mock.invocationCallOrder;
    const [captureOrder] = microphone.startCapture.mock.invocationCallOrder;

    expect(pauseOrder < captureOrder).toBe(Platform.OS === 'ios');
  });

  test('pauses the player', () => {
    expect(getVideoPlayer().playing).toBe(false);
    expect(screen.getByText('Speaking…')).toBeOnTheScreen();
    expect(screen.queryByText('LIVE')).toBeNull();
  });

  test('draws a louder chunk as a taller bar', () => {
    const getNewestBar = () =>
      screen.getAllByTestId('level-bar', { includeHiddenElements: true }).at(-1)
        .props.style.height;
    captureChunk(0);
    const silentHeight = getNewestBar();

    captureChunk(20_000);

    expect(getNewestBar()).toBeGreaterThan(silentHeight);
  });

  test('does not take a long utterance for a stall', async () => {
    await advanceTime(59_000);

    expect(screen.getByText('Speaking…')).toBeOnTheScreen();
    expect(relay.getRequests(LIVE_ROUTE)).toHaveLength(1);
  });

  test('resumes on release with a new player of the same stream', async () => {
    const pausedPlayer = getVideoPlayer();

    await releaseButton();
    startPlayback();

    expect(getVideoPlayer()).not.toBe(pausedPlayer);
    expect(getVideoPlayer().source).toEqual(pausedPlayer.source);
    expect(screen.getByText('LIVE')).toBeOnTheScreen();
  });

  test.each([
    ['a release', releaseButton],
    ['leaving the screen', () => act(async () => screen.unmount())],
    [
      'the end of the session',
      () => act(async () => useConnectionStore.setState({ hasNetwork: false })),
    ],
    [
      'the one-minute limit',
      () =>
        act(async () =>
          socket.receiveEvent('talk:ended', { reason: 'time_limit' }),
        ),
    ],
    [
      'leaving the app',
      () =>
        act(async () =>
          AppState.addEventListener.mock.calls.forEach(([, listener]) =>
            listener('inactive'),
          ),
        ),
    ],
  ])('closes the microphone on %s', async (_, interrupt) => {
    await interrupt();

    expect(stopCapture).toHaveBeenCalledTimes(1);
  });

  test('tells a second speaker, and closes the microphone', async () => {
    captureChunk();

    await answerTalkRequest({ granted: false, reason: 'busy' });

    expect(getToastMessage()).toBe('Someone is already speaking');
    expect(stopCapture).toHaveBeenCalledTimes(1);
  });

  test('says so when the camera drops out', async () => {
    await act(async () =>
      socket.receiveEvent('talk:ended', { reason: 'camera_unreachable' }),
    );

    expect(getToastMessage()).toBe('Your voice did not reach the camera');
  });

  test('queues no audio on a disconnected socket', async () => {
    await act(async () => socket.disconnect());
    captureChunk();

    expect(socket.emit).not.toHaveBeenCalled();
    expect(getToastMessage()).toBe('Your voice did not reach the camera');
  });
});

test('closes a microphone that opens after the release', async () => {
  let resolveCapture;
  microphone.startCapture.mockReturnValue(
    new Promise((resolve) => (resolveCapture = resolve)),
  );
  await openLive();
  await holdButton();
  await releaseButton();

  await act(async () => resolveCapture(stopCapture));

  expect(stopCapture).toHaveBeenCalledTimes(1);
});

test('says so when the microphone cannot be opened', async () => {
  microphone.startCapture.mockRejectedValue(new Error('Input is in use'));
  await openLive();

  await holdButton();

  expect(getToastMessage()).toBe('The microphone is not available');
});

test('asks for the microphone on first use, without opening it', async () => {
  microphone.getPermission.mockResolvedValue('undetermined');
  await openLive();
  expect(microphone.requestPermission).not.toHaveBeenCalled();

  await holdButton();

  expect(microphone.requestPermission).toHaveBeenCalledTimes(1);
  expect(microphone.startCapture).not.toHaveBeenCalled();
});

test('asks once more after a lapsed grant, and is disabled by a refusal', async () => {
  microphone.getPermission.mockResolvedValue('denied');
  microphone.requestPermission.mockResolvedValue('denied');
  await openLive();
  expect(screen.getByRole('button', { name: 'Hold to speak' })).toBeEnabled();

  await holdButton();

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

test('disables the button when access is denied, with a hint that opens the settings', async () => {
  microphone.getPermission.mockResolvedValue('blocked');
  await openLive();

  fireEvent.press(screen.getByRole('button', { name: /Open settings/ }));

  expect(screen.getByRole('button', { name: 'Hold to speak' })).toBeDisabled();
  expect(getDeviceServices().openSystemSettings).toHaveBeenCalledTimes(1);
});

test('starts and stops through a screen reader’s action', async () => {
  const activateButton = () =>
    act(async () =>
      fireEvent(
        screen.getByRole('button', { name: 'Hold to speak' }),
        'accessibilityAction',
        { nativeEvent: { actionName: 'activate' } },
      ),
    );
  await openLive();

  await activateButton();
  expect(screen.getByText('Speaking…')).toBeOnTheScreen();
  await activateButton();
  await waitForLastChunk();

  expect(stopCapture).toHaveBeenCalledTimes(1);
});
