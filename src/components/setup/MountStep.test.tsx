import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { goToNextStep, startSetup } from '@/actions/setup';
import { useCamera } from '@/hooks/use-camera';
import { getDeviceServices } from '@/services/device.service';
import { POSITION_TIMEOUT_MS } from '@/services/location.service';
import { getCamera } from '@/stores/cameras.store';
import { useToastStore } from '@/stores/toast.store';
import { CAMERA_ID } from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { MountStep } from './MountStep';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const onContinue = jest.fn();
const Step = () => (
  <MountStep camera={useCamera(CAMERA_ID)} onContinue={onContinue} />
);

const confirmItem = (name) =>
  fireEvent.press(screen.getByRole('checkbox', { name }));
const setPermission = (status, canAskAgain = true) =>
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ status, canAskAgain });
const setPosition = (latitude, longitude) =>
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude, longitude } });

beforeEach(async () => {
  jest.useFakeTimers();
  setPermission('granted');
  setPosition(48.8566, -2.3522);
  seedCamera();
  startSetup(CAMERA_ID);
  goToNextStep(CAMERA_ID, 'signal');
  await renderScreen(<Step />);
});

test('does not continue with one point confirmed', () => {
  confirmItem(/panel faces south/);

  expect(
    screen.getByRole('button', { name: 'Tick both points to go on' }),
  ).toBeDisabled();
});

test('continues with both points confirmed and no location', async () => {
  confirmItem(/panel faces south/);
  confirmItem(/2–3 m/);

  await pressButton('It’s mounted');

  expect(onContinue).toHaveBeenCalled();
});

test('explains the location request before any system prompt', () => {
  expect(screen.getByText(/uses your phone’s location once/)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('saves the position', async () => {
  await pressButton('Save location');

  expect(getCamera(CAMERA_ID).location).toEqual({ lat: 48.8566, lon: -2.3522 });
  expect(screen.getByText('48.8566° N, 2.3522° W')).toBeOnTheScreen();
});

test('asks again for the panel, facing north, south of the equator', async () => {
  confirmItem(/panel faces south/);
  setPosition(-34.9285, 138.6007);

  await pressButton('Save location');

  expect(
    screen.getByRole('checkbox', { name: /panel faces north/ }),
  ).not.toBeChecked();
});

test('leaves the location empty after a refusal', async () => {
  setPermission('denied');

  await pressButton('Save location');

  expect(screen.getByText(/^Not allowed/)).toBeOnTheScreen();
  expect(getCamera(CAMERA_ID).location).toBeUndefined();
});

test('offers the system settings when location is blocked', async () => {
  setPermission('denied', false);
  await pressButton('Save location');

  await pressButton('Open settings');

  expect(getDeviceServices().openSystemSettings).toHaveBeenCalled();
});

test('times out when no position arrives', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Save location');

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(screen.getByText(/^No position found/)).toBeOnTheScreen();
});

test('announces a change of the panel direction', async () => {
  setPosition(-34.9285, 138.6007);

  await pressButton('Save location');

  expect(useToastStore.getState().toast.message).toBe(
    'Here the panel must face north',
  );
});

test('saves the position on a second attempt', async () => {
  setPermission('denied');
  await pressButton('Save location');
  setPermission('granted');

  await pressButton('Try again');

  expect(screen.getByText('Location saved')).toBeOnTheScreen();
});
