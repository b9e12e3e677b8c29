import { act, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { AppFrame, DOUBLE_TAP_MS } from '@/components/AppFrame';
import { createSetupState, type SetupStep } from '@/helpers/setup-machine';
import { setupStore } from '@/stores/setup.store';
import {
  buildCamera,
  buildPassage,
  buildStatus,
  CAMERA_ID,
} from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { SetupScreen } from './SetupScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.useFakeTimers();

const renderStep = async (
  step: SetupStep,
  seed?: Parameters<typeof seedCamera>[0],
) => {
  const relay = mockRelay();
  relay.on(`POST /cameras/${CAMERA_ID}/signal-probe`, { status: 202 });
  relay.on(`GET /cameras/${CAMERA_ID}/status`, { data: buildStatus() });
  seedCamera(seed);
  const startedAt = Date.now() - 120_000;
  setupStore.setValue(CAMERA_ID, {
    ...createSetupState({ relayNow: startedAt, phoneNow: startedAt }),
    step,
  });
  jest.mocked(useLocalSearchParams).mockReturnValue({ cameraId: CAMERA_ID });
  await renderScreen(
    <AppFrame>
      <SetupScreen />
    </AppFrame>,
  );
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
  await renderStep('mount');

  await pressButton('Previous step');
  expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();

  await advanceTime(DOUBLE_TAP_MS);
  expect(screen.queryByTestId('tap-blocker')).not.toBeOnTheScreen();
});
