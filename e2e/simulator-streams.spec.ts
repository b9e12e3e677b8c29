import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import { LiveUploader } from '../dev/camera/media/live-uploader';
import { ReplayUploader } from '../dev/camera/media/replay-uploader';
import { StreamClient } from '../dev/camera/media/stream-client';
import { startHttpServer } from '../dev/scripts/http-server';

/** `init.mp4` and segments 0, 1 and 2, which a live stream uploads concurrently. */
const INITIAL_FILE_COUNT = 4;

interface Uplink {
  client: StreamClient;
  /** Of the received uploads, in order of arrival. */
  fileNames: string[];
  /** The status of the first response for a file name. Every other response is 204. */
  failures: Map<string, number>;
}

interface Fixtures {
  uplink: Uplink;
  /** The live uploader's clock, which only the test advances. */
  clock: { timeMs: number };
  live: LiveUploader;
  replay: ReplayUploader;
}

const test = base.extend<Fixtures>({
  uplink: async ({}, use) => {
    const fileNames: string[] = [];
    const failures = new Map<string, number>();
    const server = await startHttpServer((request, response) => {
      const fileName = path.basename(request.url ?? '');
      const status = failures.get(fileName) ?? 204;
      failures.delete(fileName);
      fileNames.push(fileName);
      request.resume().on('end', () => response.writeHead(status).end());
    });
    const client = new StreamClient({
      uplinkUrl: server.url,
      cameraToken: 'token',
      site: 'north',
    });
    await use({ client, fileNames, failures });
    await server.stop();
  },

  clock: ({}, use) => use({ timeMs: Date.now() }),

  live: async ({ uplink, clock }, use) => {
    const live = new LiveUploader(uplink.client, () => clock.timeMs);
    await use(live);
    live.stopAll();
  },

  replay: async ({ uplink }, use) => {
    const replay = new ReplayUploader(uplink.client);
    await use(replay);
    replay.stopAll();
  },
});

const expectUploadsAfterStart = ({ fileNames }: Uplink, expected: string[]) =>
  expect
    .poll(() => fileNames.slice(INITIAL_FILE_COUNT).slice(0, expected.length))
    .toEqual(expected);

test('a failed live upload is repeated', async ({ live, uplink }) => {
  uplink.failures.set('1.m4s', 503);

  live.start('stream');

  await expectUploadsAfterStart(uplink, ['1.m4s', '3.m4s']);
});

test('a 410 ends the live upload', async ({ live, uplink }) => {
  uplink.failures.set('0.m4s', 410);

  live.start('stream');

  expect(live.isStreaming).toBe(true);
  await expect.poll(() => live.isStreaming).toBe(false);
});

test('a live backlog of six segments is uploaded from its start', async ({
  live,
  uplink,
  clock,
}) => {
  live.start('stream');

  clock.timeMs += 6000;

  await expectUploadsAfterStart(uplink, ['3.m4s', '4.m4s', '5.m4s']);
});

test('a live backlog of seven segments is skipped, except its last three', async ({
  live,
  uplink,
  clock,
}) => {
  live.start('stream');

  clock.timeMs += 7000;

  await expectUploadsAfterStart(uplink, ['7.m4s', '8.m4s', '9.m4s']);
});

test('replay read-ahead follows the first two chunks, in order', async ({
  replay,
  uplink: { fileNames },
}) => {
  for (const sequence of [0, 1, 2, 3]) {
    replay.uploadChunk({
      streamId: 'stream',
      sequence,
      start: new Date(sequence * 2000).toISOString(),
      offsetMs: sequence * 2000,
      durationMs: 2000,
    });
  }

  await expect.poll(() => fileNames.slice(3)).toEqual(['2.m4s', '3.m4s']);
  expect(fileNames.slice(0, 3).sort()).toEqual(['0.m4s', '1.m4s', 'init.mp4']);
});
