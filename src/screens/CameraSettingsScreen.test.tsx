import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDeviceServices } from '@/services/device.service';
import { getCamera, getCameras } from '@/stores/cameras.store';
import { useConnectionStore } from '@/stores/connection.store';
import { setupStore } from '@/stores/setup.store';
import { useToastStore } from '@/stores/toast.store';
import {
  buildCamera,
  buildDetection,
  buildStatus,
  CAMERA_ID,
} from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import {
  buildErrorReply,
  deferReply,
  type MockRelay,
  mockRelay,
} from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { CameraSettingsScreen } from './CameraSettingsScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const CAMERA_PATH = `/cameras/${CAMERA_ID}`;
const SERVER_ERROR = buildErrorReply(500, 'internal_error');

let relay: MockRelay;
beforeEach(() => {
  relay = mockRelay();
  relay.on(`GET ${CAMERA_PATH}/links`, { data: [] });
});

const renderSettings = async (seed?: Parameters<typeof seedCamera>[0]) => {
  seedCamera(seed);
  await renderScreen(<CameraSettingsScreen />);
};

describe('detection', () => {
  test('shows a new level as pending, beside the level in force', async () => {
    const reply = deferReply();
    relay.on(`PUT ${CAMERA_PATH}/detection`, reply.handler);
    await renderSettings();

    fireEvent.press(screen.getByRole('radio', { name: 'High' }));

    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(
      screen.getByText('Still on medium until the camera confirms'),
    ).toBeOnTheScreen();
    await act(async () => reply.resolve(SERVER_ERROR));
  });

  test('says that a change waits for an offline camera', async () => {
    await renderSettings({
      status: buildStatus({ online: false }),
      detection: buildDetection({
        enabled: false,
        pending: true,
        confirmedSettings: { enabled: true, level: 'medium' },
      }),
    });

    expect(
      screen.getByText('Still on until the camera is back online'),
    ).toBeOnTheScreen();
  });

  test('rolls a refused change back and offers Retry', async () => {
    relay.on(
      `PUT ${CAMERA_PATH}/detection`,
      buildErrorReply(400, 'invalid_request'),
    );
    await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Detection' }));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByRole('switch', { name: 'Detection' })).toBeChecked();
  });
});

test('disables every change, with the reason, while the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  await renderSettings();

  [
    ...screen.getAllByRole('switch'),
    ...screen.getAllByRole('radio'),
    screen.getByLabelText(/^Name:/),
  ].forEach((control) => expect(control).toBeDisabled());
  expect(
    screen.getByText('Cannot be changed while this phone is offline'),
  ).toBeOnTheScreen();
});

describe('renaming', () => {
  const submitName = async (name: string) => {
    await renderSettings();
    await pressButton(/^Name:/);
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressButton('Save');
  };

  test('saves the trimmed name', async () => {
    relay.on(`PATCH ${CAMERA_PATH}/link`, { status: 204 });

    await submitName(' Gate ');

    expect(await screen.findByLabelText('Name: Gate')).toBeOnTheScreen();
  });

  test('rejects an empty name', async () => {
    await submitName('  ');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the typed name when the save fails', async () => {
    await submitName('Gate');

    expect(await screen.findByText('No network')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Gate')).toBeOnTheScreen();
    expect(getCamera(CAMERA_ID)?.name).toBe('North field');
  });
});

describe('notifications', () => {
  test('mutes one category and leaves the others on', async () => {
    relay.on(`PUT ${CAMERA_PATH}/push`, { status: 204 });
    await renderSettings();

    await act(async () =>
      fireEvent.press(screen.getByRole('switch', { name: 'Animals' })),
    );

    expect(screen.getByRole('switch', { name: 'Animals' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'People' })).toBeChecked();
  });

  test('shows the end of the chosen snooze', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T22:00:00') });
    relay.on(`PUT ${CAMERA_PATH}/push`, { status: 204 });
    await renderSettings();
    await pressButton('Snooze: Off');

    await pressButton('Until 07:00');

    expect(
      screen.getByLabelText('Snooze: Until tomorrow 07:00'),
    ).toBeOnTheScreen();
    jest.useRealTimers();
  });

  test('reports a failed switch in a toast', async () => {
    relay.on(`DELETE ${CAMERA_PATH}/push`, SERVER_ERROR);
    await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

    await waitFor(() =>
      expect(useToastStore.getState().toast?.tone).toBe('danger'),
    );
  });

  test('opens the system settings when the permission is blocked', async () => {
    jest
      .mocked(getDeviceServices().notifier.getPermission)
      .mockResolvedValue('blocked');
    await renderSettings();

    await pressButton('Open system settings');

    expect(getDeviceServices().openSystemSettings).toHaveBeenCalled();
  });
});

describe('removal', () => {
  test('keeps the camera when cancelled', async () => {
    await renderSettings();
    await pressButton('Remove camera');

    await pressButton('Cancel');

    expect(getCameras()).toHaveLength(1);
  });

  test('removes the camera once confirmed', async () => {
    await renderSettings();
    await pressButton('Remove camera');

    fireEvent.press(
      screen.getAllByRole('button', { name: 'Remove camera' }).at(-1)!,
    );

    await waitFor(() => expect(getCameras()).toEqual([]));
  });
});

test('offers to link a revoked camera again under its name', async () => {
  await renderSettings({ camera: buildCamera({ isRevoked: true }) });

  await pressButton('Link again');

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/add-camera',
    params: { name: 'North field' },
  });
});

test('runs the setup again from its first step', async () => {
  await renderSettings();

  await pressButton(/Run setup again/);

  expect(setupStore.getValue(CAMERA_ID)?.step).toBe('signal');
  expect(router.navigate).toHaveBeenCalledWith(`/setup/${CAMERA_ID}`);
});
