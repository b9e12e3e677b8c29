import { CAMERA_ID } from '@/testing/builders';
import {
  buildLiveSession,
  getDeleteRoute,
  grantLiveSessions,
  LIVE_ROUTE,
  SESSION_DURATION_MS,
} from '@/testing/live';
import { buildErrorReply, deferReply, mockRelay } from '@/testing/relay';
import { seedCamera } from '@/testing/stores';

import {
  FRAME_TIMEOUT_MS,
  LiveController,
  RECONNECT_DELAY_MS,
  RECONNECT_TIMEOUT_MS,
  RESUME_TIMEOUT_MS,
  STALL_TIMEOUT_MS,
} from './live';

let relay;
let controller;

const getState = () => controller.store.getState();

const playFor = async (durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    await jest.advanceTimersByTimeAsync(250);
    controller.handleProgress();
  }
};

const startPlaying = async () => {
  controller.start();
  await playFor(1000);
};

beforeEach(() => {
  jest.useFakeTimers();
  seedCamera();
  relay = mockRelay();
  grantLiveSessions(relay);
  controller = new LiveController(CAMERA_ID);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('connecting', () => {
  test('is not playing before the position advances', async () => {
    controller.start();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getState()).toMatchObject({
      phase: 'connecting',
      session: { id: 'session-1' },
    });
  });

  test('fails with the error of a refused request', async () => {
    relay.on(LIVE_ROUTE, buildErrorReply(504, 'camera_unreachable'));

    controller.start();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({
      phase: 'failed',
      error: { code: 'camera_unreachable' },
    });
  });

  test('ends a session that is granted after the viewer left', async () => {
    const reply = deferReply();
    relay.on(LIVE_ROUTE, reply.handler);
    controller.start();

    controller.suspend();
    reply.resolve({ data: buildLiveSession('late') });
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().session).toBeUndefined();
    expect(relay.getRequests(getDeleteRoute('late'))).toHaveLength(1);
  });
});

test('waits for Retry after a failure, also on a return to the foreground', async () => {
  relay.on(LIVE_ROUTE, buildErrorReply(504, 'camera_unreachable'));
  controller.start();
  await jest.advanceTimersByTimeAsync(0);

  controller.suspend();
  controller.resume();

  expect(getState().phase).toBe('failed');
});

test('gives the new player time to load after a pause', async () => {
  await startPlaying();
  void controller.pause();

  controller.unpause();
  await jest.advanceTimersByTimeAsync(RESUME_TIMEOUT_MS - 1);

  expect(getState().phase).toBe('resuming');
});

describe('a broken stream', () => {
  beforeEach(startPlaying);

  test('stops counting as playing once frames stop', async () => {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(getState().phase).toBe('reconnecting');
  });

  test('keeps its session when frames return', async () => {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    await playFor(FRAME_TIMEOUT_MS);

    expect(getState()).toMatchObject({
      phase: 'playing',
      session: { id: 'session-1' },
    });
  });

  test('replaces a session that delivers no frame', async () => {
    await jest.advanceTimersByTimeAsync(FRAME_TIMEOUT_MS);

    expect(getState().session.id).toBe('session-2');
    expect(relay.getRequests(getDeleteRoute('session-1'))).toHaveLength(1);
  });

  test('repeats a refused request while reconnecting', async () => {
    relay.on(LIVE_ROUTE, buildErrorReply(504, 'camera_unreachable'));
    controller.handlePlayerError();
    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

    grantLiveSessions(relay);
    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);
    await playFor(1000);

    expect(getState().phase).toBe('playing');
  });

  test('fails, and sends no further request, after the reconnect timeout', async () => {
    await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

    expect(getState()).toMatchObject({ phase: 'failed', session: undefined });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('expiry', () => {
  beforeEach(startPlaying);

  test('ends the session after five minutes', async () => {
    await playFor(SESSION_DURATION_MS);

    expect(getState()).toMatchObject({ phase: 'expired', session: undefined });
  });

  test('is not extended by a reconnect', async () => {
    await jest.advanceTimersByTimeAsync(FRAME_TIMEOUT_MS);
    await playFor(SESSION_DURATION_MS - FRAME_TIMEOUT_MS);

    expect(getState().phase).toBe('expired');
  });

  test('is not extended by a loss of connection', async () => {
    await playFor(SESSION_DURATION_MS / 2);

    controller.suspend();
    controller.resume();
    await playFor(SESSION_DURATION_MS / 2);

    expect(getState().phase).toBe('expired');
  });

  test('opens no session when it passed while suspended', async () => {
    controller.suspend();
    await jest.advanceTimersByTimeAsync(SESSION_DURATION_MS);

    controller.resume();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().phase).toBe('expired');
    expect(relay.getRequests(LIVE_ROUTE)).toHaveLength(1);
  });

  test('is not undone by a return to the foreground', async () => {
    await playFor(SESSION_DURATION_MS);

    controller.suspend();
    controller.resume();

    expect(getState().phase).toBe('expired');
  });
});
