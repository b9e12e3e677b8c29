import { AppState, type AppStateStatus } from 'react-native';

import { saveCameras } from '@/actions/cameras';
import { startApp } from '@/actions/startup';
import type { Passage } from '@/api/types';
import { writeDeviceToken } from '@/services/credentials.service';
import type { Camera } from '@/stores/cameras.store';

import { buildDetection, buildStatus, CAMERA_ID } from './builders';
import type { MockRelay } from './relay';
import { resetStores } from './stores';

/** The cache loads one day per timer. */
const CACHE_LOAD_DURATION_MS = 50;

let stopApp: (() => void) | undefined;

afterEach(() => stopApp?.());

/** Runs every pending promise callback. Requires fake timers. */
export const flushPromises = (): Promise<void> =>
  jest.advanceTimersByTimeAsync(0);

/** Stores cameras and their tokens as an earlier run of the app would have. */
export const storeCameras = async (...cameras: Camera[]): Promise<void> => {
  await Promise.all(
    cameras.map(({ id }) => writeDeviceToken(id, `token-${id}`)),
  );
  await saveCameras(cameras);
};

/** Starts the app from storage alone, and waits for its first refresh. Requires fake timers. */
export const restartApp = async (): Promise<void> => {
  stopApp?.();
  resetStores();
  stopApp = await startApp();
  await jest.advanceTimersByTimeAsync(CACHE_LOAD_DURATION_MS);
};

/** Reports a change of `AppState` to every listener added in this test. */
export const changeAppState = (state: AppStateStatus): void =>
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener(state));

/** Answers every request of a camera's refresh. */
export const serveCamera = (
  relay: MockRelay,
  cameraId = CAMERA_ID,
  passages: Passage[] = [],
): void => {
  const path = `/cameras/${cameraId}`;
  relay.on(`GET ${path}/status`, () => ({ data: buildStatus({ cameraId }) }));
  relay.on(`GET ${path}/detection`, { data: buildDetection({ cameraId }) });
  relay.on(`GET ${path}/passages`, {
    data: { passages, nextCursor: null, nextSince: passages.length },
  });
  relay.on(`GET ${path}/viewing`, { data: { secondsByDay: {} } });
  relay.on(`GET ${path}/links`, { data: [] });
  relay.on(`PUT ${path}/push`, { status: 204 });
  relay.on(`DELETE ${path}/push`, { status: 204 });
};
