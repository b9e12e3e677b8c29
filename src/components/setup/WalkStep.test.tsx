import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createSetupState } from '@/helpers/setup-machine';
import { WALK_TIMEOUT_MS } from '@/helpers/setup-phases';
import { getDeviceServices } from '@/services/device.service';
import { detectionStore } from '@/stores/detection.store';
import { passagesStore } from '@/stores/passages.store';
import { setupStore } from '@/stores/setup.store';
import {
  buildDetection,
  buildPassage,
  CAMERA_ID,
  getPastTime,
} from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { WalkStep } from './WalkStep';

const DETECTION_ROUTE = `PUT /cameras/${CAMERA_ID}/detection`;

const onContinue = jest.fn();
let relay;

const openStep = async (seed) => {
  const camera = seedCamera(seed);
  setupStore.setValue(camera.id, {
    ...createSetupState({ relayNow: Date.now(), phoneNow: Date.now() }),
    step: 'walk',
  });
  await renderScreen(<WalkStep camera={camera} onContinue={onContinue} />);
};

beforeEach(() => {
  jest.useFakeTimers();
  relay = mockRelay();
});

test('counts down from five minutes', async () => {
  await openStep();

  await advanceTime(48_000);

  expect(screen.getByText('4:12')).toBeOnTheScreen();
  expect(screen.getByText('Detection is on, at medium.')).toBeOnTheScreen();
});

test('shows the first passage, and then finishes', async () => {
  await openStep();
  const passage = buildPassage({
    at: getPastTime(0),
    sentence: 'Someone walks by.',
  });

  await act(async () => passagesStore.setValue(CAMERA_ID, [passage]));
  await pressButton('Finish');

  expect(screen.getByText('North field is ready')).toBeOnTheScreen();
  expect(screen.getByText('Someone walks by.')).toBeOnTheScreen();
  expect(onContinue).toHaveBeenCalledTimes(1);
});

describe('after the timeout', () => {
  beforeEach(async () => {
    await openStep();
    await advanceTime(WALK_TIMEOUT_MS);
  });

  test('restarts the countdown on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('can be finished anyway', async () => {
    await pressButton('Finish anyway');

    expect(onContinue).toHaveBeenCalledTimes(1);
  });
});

test('offers to turn detection on, and shows the change as pending', async () => {
  const detection = buildDetection({ enabled: false });
  relay.on(DETECTION_ROUTE, {
    data: { ...detection, enabled: true, pending: true, version: 1 },
  });
  await openStep({ detection });

  await pressButton('Turn on detection');

  expect(relay.getRequests(DETECTION_ROUTE)[0].data).toMatchObject({
    enabled: true,
  });
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(
    screen.getByText('Still off until the camera confirms'),
  ).toBeOnTheScreen();
});

test('restarts the countdown once the camera confirms that detection is on', async () => {
  await openStep({ detection: buildDetection({ enabled: false }) });
  await advanceTime(60_000);

  await act(async () =>
    detectionStore.setValue(CAMERA_ID, buildDetection({ version: 1 })),
  );

  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

test('names a silent camera, not the walk, as the cause of a timeout', async () => {
  await openStep({ status: null });

  await advanceTime(WALK_TIMEOUT_MS);

  expect(
    screen.getByText('The camera has not connected yet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Walk across/)).toBeNull();
});

test('gives its reason before it asks for the notification permission', async () => {
  const { notifier } = getDeviceServices();
  notifier.getPermission.mockResolvedValue('undetermined');
  await openStep();
  expect(
    screen.getByText('With the photo, as you will every day.'),
  ).toBeOnTheScreen();
  expect(notifier.requestPermission).not.toHaveBeenCalled();

  await pressButton('Allow notifications');

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('says when notifications can arrive on iOS only', async () => {
  await openStep();

  expect(screen.queryAllByText(/only while Sunpost is open/)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
