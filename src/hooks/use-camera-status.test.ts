import { renderHook } from '@testing-library/react-native';

import { useClockStore } from '@/stores/clock.store';
import { useConnectionStore } from '@/stores/connection.store';
import {
  changeAppState,
  restartApp,
  serveCamera,
  storeCameras,
} from '@/testing/app';
import {
  buildCamera,
  buildStatus,
  CAMERA_ID,
  DAY_MS,
} from '@/testing/builders';
import { advanceTime } from '@/testing/interactions';
import { mockRelay } from '@/testing/relay';
import { getFakeSocket } from '@/testing/sockets';

import { useCameraStatus, useIsStatusOutdated } from './use-camera-status';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

const MINUTE_MS = 60_000;
const STATUS_ROUTE = `GET /cameras/${CAMERA_ID}/status`;

const renderStatus = () =>
  renderHook(() => ({
    ...useCameraStatus(CAMERA_ID),
    isOutdated: useIsStatusOutdated(CAMERA_ID),
  })).result;

let relay;
beforeEach(async () => {
  relay = mockRelay();
  serveCamera(relay);
  await storeCameras(buildCamera());
  await restartApp();
});

test('stays online for 9 minutes without a report', async () => {
  const result = renderStatus();
  await advanceTime(9 * MINUTE_MS);
  expect(result.current.online).toBe(true);
});

test('turns offline since 10 minutes after the last contact', async () => {
  const result = renderStatus();
  await advanceTime(11 * MINUTE_MS);

  const { online, stateSince, lastSeen } = result.current;
  expect(online).toBe(false);
  expect(Date.parse(stateSince) - Date.parse(lastSeen)).toBe(10 * MINUTE_MS);
});

test.each([
  ['ahead', -DAY_MS],
  ['behind', DAY_MS],
])(
  "follows the relay's clock on a phone that is a day %s",
  async (_, offsetMs) => {
    const relayTime = new Date(Date.now() + offsetMs).toISOString();
    relay.on(STATUS_ROUTE, {
      data: buildStatus({ relayTime, lastSeen: relayTime }),
    });
    await restartApp();
    const result = renderStatus();

    await advanceTime(9 * MINUTE_MS);
    expect(result.current.online).toBe(true);
    await advanceTime(2 * MINUTE_MS);
    expect(result.current.online).toBe(false);
  },
);

test('does not take a slow response for a wrong clock', async () => {
  relay.on(
    STATUS_ROUTE,
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 8000, { data: buildStatus() }),
      ),
  );
  await restartApp();
  await jest.advanceTimersByTimeAsync(8000);
  expect(useClockStore.getState().offsetMs).toBe(0);
});

describe('after an hour without a status', () => {
  beforeEach(() => {
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    relay.on(STATUS_ROUTE, 'timeout');
  });

  test.each([
    ['a restart', restartApp],
    ['a return to the foreground', () => changeAppState('active')],
    ['a lost socket', () => getFakeSocket(CAMERA_ID).refuseConnection()],
    [
      'a lost network',
      () => useConnectionStore.setState({ hasNetwork: false }),
    ],
  ])('is outdated, not offline, after %s', async (_, interrupt) => {
    await interrupt();
    const result = renderStatus();
    await advanceTime(0);
    expect(result.current).toMatchObject({ online: true, isOutdated: true });
  });
});
