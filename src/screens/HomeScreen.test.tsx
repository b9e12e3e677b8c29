import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startSetup } from '@/actions/setup';
import { RelayError } from '@/api/errors';
import { useConnectionStore } from '@/stores/connection.store';
import { loadStateStores } from '@/stores/load-state.store';
import { statusStore } from '@/stores/status.store';
import {
  buildCamera,
  buildDetection,
  buildPassage,
  buildStatus,
  CAMERA_ID,
  getPastTime,
} from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { HomeScreen } from './HomeScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const getWatchButton = () => screen.getByRole('button', { name: 'Watch live' });

test('opens Live for an online camera', async () => {
  seedCamera();
  await renderScreen(<HomeScreen />);

  fireEvent.press(getWatchButton());

  expect(router.push).toHaveBeenCalledWith(`/live/${CAMERA_ID}`);
});

test('disables "Watch live" for an offline camera', async () => {
  seedCamera({ status: buildStatus({ lastSeen: getPastTime(15 * 60_000) }) });

  await renderScreen(<HomeScreen />);

  expect(screen.getByText(/^Offline since .*\d\d:\d\d$/)).toBeOnTheScreen();
  expect(getWatchButton()).toBeDisabled();
});

test('disables "Watch live" under the banner while the phone is offline', async () => {
  seedCamera();
  useConnectionStore.setState({ hasNetwork: false });

  await renderScreen(<HomeScreen />);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getWatchButton()).toBeDisabled();
});

test('shows a camera that has never reported', async () => {
  seedCamera({ status: null });

  await renderScreen(<HomeScreen />);

  expect(screen.getByText('Waiting for first contact')).toBeOnTheScreen();
});

test('stops saying "Checking…" once the status has failed to load', async () => {
  seedCamera();
  statusStore.clearValue(CAMERA_ID);
  loadStateStores.status.setValue(CAMERA_ID, {
    isLoading: false,
    error: new RelayError('timeout'),
  });
  await renderScreen(<HomeScreen />);

  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test('lists the three newest passages', async () => {
  seedCamera({
    passages: [1, 2, 3, 4].map((age) =>
      buildPassage({
        at: getPastTime(age * 60_000),
        sentence: `Sentence ${age}`,
      }),
    ),
  });

  await renderScreen(<HomeScreen />);

  expect(
    screen.getAllByText(/^Sentence/).map(({ props }) => props.children),
  ).toEqual(['Sentence 1', 'Sentence 2', 'Sentence 3']);
});

test('opens a passage', async () => {
  const passage = buildPassage();
  seedCamera({ passages: [passage] });
  await renderScreen(<HomeScreen />);

  fireEvent.press(screen.getByText(passage.sentence));

  expect(router.push).toHaveBeenCalledWith(
    `/passage/${CAMERA_ID}/${passage.id}`,
  );
});

test('shows only the selected camera’s passages after a switch', async () => {
  seedCamera({ passages: [buildPassage({ sentence: 'In the field.' })] });
  seedCamera({
    camera: buildCamera({ id: 'river', name: 'River' }),
    passages: [buildPassage({ cameraId: 'river', sentence: 'By the river.' })],
  });
  await renderScreen(<HomeScreen />);

  fireEvent.press(screen.getByRole('radio', { name: /^River/ }));

  expect(await screen.findByText('By the river.')).toBeOnTheScreen();
  expect(screen.queryByText('In the field.')).toBeNull();
});

test('shows "Detection off" once the camera has confirmed it', async () => {
  seedCamera({ detection: buildDetection({ enabled: false }) });

  await renderScreen(<HomeScreen />);

  expect(screen.getByText('Detection off')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('resumes an unfinished setup', async () => {
  seedCamera();
  startSetup(CAMERA_ID);
  await renderScreen(<HomeScreen />);

  fireEvent.press(screen.getByText('Finish setup'));

  expect(router.navigate).toHaveBeenCalledWith(`/setup/${CAMERA_ID}`);
});

test('ends a snooze', async () => {
  mockRelay().on(`PUT /cameras/${CAMERA_ID}/push`, { status: 204 });
  seedCamera({
    camera: buildCamera({ snoozedUntil: getPastTime(-3_600_000) }),
  });
  await renderScreen(<HomeScreen />);

  await pressButton('End snooze');

  expect(screen.queryByText(/^Snoozed until/)).toBeNull();
});

test('does not show a snooze that has run out', async () => {
  seedCamera({ camera: buildCamera({ snoozedUntil: getPastTime(1000) }) });

  await renderScreen(<HomeScreen />);

  expect(screen.queryByText(/^Snoozed until/)).toBeNull();
});
