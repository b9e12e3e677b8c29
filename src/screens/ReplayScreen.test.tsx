import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { useConnectionStore } from '@/stores/connection.store';
import { buildPassage, buildStatus, CAMERA_ID } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { deferReply, type MockRelay, mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';
import { setTimeZone } from '@/testing/time-zone';

import { ReplayScreen } from './ReplayScreen';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const DAYS_ROUTE = `GET /cameras/${CAMERA_ID}/recording-days`;
const REPLAY_ROUTE = `POST /cameras/${CAMERA_ID}/replay`;
const TIMELINE_WIDTH = 300;

let relay: MockRelay;

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: new Date('2027-01-10T17:48:00Z') });
  jest.mocked(useLocalSearchParams).mockReturnValue({});
  relay = mockRelay();
  relay.on(DAYS_ROUTE, { data: { days: ['2027-01-08', '2027-01-10'] } });
  relay.on(`GET /cameras/${CAMERA_ID}/segments`, ({ params: { day } }) => ({
    data: [
      {
        cameraId: CAMERA_ID,
        start: `${day}T08:00:00Z`,
        end: `${day}T12:00:00Z`,
      },
    ],
  }));
  relay.on(REPLAY_ROUTE, deferReply().handler);
});
afterEach(() => {
  jest.useRealTimers();
});

const renderReplay = async (seed?: Parameters<typeof seedCamera>[0]) => {
  seedCamera(seed);
  await renderScreen(<ReplayScreen />);
  await advanceTime();
};

const renderTimeline = async (seed?: Parameters<typeof seedCamera>[0]) => {
  await renderReplay(seed);
  fireEvent(screen.getByTestId('timeline'), 'layout', {
    nativeEvent: { layout: { width: TIMELINE_WIDTH } },
  });
};

const getRequestedTimes = async () => {
  await advanceTime();
  return relay
    .getRequests(REPLAY_ROUTE)
    .map(({ data }) => (data as { at: string }).at);
};

const dragRuler = (translationX: number, finalState: State) =>
  act(() =>
    fireGestureHandler(getByGestureTestId('hour-ruler-drag'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { state: finalState, translationX },
    ]),
  );

test('offers only the days on the card', async () => {
  await renderReplay();

  expect(
    screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Friday 8 January', 'Today']);
});

test('asks for the days in the phone’s time zone', async () => {
  setTimeZone('America/Chicago');

  await renderReplay();

  expect(relay.getRequests(DAYS_ROUTE)[0]?.params).toEqual({
    timeZone: 'America/Chicago',
  });
});

test('opens a day at its first recording, and streams nothing', async () => {
  await renderReplay();

  fireEvent.press(screen.getByRole('radio', { name: 'Friday 8 January' }));

  expect(await getRequestedTimes()).toEqual([]);
  expect(screen.getByTestId('replay-clock')).toHaveTextContent('08:00:00');
  expect(screen.getByRole('radio', { name: 'Friday 8 January' })).toBeChecked();
});

test('plays from a tap on the day, to the quarter hour', async () => {
  await renderTimeline();

  act(() =>
    fireGestureHandler(getByGestureTestId('day-bar-tap'), [
      { state: State.ACTIVE, x: (9.55 / 24) * TIMELINE_WIDTH, y: 25 },
    ]),
  );

  expect(await getRequestedTimes()).toEqual(['2027-01-10T09:30:00.000Z']);
});

test('streams once, from where a drag of the ruler is released', async () => {
  await renderTimeline();

  dragRuler(-TIMELINE_WIDTH / 2, State.END);

  expect(await getRequestedTimes()).toEqual(['2027-01-10T08:30:00.000Z']);
});

test('streams nothing after a cancelled drag', async () => {
  await renderTimeline();

  dragRuler(-TIMELINE_WIDTH / 2, State.CANCELLED);

  expect(await getRequestedTimes()).toEqual([]);
});

test('steps by an hour for a screen reader', async () => {
  await renderTimeline();

  fireEvent(screen.getByLabelText('Day timeline'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await getRequestedTimes()).toEqual(['2027-01-10T09:00:00.000Z']);
});

test('plays the previous passage from 10 s before it, past those in a gap', async () => {
  const times = [
    '2027-01-10T11:00:00Z',
    '2027-01-10T07:00:00Z',
    '2027-01-08T20:00:00Z',
    '2027-01-08T10:00:00Z',
  ];
  await renderReplay({ passages: times.map((at) => buildPassage({ at })) });

  fireEvent.press(screen.getByRole('button', { name: 'Previous passage' }));

  expect(await getRequestedTimes()).toEqual(['2027-01-08T09:59:50.000Z']);
});

test('plays from the `at` parameter, and clears it', async () => {
  jest
    .mocked(useLocalSearchParams)
    .mockReturnValue({ at: '2027-01-08T09:59:50.000Z' });

  await renderReplay();

  expect(await getRequestedTimes()).toEqual(['2027-01-08T09:59:50.000Z']);
  expect(router.setParams).toHaveBeenCalledWith({ at: undefined });
});

test.each([
  ['missing', 'No recording on the memory card'],
  ['error', 'The memory card cannot be read'],
] as const)('explains the card state %s', async (card, expected) => {
  await renderReplay({ status: buildStatus({ card }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('says that an empty card has no recording', async () => {
  relay.on(DAYS_ROUTE, { data: { days: [] } });

  await renderReplay();

  expect(screen.getByText('No recording on the memory card')).toBeOnTheScreen();
});

test('says that the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });

  await renderReplay();

  expect(screen.getByText('This phone is offline')).toBeOnTheScreen();
});

test('loads the days on Retry after an error', async () => {
  relay.on(DAYS_ROUTE, {
    status: 500,
    data: { code: 'internal_error', message: '' },
  });
  await renderReplay();
  relay.on(DAYS_ROUTE, { data: { days: ['2027-01-10'] } });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('radio', { name: 'Today' })).toBeOnTheScreen();
});

test('says why another day cannot be shown offline', async () => {
  await renderReplay();
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  fireEvent.press(screen.getByRole('radio', { name: 'Friday 8 January' }));

  expect(screen.getByText('This day needs a connection')).toBeOnTheScreen();
});
