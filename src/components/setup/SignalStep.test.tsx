import { act, fireEvent, screen } from '@testing-library/react-native';

import { useConnectionStore } from '@/stores/connection.store';
import { statusStore } from '@/stores/status.store';
import { buildStatus, CAMERA_ID, getPastTime } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { renderScreen } from '@/testing/render';
import { seedCamera } from '@/testing/stores';

import { SignalStep } from './SignalStep';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const PROBE_ROUTE = `POST /cameras/${CAMERA_ID}/signal-probe`;
const TIMEOUT_MS = 3 * 60_000;

const buildReport = (signal, ageMs = 0) =>
  buildStatus({ signal, reportedAt: getPastTime(ageMs) });

const openStep = async (status) => {
  const relay = mockRelay();
  relay.on(PROBE_ROUTE, { status: 202 });
  relay.on(
    `GET /cameras/${CAMERA_ID}/status`,
    status ? { data: status } : { status: 204 },
  );
  const onContinue = jest.fn();
  await renderScreen(
    <SignalStep
      camera={seedCamera({ status })}
      onContinue={onContinue}
      onLeave={jest.fn()}
    />,
  );
  return { onContinue };
};

const receiveReport = (signal) =>
  act(() => statusStore.setValue(CAMERA_ID, buildReport(signal)));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 17, 48) });
});

test.each([
  ['good', 'Good signal', 'Continue'],
  ['fair', 'Fair signal', 'Continue'],
  ['weak', 'Weak signal', 'Continue anyway'],
  ['none', 'No signal', 'Continue anyway'],
])('shows %s as “%s” and goes on with “%s”', async (signal, title, label) => {
  const { onContinue } = await openStep(buildReport(signal));

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(onContinue).toHaveBeenCalledTimes(1);
});

test('advises moving the camera when it has no signal', async () => {
  await openStep(buildReport('none'));

  expect(
    screen.getByText('Move the camera to another spot.'),
  ).toBeOnTheScreen();
});

test('warns what a weak signal will cost', async () => {
  await openStep(buildReport('weak'));

  expect(screen.getByText('Live video may freeze')).toBeOnTheScreen();
});

test('counts the reading’s age', async () => {
  await openStep(buildReport('good'));

  await advanceTime(4000);

  expect(screen.getByText('Measured by the camera 4 s ago')).toBeOnTheScreen();
});

test('does not show a stale reading as current', async () => {
  await openStep(buildReport('good', 45_000));

  expect(screen.queryByText('Good signal')).toBeNull();
  expect(
    screen.getByText('Last reading: good signal, 45 s ago'),
  ).toBeOnTheScreen();
});

test('counts down while it waits for the first report', async () => {
  await openStep(null);

  await advanceTime(20_000);

  expect(screen.getByText('Waiting for the camera…')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('2:40');
});

describe('after 3 minutes without a report', () => {
  test('says what to check', async () => {
    await openStep(null);

    await advanceTime(TIMEOUT_MS);

    expect(screen.getByText('Camera not reachable')).toBeOnTheScreen();
    expect(screen.getByText('Is it switched on?')).toBeOnTheScreen();
  });

  test('waits again on Retry', async () => {
    await openStep(null);
    await advanceTime(TIMEOUT_MS);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime();

    expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  });

  test('recovers on a late report', async () => {
    await openStep(null);
    await advanceTime(TIMEOUT_MS);

    receiveReport('fair');

    expect(screen.getByText('Fair signal')).toBeOnTheScreen();
  });
});

test('does not blame the camera while the phone is offline', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await openStep(null);

  await advanceTime(TIMEOUT_MS);

  expect(screen.getByText('Your phone is offline')).toBeOnTheScreen();
});
