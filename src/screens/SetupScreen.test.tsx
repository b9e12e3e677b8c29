import { act, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { createSetupState, type SetupStep } from '@/helpers/setup-machine';
import { setupStore } from '@/stores/setup.store';
import { buildCamera, buildPassage, CAMERA_ID } from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { SetupScreen } from './SetupScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const renderStep = async (
  step: SetupStep,
  seed?: Parameters<typeof seedCamera>[0],
) => {
  mockRelay().on(`POST /cameras/${CAMERA_ID}/signal-probe`, { status: 202 });
  seedCamera(seed);
  const startedAt = Date.now() - 120_000;
  setupStore.setValue(CAMERA_ID, {
    ...createSetupState({ relayNow: startedAt, phoneNow: startedAt }),
    step,
  });
  jest.mocked(useLocalSearchParams).mockReturnValue({ cameraId: CAMERA_ID });
  await renderScreen(<SetupScreen />);
};

test('advances the progress bar with the step', async () => {
  await renderStep('signal');

  await pressButton('Continue');

  expect(screen.getByLabelText('Setup progress')).toHaveAccessibilityValue({
    now: 2,
    max: 4,
  });
});

test('goes back one step', async () => {
  await renderStep('mount');

  await pressButton('Previous step');

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

test('goes back one step on Android’s back button', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderStep('mount');
  const pressBack = addListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => pressBack());
  platform.restore();

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

test('keeps the step when closed', async () => {
  await renderStep('mount');

  await pressButton('Close setup');

  expect(router.back).toHaveBeenCalled();
  expect(setupStore.getValue(CAMERA_ID)?.step).toBe('mount');
});

test('returns to Home when finished', async () => {
  await renderStep('walk', { passages: [buildPassage()] });

  await pressButton('Finish');

  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test('returns to Home for a revoked camera', async () => {
  await renderStep('signal', { camera: buildCamera({ isRevoked: true }) });

  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test('ignores the second half of a double tap', async () => {
  jest.useFakeTimers();
  await renderStep('mount');

  await pressButton('Previous step');
  await pressButton('Close setup');

  expect(router.back).not.toHaveBeenCalled();
  jest.useRealTimers();
});
