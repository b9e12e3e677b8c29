import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import { LiveUploader } from '../dev/camera/media/live-uploader';
import { ReplayUploader } from '../dev/camera/media/replay-uploader';

interface Uplink {
  live: LiveUploader;
  replay: ReplayUploader;
  fileNames: string[];
  /** The status of the first response for a file name. Every other response is 204. */
  failures: Map<string, number>;
}

const test = base.extend<{ uplink: Uplink }>({
  uplink: async ({}, use) => {
    const fileNames: string[] = [];
    const failures = new Map<string, number>();
    const server = createServer((request, response) => {
      const fileName = path.basename(request.url ?? '');
      const status = failures.get(fileName) ?? 204;
      failures.delete(fileName);
      fileNames.push(fileName);
      request.resume().on('end', () => response.writeHead(status).end());
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const options = {
      uplinkUrl: `http://127.0.0.1:${port}`,
      cameraToken: 'token',
      site: 'north',
    } as const;
    const [live, replay] = [
      new LiveUploader(options),
      new ReplayUploader(options),
    ];
    await use({ live, replay, fileNames, failures });
    live.stopAll();
    replay.stopAll();
    server.close();
  },
});

test('a failed live upload is repeated', async ({
  uplink: { live, fileNames, failures },
}) => {
  failures.set('1.m4s', 503);

  live.start('stream');

  await expect.poll(() => fileNames.slice(4, 6)).toEqual(['1.m4s', '3.m4s']);
});

test('a 410 ends the live upload', async ({ uplink: { live, failures } }) => {
  failures.set('0.m4s', 410);

  live.start('stream');

  await expect.poll(() => live.isStreaming).toBe(false);
});

test('replay read-ahead follows the first two chunks, in order', async ({
  uplink: { replay, fileNames },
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
