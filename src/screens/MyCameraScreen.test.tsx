import { act, screen } from '@testing-library/react-native';

import { useConnectionStore } from '@/stores/connection.store';
import { viewingStore } from '@/stores/viewing.store';
import { buildStatus, CAMERA_ID, getPastTime } from '@/testing/builders';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { MyCameraScreen } from './MyCameraScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const openMyCamera = async (status) => {
  seedCamera({ status });
  await renderScreen(<MyCameraScreen />);
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 17, 48) });
});

it('shows since when the camera is online, and its last contact', async () => {
  await openMyCamera(
    buildStatus({
      stateSince: new Date(2027, 0, 8, 7, 12).toISOString(),
      lastSeen: getPastTime(40_000),
    }),
  );

  expect(screen.getByText('Online since Friday 07:12')).toBeOnTheScreen();
  expect(screen.getByText('Last contact 40 s ago')).toBeOnTheScreen();
});

it('does not claim that the camera is online now while the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  await openMyCamera(buildStatus({ relayTime: getPastTime(4 * 60_000) }));

  expect(screen.getByText('Online at 17:44')).toBeOnTheScreen();
});

it('does not age the last contact while the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  await openMyCamera(buildStatus({ lastSeen: getPastTime(3 * 3_600_000) }));

  expect(screen.getByText('Last known contact 14:48')).toBeOnTheScreen();
});

it('shows the card’s used and total space', async () => {
  await openMyCamera(buildStatus());

  expect(screen.getByText('41.2 GB of 64 GB used')).toBeOnTheScreen();
});

it('shows advice, and no space, for a missing card', async () => {
  await openMyCamera(buildStatus({ card: 'missing' }));

  expect(screen.getByText('Card missing')).toBeOnTheScreen();
  expect(screen.getByText(/Insert a card/)).toBeOnTheScreen();
  expect(screen.queryByText(/GB used/)).toBeNull();
});

it.each([
  ['ok', 'Card OK', /watched in Replay/],
  ['full', 'Card full', /no room left/],
  ['error', 'Card error', /cannot read the card/],
])('names a card that is %s, with advice', async (card, label, advice) => {
  await openMyCamera(buildStatus({ card }));

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

it('adds this phone’s viewing to the data estimate, and shows it', async () => {
  await openMyCamera(buildStatus({ dataMonthMB: 520, data30dMB: 904 }));

  act(() => viewingStore.setValue(CAMERA_ID, { '2027-01-10': 80 * 60 }));

  expect(screen.getByText('≈ 640 MB')).toBeOnTheScreen();
  expect(screen.getByText('≈ 120 MB')).toBeOnTheScreen();
  expect(screen.getByText('≈ 1 GB')).toBeOnTheScreen();
});

it('turns offline by itself ten minutes after the last contact', async () => {
  await openMyCamera(buildStatus());

  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000 + 10_000));

  expect(screen.getByText('Offline since 17:58')).toBeOnTheScreen();
});

it('shows the battery and that it is charging', async () => {
  await openMyCamera(buildStatus());

  expect(screen.getByText('82%')).toBeOnTheScreen();
  expect(screen.getByText('Charging')).toBeOnTheScreen();
});

it('omits a battery that the camera does not report', async () => {
  await openMyCamera(
    buildStatus({ batteryPct: undefined, charging: undefined }),
  );

  expect(screen.queryByText('Battery')).toBeNull();
});

it('has its own state for a camera that has never reported', async () => {
  await openMyCamera(null);

  expect(
    screen.getByText('The camera has not connected yet'),
  ).toBeOnTheScreen();
});
