import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { expect, test as base } from '@playwright/test';

import { LiveUploader } from '../dev/camera/media/live-uploader';

interface Uplink {
  uploader: LiveUploader;
  fileNames: string[];
  /** The status of each response in turn; 204 once they run out. */
  statuses: number[];
}

const test = base.extend<{ uplink: Uplink }>({
  uplink: async ({}, use) => {
    const fileNames: string[] = [];
    const statuses: number[] = [];
    const server = createServer((request, response) => {
      fileNames.push(path.basename(request.url ?? ''));
      request
        .resume()
        .on('end', () => response.writeHead(statuses.shift() ?? 204).end());
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const uplinkUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const uploader = new LiveUploader({
      uplinkUrl,
      cameraToken: 'token',
      site: 'north',
    });
    await use({ uploader, fileNames, statuses });
    uploader.stopAll();
    server.close();
  },
});

test('a failed live upload is repeated', async ({
  uplink: { uploader, fileNames, statuses },
}) => {
  statuses.push(503, 204, 503);

  uploader.start('stream');

  await expect
    .poll(() => fileNames.slice(0, 5))
    .toEqual(['init.mp4', 'init.mp4', '0.m4s', '0.m4s', '1.m4s']);
});

test('a 410 ends the live upload', async ({
  uplink: { uploader, fileNames, statuses },
}) => {
  statuses.push(204, 410);

  uploader.start('stream');

  await expect.poll(() => uploader.isStreaming).toBe(false);
  expect(fileNames).toEqual(['init.mp4', '0.m4s']);
});
