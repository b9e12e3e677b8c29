import { CAMERA_ID } from '@/testing/builders';

import { closeAllSockets, closeSocket, openSocket } from './socket.service';

let mockAttemptTimes = [];

// The real client, over a transport whose every connection is refused.
jest.mock('socket.io-client', () => {
  const actual = jest.requireActual('socket.io-client');
  const { WebSocket } = jest.requireActual('engine.io-client');
  class RefusedTransport extends WebSocket {
    createSocket() {
      mockAttemptTimes.push(Date.now());
      const webSocket = { close: () => {} };
      Promise.resolve().then(() => webSocket.onerror(new Error('refused')));
      return webSocket;
    }
  }
  return {
    io: (url, options) =>
      actual.io(url, { ...options, transports: [RefusedTransport] }),
  };
});
jest.useFakeTimers();

const OUTAGE_DURATION_MS = 120_000;

/** The delays between connection attempts while `Math.random` returns `randomValue`. */
const measureDelays = async (randomValue) => {
  mockAttemptTimes = [];
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  openSocket(CAMERA_ID, 'token');
  await jest.advanceTimersByTimeAsync(OUTAGE_DURATION_MS);
  return mockAttemptTimes
    .slice(1)
    .map((time, index) => time - mockAttemptTimes[index]);
};

afterEach(() => {
  closeAllSockets();
  jest.mocked(Math.random).mockRestore();
});

test('doubles the reconnection delay from 1 s up to 30 s', async () => {
  expect(await measureDelays(0)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test.each([
  [0.875, 563],
  [0.99, 1495],
])(
  'randomizes the first delay: a random value of %d gives %d ms',
  async (randomValue, expectedDelayMs) => {
    const [delayMs] = await measureDelays(randomValue);
    expect(delayMs).toBe(expectedDelayMs);
  },
);

test('stops reconnecting once closed', async () => {
  await measureDelays(0);
  mockAttemptTimes = [];

  closeSocket(CAMERA_ID);
  await jest.advanceTimersByTimeAsync(OUTAGE_DURATION_MS);

  expect(mockAttemptTimes).toEqual([]);
});
