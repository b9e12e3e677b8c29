import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';

import { TabsLayout } from '@/screens/TabsLayout';
import { getDeviceServices } from '@/services/device.service';
import { createTapDispatcher } from '@/services/tap-dispatcher';
import { restartApp, serveCamera, storeCameras } from '@/testing/app';
import { buildCamera, buildPassage, CAMERA_ID } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';

import * as rootLayout from '../../app/_layout';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const passage = buildPassage();
const PASSAGE_TARGET = { screen: 'passage', passageId: passage.id };

const EmptyScreen = () => null;
const ROUTES = {
  _layout: rootLayout,
  '(tabs)/_layout': TabsLayout,
  '(tabs)/index': EmptyScreen,
  '(tabs)/my-camera': EmptyScreen,
  'linked-phones': EmptyScreen,
  'live/[cameraId]': EmptyScreen,
  'passage/[cameraId]/[passageId]': EmptyScreen,
};

/** Renders the real navigators, with a tap that arrived before them. */
const renderAfterTap = (target) => {
  const { dispatchTap, subscribeToTaps } = createTapDispatcher();
  getDeviceServices().notifier.subscribeToTaps = subscribeToTaps;
  dispatchTap({ cameraId: CAMERA_ID, ...target });
  renderRouter(ROUTES);
};

beforeEach(async () => {
  serveCamera(mockRelay(), CAMERA_ID, [passage]);
  await storeCameras(buildCamera());
});

describe.each([
  [
    'a cold start',
    async (target) => {
      renderAfterTap(target);
      await act(restartApp);
    },
  ],
  [
    'a new Android activity in a running process',
    async (target) => {
      await restartApp();
      renderAfterTap(target);
      await advanceTime();
    },
  ],
])('a tap that causes %s', (_, launchWithTap) => {
  test.each([
    [`/passage/${CAMERA_ID}/${passage.id}`, PASSAGE_TARGET],
    ['/my-camera', { screen: 'my-camera' }],
    ['/linked-phones', { screen: 'linked-phones' }],
  ])('opens %s', async (pathname, target) => {
    await launchWithTap(target);

    expect(screen).toHavePathname(pathname);
  });

  test('leaves Home under Passage Detail', async () => {
    await launchWithTap(PASSAGE_TARGET);

    await act(async () => router.back());

    expect(screen).toHavePathname('/');
  });
});
