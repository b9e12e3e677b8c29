import { flushPromises } from '@/testing/app';
import { CAMERA_ID } from '@/testing/builders';
import { buildErrorReply, deferReply, mockRelay } from '@/testing/relay';
import { REPLAY_ROUTE, serveReplay } from '@/testing/replay';
import { seedCamera } from '@/testing/stores';

import {
  BUFFERING_DELAY_MS,
  MAX_PAUSE_MS,
  ReplayController,
  STREAM_TIMEOUT_MS,
} from './replay';

jest.useFakeTimers();

const RECORDINGS = [
  ['2027-01-08T08:00:00Z', '2027-01-08T12:00:37Z'],
  ['2027-01-08T23:00:00Z', '2027-01-09T00:30:00Z'],
];
const getTime = (clock, day = '08') => Date.parse(`2027-01-${day}T${clock}Z`);

let relay;
let controller;
const getState = () => controller.store.getState();

const runCommand = async (command, ...values) => {
  controller[command](...values);
  await flushPromises();
};
const startPlayback = async (clock, day) => {
  await runCommand('playFrom', getTime(clock, day));
  controller.handleProgress(0.25);
};

beforeEach(() => {
  relay = mockRelay();
  serveReplay(relay, RECORDINGS);
  seedCamera();
  controller = new ReplayController(CAMERA_ID);
});
afterEach(() => controller.suspend());

test('fetches nothing for a cued position', async () => {
  await runCommand('cue', getTime('09:30:00'));
  expect(relay.requests).toEqual([]);
});

test('plays from a cued position', async () => {
  controller.cue(getTime('09:30:00'));
  await runCommand('play');
  expect(relay.requests[0].data).toEqual({ at: '2027-01-08T09:30:00.000Z' });
});

test('is loading until the picture advances', async () => {
  await runCommand('playFrom', getTime('09:30:00'));
  await jest.advanceTimersByTimeAsync(BUFFERING_DELAY_MS);
  expect(getState().phase).toBe('loading');
});

test('gives the wall-clock time of the picture', async () => {
  await startPlayback('09:30:00');
  controller.handleProgress(12.75);
  expect(getState()).toMatchObject({
    phase: 'playing',
    position: getTime('09:30:12'),
  });
});

test('ignores the response to an earlier seek', async () => {
  const reply = deferReply();
  relay.on(REPLAY_ROUTE, reply.handler);
  await runCommand('playFrom', getTime('09:00:00'));
  serveReplay(relay, RECORDINGS);
  controller.playFrom(getTime('10:00:00'));

  reply.resolve({
    data: { streamUrl: '/earlier', start: '2027-01-08T09:00:00Z' },
  });
  await flushPromises();

  expect(getState().stream.start).toBe('2027-01-08T10:00:00.000Z');
});

test('sends one request at a time, since each ends the stream of the one before', async () => {
  const reply = deferReply();
  relay.on(REPLAY_ROUTE, reply.handler);
  for (const clock of ['09:00:00', '10:00:00', '11:00:00'])
    await runCommand('playFrom', getTime(clock));
  expect(relay.requests).toHaveLength(1);

  serveReplay(relay, RECORDINGS);
  reply.resolve('timeout');
  await flushPromises();
  expect(relay.requests.map(({ data }) => data.at.slice(11, 16))).toEqual([
    '09:00',
    '11:00',
  ]);
});

describe('the edges of a recording', () => {
  test('plays the next recording for a seek to second 50 of one that ends at second 37', async () => {
    await startPlayback('12:00:50');
    expect(getState().position).toBe(getTime('23:00:00'));
  });

  test.each([
    ['the hour limit', '09:30:00', getTime('10:30:00')],
    ['a gap', '12:00:00', getTime('23:00:00')],
    ['midnight', '23:00:00', getTime('00:00:00', '09')],
  ])('continues across %s', async (_, clock, expectedPosition) => {
    await startPlayback(clock);
    await runCommand('handleEnd');
    controller.handleProgress(0.25);
    expect(getState()).toMatchObject({
      phase: 'playing',
      position: expectedPosition,
    });
  });

  test('stays playing while the next recording loads within the buffering delay', async () => {
    await startPlayback('12:00:00');
    await runCommand('handleEnd');
    await jest.advanceTimersByTimeAsync(BUFFERING_DELAY_MS - 1);
    expect(getState().phase).toBe('playing');
  });

  test('counts the buffering delay from the end of the previous recording', async () => {
    await startPlayback('12:00:00');
    const reply = deferReply();
    relay.on(REPLAY_ROUTE, reply.handler);
    await runCommand('handleEnd');

    await jest.advanceTimersByTimeAsync(BUFFERING_DELAY_MS / 2);
    reply.resolve({ data: { streamUrl: '/next', start: RECORDINGS[1][0] } });
    await jest.advanceTimersByTimeAsync(BUFFERING_DELAY_MS / 2);

    expect(getState().phase).toBe('buffering');
  });

  test('ends after the last recording', async () => {
    await startPlayback('00:29:00', '09');
    await runCommand('handleEnd');
    expect(getState()).toMatchObject({
      phase: 'ended',
      position: getTime('00:30:00', '09'),
    });
  });
});

describe('pause', () => {
  test('resumes the same stream', async () => {
    await startPlayback('09:30:00');
    controller.pause();
    await jest.advanceTimersByTimeAsync(MAX_PAUSE_MS);
    await runCommand('play');
    expect(relay.requests).toHaveLength(1);
  });

  test('resumes with a new stream once the relay may have ended the old one', async () => {
    await startPlayback('09:30:00');
    controller.handleProgress(20);
    controller.pause();
    await jest.advanceTimersByTimeAsync(MAX_PAUSE_MS + 1);
    await runCommand('play');
    expect(relay.requests[1].data.at).toBe('2027-01-08T09:30:20.000Z');
  });

  test('cancels a stream that is still being requested', async () => {
    controller.playFrom(getTime('09:30:00'));
    await runCommand('pause');
    expect(getState()).toMatchObject({ phase: 'paused', stream: undefined });
  });

  test('fetches nothing when the paused stream breaks', async () => {
    await startPlayback('09:30:00');
    controller.pause();
    await runCommand('handlePlayerError');
    expect(relay.requests).toHaveLength(1);
  });
});

describe('a broken stream', () => {
  test('shows as buffering when frames stop', async () => {
    await startPlayback('09:30:00');
    await jest.advanceTimersByTimeAsync(BUFFERING_DELAY_MS);
    expect(getState().phase).toBe('buffering');
  });

  test('is replaced at the same position', async () => {
    await startPlayback('09:30:00');
    controller.handleProgress(20);
    await runCommand('handlePlayerError');
    expect(relay.requests[1].data.at).toBe('2027-01-08T09:30:20.000Z');
  });

  test('fails when its replacement does not play either', async () => {
    await startPlayback('09:30:00');
    await jest.advanceTimersByTimeAsync(10 * STREAM_TIMEOUT_MS);
    expect(getState().phase).toBe('failed');
    expect(relay.requests).toHaveLength(2);
  });

  test("fails with the relay's reason", async () => {
    relay.on(REPLAY_ROUTE, buildErrorReply(504, 'camera_unreachable'));
    await runCommand('playFrom', getTime('09:30:00'));
    expect(getState()).toMatchObject({
      phase: 'failed',
      error: { code: 'camera_unreachable' },
    });
  });
});
