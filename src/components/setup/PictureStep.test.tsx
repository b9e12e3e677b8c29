import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildStatus, CAMERA_ID } from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { getDeleteRoute, grantLiveSessions, LIVE_ROUTE } from '@/testing/live';
import { buildErrorReply, mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';
import { queryVideoView, startPlayback } from '@/testing/video';

import { PictureStep } from './PictureStep';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const onContinue = jest.fn();
let relay;

const openStep = (seed) =>
  renderScreen(
    <PictureStep camera={seedCamera(seed)} onContinue={onContinue} />,
  );

beforeEach(() => {
  jest.useFakeTimers();
  relay = mockRelay();
  grantLiveSessions(relay);
});

test('asks for a verdict only once the picture moves', async () => {
  await openStep();
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
  expect(screen.queryByText('The picture looks good')).toBeNull();

  startPlayback();
  await pressButton('The picture looks good');

  expect(onContinue).toHaveBeenCalledTimes(1);
});

test('opens the live view in full screen', async () => {
  await openStep();
  startPlayback();

  await pressButton('Full screen');

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/live/[cameraId]',
    params: { cameraId: CAMERA_ID, layout: 'full-screen' },
  });
});

test('retries a stream that failed', async () => {
  relay.on(LIVE_ROUTE, buildErrorReply(504, 'camera_unreachable'));
  await openStep();
  grantLiveSessions(relay);

  await pressButton('Retry');

  expect(queryVideoView()).not.toBeNull();
});

test('can be passed while the camera is offline', async () => {
  await openStep({ status: buildStatus({ online: false }) });
  expect(screen.getByText(/^Camera offline since/)).toBeOnTheScreen();

  await pressButton('Continue anyway');

  expect(onContinue).toHaveBeenCalledTimes(1);
  expect(relay.getRequests(LIVE_ROUTE)).toHaveLength(0);
});

test('ends the stream on leaving', async () => {
  await openStep();

  await act(async () => screen.unmount());

  expect(relay.getRequests(getDeleteRoute('session-1'))).toHaveLength(1);
});
