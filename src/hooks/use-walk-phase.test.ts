import { act, renderHook } from '@testing-library/react-native';

import { storePassages } from '@/actions/passage-cache';
import { restartWalkCountdown } from '@/actions/setup';
import { WALK_TIMEOUT_MS } from '@/helpers/setup-phases';
import { useClockStore } from '@/stores/clock.store';
import { changeAppState, serveCamera } from '@/testing/app';
import { buildPassage, CAMERA_ID, getPastTime } from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { seedSetup } from '@/testing/setup-state';
import { seedCamera } from '@/testing/stores';

import { useSetup } from './use-setup';
import { useWalkPhase, WALK_SYNC_INTERVAL_MS } from './use-walk-phase';

jest.useFakeTimers();

let view;
const getPhase = () => view.result.current;
const receivePassage = async (ageMs) => {
  const passage = buildPassage({ at: getPastTime(ageMs) });
  await act(() => storePassages(CAMERA_ID, [passage]));
  return passage;
};

beforeEach(() => {
  mockRelay();
  seedCamera({ passages: [buildPassage({ at: getPastTime(3_600_000) })] });
  seedSetup('walk');
  view = renderHook(() => useWalkPhase(CAMERA_ID, useSetup(CAMERA_ID)));
});

test('counts down from 5 minutes', async () => {
  await advanceTime(48_000);
  expect(getPhase()).toEqual({ name: 'waiting', remainingMs: 252_000 });
});

test('is right at once after time in the background', () => {
  jest.setSystemTime(Date.now() + 240_000);
  act(() => changeAppState('active'));
  expect(getPhase().remainingMs).toBe(60_000);
});

test("is not moved by a correction of the relay's clock offset", () => {
  act(() => useClockStore.setState({ offsetMs: 3_600_000 }));
  expect(getPhase().remainingMs).toBe(WALK_TIMEOUT_MS);
});

test('times out after 5 minutes', async () => {
  await advanceTime(WALK_TIMEOUT_MS);
  expect(getPhase().name).toBe('timed-out');
});

test('waits 5 further minutes after Retry', async () => {
  await advanceTime(WALK_TIMEOUT_MS);
  act(() => restartWalkCountdown(CAMERA_ID));
  expect(getPhase()).toEqual({ name: 'waiting', remainingMs: WALK_TIMEOUT_MS });
});

test('succeeds with the first passage, and keeps it when another follows', async () => {
  await advanceTime(10_000);
  const passage = await receivePassage(5000);
  await receivePassage(0);
  expect(getPhase()).toEqual({ name: 'succeeded', passage });
});

test('ignores a late upload of a passage captured before the step began', async () => {
  await advanceTime(10_000);
  await receivePassage(10_001);
  expect(getPhase().name).toBe('waiting');
});

test('succeeds with a passage whose event was missed', async () => {
  await advanceTime(10_000);
  const passage = buildPassage({ at: getPastTime(5000) });
  serveCamera(mockRelay(), CAMERA_ID, [passage]);
  await advanceTime(WALK_SYNC_INTERVAL_MS);
  expect(getPhase()).toEqual({ name: 'succeeded', passage });
});

test("succeeds on a phone 10 minutes ahead that learns the relay's time only during the step", async () => {
  act(() => useClockStore.setState({ offsetMs: -600_000 }));
  await receivePassage(600_000);
  expect(getPhase().name).toBe('succeeded');
});

test('succeeds with a passage that arrives after the timeout', async () => {
  await advanceTime(WALK_TIMEOUT_MS);
  await receivePassage(60_000);
  expect(getPhase().name).toBe('succeeded');
});
