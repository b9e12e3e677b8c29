import { act, fireEvent, screen } from '@testing-library/react-native';

import { useConnectionStore } from '@/stores/connection.store';
import { viewingStore } from '@/stores/viewing.store';
import { buildStatus, CAMERA_ID, getPastTime } from '@/testing/builders';
import { advanceTime, pressButton } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { MyCameraScreen } from './MyCameraScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const RECORDING_DAYS_ROUTE = `GET /cameras/${CAMERA_ID}/recording-days`;
const VIEWING_ROUTE = `GET /cameras/${CAMERA_ID}/viewing`;

let relay;

const openMyCamera = async (status) => {
  seedCamera({ status });
  await renderScreen(<MyCameraScreen />);
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 17, 48) });
  relay = mockRelay();
  relay.on(RECORDING_DAYS_ROUTE, { data: { days: [] } });
  relay.on(VIEWING_ROUTE, { data: { secondsByDay: {} } });
});

test('shows since when the camera is online, and its last contact', async () => {
  await openMyCamera(
    buildStatus({
      stateSince: new Date(2027, 0, 8, 7, 12).toISOString(),
      lastSeen: getPastTime(40_000),
    }),
  );

  expect(screen.getByText('Online since Friday 07:12')).toBeOnTheScreen();
  expect(screen.getByText('Last contact 40 s ago')).toBeOnTheScreen();
});

test('does not claim that the camera is online now while the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  await openMyCamera(buildStatus({ relayTime: getPastTime(4 * 60_000) }));

  expect(screen.getByText('Online at 17:44')).toBeOnTheScreen();
});

test('does not age the last contact while the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  await openMyCamera(buildStatus({ lastSeen: getPastTime(3 * 3_600_000) }));

  expect(screen.getByText('Last known contact 14:48')).toBeOnTheScreen();
});

test('shows the card’s used and total space', async () => {
  await openMyCamera(buildStatus());

  expect(screen.getByText('41.2 GB of 64 GB used')).toBeOnTheScreen();
});

test('says how far back the card’s recordings go', async () => {
  relay.on(RECORDING_DAYS_ROUTE, {
    data: { days: ['2026-12-28', '2027-01-10'] },
  });

  await openMyCamera(buildStatus());

  expect(
    screen.getByText('Holds recordings back to Monday 28 December.'),
  ).toBeOnTheScreen();
});

test('shows advice, and no space, for a missing card', async () => {
  await openMyCamera(buildStatus({ card: 'missing' }));

  expect(screen.getByText('Card missing')).toBeOnTheScreen();
  expect(screen.getByText(/Insert a card/)).toBeOnTheScreen();
  expect(screen.queryByText(/GB used/)).toBeNull();
});

test.each([
  ['ok', 'Card OK', /watched in Replay/],
  ['full', 'Card full', /no room left/],
  ['error', 'Card error', /cannot read the card/],
])('names a card that is %s, with advice', async (card, label, advice) => {
  await openMyCamera(buildStatus({ card }));

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('adds this phone’s viewing to the data estimate, and shows it', async () => {
  await openMyCamera(buildStatus({ dataMonthMB: 520, data30dMB: 904 }));

  act(() => viewingStore.setValue(CAMERA_ID, { '2027-01-10': 80 * 60 }));

  expect(screen.getByText('≈ 640 MB')).toBeOnTheScreen();
  expect(screen.getByText('≈ 120 MB')).toBeOnTheScreen();
  expect(screen.getByText('≈ 1 GB')).toBeOnTheScreen();
});

test('turns offline by itself ten minutes after the last contact', async () => {
  await openMyCamera(buildStatus());

  await advanceTime(10 * 60_000 + 10_000);

  expect(screen.getByText('Offline since 17:58')).toBeOnTheScreen();
});

test('shows the battery and that it is charging', async () => {
  await openMyCamera(buildStatus());

  expect(screen.getByText('82%')).toBeOnTheScreen();
  expect(screen.getByText('Charging')).toBeOnTheScreen();
});

test('omits a battery that the camera does not report', async () => {
  await openMyCamera(
    buildStatus({ batteryPct: undefined, charging: undefined }),
  );

  expect(screen.queryByText('Battery')).toBeNull();
});

test('has its own state for a camera that has never reported', async () => {
  await openMyCamera(null);

  expect(
    screen.getByText('The camera has not connected yet'),
  ).toBeOnTheScreen();
});

test('adds the other phones’ viewing as its own line', async () => {
  relay.on(VIEWING_ROUTE, {
    data: { secondsByDay: { '2027-01-09': 20 * 60 } },
  });

  await openMyCamera(buildStatus({ dataMonthMB: 520 }));

  expect(screen.getByText('≈ 30 MB')).toBeOnTheScreen();
  expect(screen.getByText('≈ 550 MB')).toBeOnTheScreen();
});

describe('the monthly plan', () => {
  const enterPlan = async (text) => {
    await pressButton(/^Monthly plan/);
    fireEvent.changeText(screen.getByLabelText('Plan size'), text);
    await pressButton('Save');
  };

  beforeEach(() => openMyCamera(buildStatus({ dataMonthMB: 640 })));

  test('shows the use against it, and the forecast', async () => {
    await enterPlan(' 2 ');

    expect(screen.getByText('≈ 640 MB of a 2 GB plan')).toBeOnTheScreen();
    expect(screen.getByText('31% used')).toBeOnTheScreen();
    expect(screen.getByText('At this pace, by 31 January')).toBeOnTheScreen();
    expect(screen.getByText('≈ 2 GB')).toBeOnTheScreen();
    expect(screen.queryByText(/more than the plan/)).toBeNull();
  });

  test('says when the forecast exceeds it', async () => {
    await enterPlan('1,5');

    expect(screen.getByText(/more than the plan/)).toBeOnTheScreen();
  });

  test('keeps a size that is not a number, beside its error', async () => {
    await enterPlan('lots');

    expect(
      screen.getByText('Enter a number, such as 2 or 0.5'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan size')).toHaveDisplayValue('lots');
  });

  test('can be removed', async () => {
    await enterPlan('2');

    await pressButton(/^Monthly plan/);
    await pressButton('Remove the plan');

    expect(
      screen.getByRole('button', { name: 'Monthly plan: Not set' }),
    ).toBeOnTheScreen();
  });
});
