import { act, renderHook } from '@testing-library/react-native';

import { PROBE_INTERVAL_MS, retrySignalProbe } from '@/actions/signal-probe';
import { receiveStatusEvent } from '@/actions/status';
import { MAX_READING_AGE_MS, SIGNAL_TIMEOUT_MS } from '@/helpers/setup-phases';
import { useConnectionStore } from '@/stores/connection.store';
import { buildStatus, CAMERA_ID, getPastTime } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { useIsFocused } from '@/testing/router';
import { seedCamera } from '@/testing/stores';

import { useSignalPhase } from './use-signal-phase';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));
jest.useFakeTimers();

const PROBE_ROUTE = `POST /cameras/${CAMERA_ID}/signal-probe`;

let relay;
let view;
const getPhase = () => view.result.current;
const setHasNetwork = (hasNetwork) =>
  act(async () => useConnectionStore.setState({ hasNetwork }));

const receiveReport = (overrides) =>
  act(async () => {
    const status = buildStatus(overrides);
    const offsetMs = Date.parse(status.relayTime) - Date.now();
    relay.on(`GET /cameras/${CAMERA_ID}/status`, () => ({
      data: { ...status, relayTime: getPastTime(-offsetMs) },
    }));
    receiveStatusEvent(CAMERA_ID, status);
    await jest.advanceTimersByTimeAsync(0);
  });

beforeEach(async () => {
  relay = mockRelay();
  relay.on(PROBE_ROUTE, { status: 202 });
  useIsFocused.mockReturnValue(true);
  seedCamera({ status: null });
  view = renderHook(() => useSignalPhase(CAMERA_ID));
  await advanceTime(0);
});

test('waits for just under 3 minutes', async () => {
  await advanceTime(SIGNAL_TIMEOUT_MS - 1000);
  expect(getPhase()).toEqual({ name: 'waiting', remainingMs: 1000 });
});

test('finds the camera unreachable after 3 minutes', async () => {
  await advanceTime(SIGNAL_TIMEOUT_MS);
  expect(getPhase().name).toBe('unreachable');
});

test.each(['none', 'weak', 'fair', 'good'])(
  'shows a report of %s with its age',
  async (signal) => {
    await receiveReport({ signal });
    await advanceTime(4000);
    expect(getPhase()).toEqual({
      name: 'measured',
      reading: { signal, ageMs: 4000 },
    });
  },
);

test('waits again once the reading is stale', async () => {
  await receiveReport({ signal: 'good' });
  await advanceTime(MAX_READING_AGE_MS + 1000);
  expect(getPhase()).toMatchObject({
    name: 'waiting',
    lastReading: { signal: 'good' },
  });
});

test('does not take an old report for a reading because the camera uploaded since', async () => {
  await receiveReport({
    reportedAt: getPastTime(50_000),
    lastSeen: getPastTime(0),
  });
  expect(getPhase().name).toBe('waiting');
});

test('counts the 3 minutes from the last report', async () => {
  await advanceTime(120_000);
  await receiveReport();
  await advanceTime(120_000);
  expect(getPhase()).toMatchObject({ name: 'waiting', remainingMs: 60_000 });
});

test('recovers when a report arrives late', async () => {
  await advanceTime(SIGNAL_TIMEOUT_MS);
  await receiveReport();
  expect(getPhase().name).toBe('measured');
});

test('waits 3 further minutes after Retry', async () => {
  await advanceTime(SIGNAL_TIMEOUT_MS);
  await act(async () => retrySignalProbe(CAMERA_ID));
  expect(getPhase()).toEqual({
    name: 'waiting',
    remainingMs: SIGNAL_TIMEOUT_MS,
  });
});

test('shows the first report on a phone whose clock is an hour ahead', async () => {
  const relayTime = getPastTime(3_600_000);
  await receiveReport({ relayTime, reportedAt: relayTime });
  expect(getPhase()).toMatchObject({ name: 'measured', reading: { ageMs: 0 } });
});

test('tells an offline phone from a silent camera', async () => {
  await setHasNetwork(false);
  await advanceTime(SIGNAL_TIMEOUT_MS);
  expect(getPhase().name).toBe('phone-offline');
});

test('pauses the 3 minutes while the phone is offline', async () => {
  await advanceTime(120_000);
  await setHasNetwork(false);
  await advanceTime(SIGNAL_TIMEOUT_MS);
  await setHasNetwork(true);
  expect(getPhase()).toEqual({ name: 'waiting', remainingMs: 60_000 });
});

test('starts the 3 minutes over when the step is entered again', async () => {
  await advanceTime(120_000);
  view.unmount();
  view = renderHook(() => useSignalPhase(CAMERA_ID));
  await advanceTime(0);
  expect(getPhase()).toEqual({
    name: 'waiting',
    remainingMs: SIGNAL_TIMEOUT_MS,
  });
});

test('renews the probe while the step is open', async () => {
  await advanceTime(2 * PROBE_INTERVAL_MS);
  expect(relay.getRequests(PROBE_ROUTE)).toHaveLength(3);
});

test('stops probing when the screen is hidden', async () => {
  useIsFocused.mockReturnValue(false);
  view.rerender();
  await advanceTime(2 * PROBE_INTERVAL_MS);
  expect(relay.getRequests(PROBE_ROUTE)).toHaveLength(1);
});
