import { setupStore } from '@/stores/setup.store';
import { restartApp, storeCameras } from '@/testing/app';
import { buildCamera, CAMERA_ID } from '@/testing/builders';
import { mockRelay } from '@/testing/relay';
import { seedSetup } from '@/testing/setup-state';

import {
  finishSetup,
  goToNextStep,
  goToPreviousStep,
  setChecklistItem,
  startSetup,
} from './setup';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const getSetup = () => setupStore.getValue(CAMERA_ID);

beforeEach(async () => {
  mockRelay();
  await storeCameras(buildCamera());
});

test('starts at the signal step', () => {
  startSetup(CAMERA_ID);
  expect(getSetup().step).toBe('signal');
});

test.each([
  ['signal', 'mount'],
  ['mount', 'picture'],
  ['picture', 'walk'],
  ['walk', 'walk'],
])('goes forward from %s to %s', (step, expectedStep) => {
  seedSetup(step);
  goToNextStep(CAMERA_ID, step);
  expect(getSetup().step).toBe(expectedStep);
});

test.each([
  ['walk', 'picture'],
  ['picture', 'mount'],
  ['mount', 'signal'],
  ['signal', 'signal'],
])('goes back from %s to %s', (step, expectedStep) => {
  seedSetup(step);
  goToPreviousStep(CAMERA_ID, step);
  expect(getSetup().step).toBe(expectedStep);
});

test.each(['panel', 'height'])(
  'stays on mounting while %s is unconfirmed',
  (item) => {
    seedSetup('mount');
    setChecklistItem(CAMERA_ID, item, false);
    goToNextStep(CAMERA_ID, 'mount');
    expect(getSetup().step).toBe('mount');
  },
);

test('keeps the checklist on the way back', () => {
  seedSetup('picture');
  goToPreviousStep(CAMERA_ID, 'picture');
  expect(getSetup().checklist).toEqual({ panel: true, height: true });
});

test('ignores an event for a step that is no longer current', () => {
  seedSetup('mount');
  goToNextStep(CAMERA_ID, 'mount');
  goToNextStep(CAMERA_ID, 'mount');
  expect(getSetup().step).toBe('picture');
});

test('dates a step from when it is entered', () => {
  seedSetup('picture');
  jest.advanceTimersByTime(60_000);
  goToNextStep(CAMERA_ID, 'picture');
  expect(getSetup()).toMatchObject({
    stepStartedAt: Date.now(),
    waitStartedAt: Date.now(),
  });
});

test('resumes unchanged after a restart', async () => {
  const setup = seedSetup('walk');
  await restartApp();
  expect(getSetup()).toEqual(setup);
});

test('stays finished after a restart', async () => {
  seedSetup('walk');
  finishSetup(CAMERA_ID);
  await restartApp();
  expect(getSetup()).toBeNull();
});

test('clears the checklist when it is run again', () => {
  seedSetup('walk');
  startSetup(CAMERA_ID);
  expect(getSetup()).toMatchObject({
    step: 'signal',
    checklist: { panel: false, height: false },
  });
});
