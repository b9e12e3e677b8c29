import { act, fireEvent, screen } from '@testing-library/react-native';
import { getForegroundPermissionsAsync } from 'expo-location';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';

import { getDeviceServices } from '@/services/device.service';
import { useCamerasStore } from '@/stores/cameras.store';
import { buildCamera } from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { AppSettingsScreen } from './AppSettingsScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

const setNotificationPermission = (state) =>
  jest
    .mocked(getDeviceServices().notifier.getPermission)
    .mockResolvedValue(state);

beforeEach(() =>
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue({ status: 'granted', canAskAgain: true }),
);

test('requests the notification permission', async () => {
  setNotificationPermission('undetermined');
  await renderScreen(<AppSettingsScreen />);

  await pressButton('Allow notifications');

  expect(screen.queryByText(/^Not asked yet/)).toBeNull();
});

test('offers no prompt for a blocked permission', async () => {
  setNotificationPermission('blocked');

  await renderScreen(<AppSettingsScreen />);

  expect(
    screen.queryByRole('button', { name: 'Allow notifications' }),
  ).toBeNull();
});

test('reads the permissions again on return from the system settings', async () => {
  await renderScreen(<AppSettingsScreen />);
  setNotificationPermission('blocked');

  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText(/^Not allowed/)).toBeOnTheScreen();
});

test('opens the system settings', async () => {
  await renderScreen(<AppSettingsScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Open system settings' }));

  expect(getDeviceServices().openSystemSettings).toHaveBeenCalled();
});

test("opens a camera's settings", async () => {
  seedCamera();
  seedCamera({
    camera: buildCamera({ id: 'camera-2', name: 'River', sortIndex: 1 }),
  });
  await renderScreen(<AppSettingsScreen />);

  fireEvent.press(screen.getByRole('button', { name: /River/ }));

  expect(useCamerasStore.getState().selectedCameraId).toBe('camera-2');
  expect(router.dismissTo).toHaveBeenCalledWith('/settings');
});

test('shows the version', async () => {
  await renderScreen(<AppSettingsScreen />);

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('shows a refused location permission', async () => {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain: false });

  await renderScreen(<AppSettingsScreen />);

  expect(
    screen.getByText('Not allowed. Only used in setup.'),
  ).toBeOnTheScreen();
});

test('shows a microphone permission that was never requested', async () => {
  jest
    .mocked(getDeviceServices().microphone.getPermission)
    .mockResolvedValue('undetermined');

  await renderScreen(<AppSettingsScreen />);

  expect(
    screen.getByText('Not asked yet. Only used to speak.'),
  ).toBeOnTheScreen();
});

test('says on iOS only that notifications need the app open', async () => {
  await renderScreen(<AppSettingsScreen />);

  expect(screen.queryByText(/while Sunpost is open/) !== null).toBe(
    Platform.OS === 'ios',
  );
});
