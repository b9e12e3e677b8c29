import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { useCamerasStore } from '@/stores/cameras.store';
import { buildCamera } from '@/testing/builders';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { CameraPicker } from './CameraPicker';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

beforeEach(async () => {
  const camera = seedCamera();
  seedCamera({ camera: buildCamera({ id: 'river', name: 'River' }) });
  await renderScreen(<CameraPicker selectedCamera={camera} />);
  fireEvent.press(screen.getByRole('button', { name: /^Switch camera/ }));
});

test('selects the pressed camera', () => {
  fireEvent.press(screen.getByRole('radio', { name: /River/, checked: false }));

  expect(useCamerasStore.getState().selectedCameraId).toBe('river');
});

test('closes on Android’s back button', () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Your cameras')).toBeNull();
});
