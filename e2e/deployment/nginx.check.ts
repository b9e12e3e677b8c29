import https from 'node:https';

import axios from 'axios';

import {
  countDecodedImages,
  expect,
  getNotifications,
  linkCamera,
  openLiveView,
} from '../support';
import { holdTalkButton, installToneMicrophone } from '../support/microphone';
import { readPlayback } from '../support/video';
import { test } from './fixtures';

const STREAM_PATH = '/cameras/00000000-0000-4000-8000-000000000000/replay';

const attemptLink = async (
  publicUrl: string,
  localAddress: string,
  forwardedFor: string,
) => {
  const { status } = await axios.post(
    `${publicUrl}/cameras/link`,
    { code: 'ZZZZZZZZZZZZ', name: 'Gate' },
    {
      httpsAgent: new https.Agent({ localAddress }),
      headers: { 'X-Forwarded-For': forwardedFor },
      proxy: false,
      validateStatus: null,
    },
  );
  return status;
};

test('links, notifies, plays live and talks through nginx, which logs no secret', async ({
  page,
  camera,
  nginx,
  secretMonitor,
}) => {
  await installToneMicrophone(page);
  await linkCamera(page, camera);

  await test.step('passage and notification', async () => {
    const passage = await camera.emitPassage({ category: 'person' });
    await expect(getNotifications(page)).toContainText(passage.sentence);
    await expect.poll(() => countDecodedImages(getNotifications(page))).toBe(1);
  });

  await test.step('live', async () => {
    await openLiveView(page);
    await expect
      .poll(async () => (await readPlayback(page)).frameCount)
      .toBeGreaterThan(15);
  });

  await test.step('talk', async () => {
    await holdTalkButton(page);
    await expect
      .poll(async () => (await camera.getSnapshot()).talkDurationMs)
      .toBeGreaterThan(500);
    await page.mouse.up();
  });

  const accessLog = await nginx.readLog('access');
  expect(accessLog).toContain(
    `POST /cameras/${camera.id}/uplink/passages" 201`,
  );
  expect(accessLog).toContain(`GET /cameras/${camera.id}/live/[redacted]" 200`);
  expect(
    secretMonitor.findLeaks(accessLog + (await nginx.readLog('error'))),
  ).toEqual([]);
});

test('logs no stream token while the relay is down', async ({
  backend,
  nginx,
  relay,
}) => {
  await relay.stop();

  const response = await fetch(
    `${backend.publicUrl}${STREAM_PATH}/secret-stream-token/index.m3u8`,
  );

  expect(response.status).toBe(502);
  await expect
    .poll(() => nginx.readLog('access'))
    .toContain(`${STREAM_PATH}/[redacted]" 502`);
  expect(await nginx.readLog('error')).not.toContain('secret-stream-token');
});

test("counts failed link attempts by the client's address, whatever header it sends", async ({
  backend,
}) => {
  const { publicUrl } = backend;

  const statuses = await Promise.all(
    Array.from({ length: 15 }, (_, index) =>
      attemptLink(publicUrl, '127.0.0.2', `127.0.1.${index}`),
    ),
  );

  expect(statuses.filter((status) => status === 404)).toHaveLength(10);
  expect(statuses.filter((status) => status === 429)).toHaveLength(5);
  expect(await attemptLink(publicUrl, '127.0.0.3', '127.0.0.2')).toBe(404);
});

test('passes a passage upload of just under 8 MiB', async ({
  backend,
  camera,
}) => {
  const form = new FormData();
  form.append(
    'metadata',
    JSON.stringify({ id: crypto.randomUUID(), at: new Date() }),
  );
  form.append('photo', new Blob([new Uint8Array(8 * 1024 * 1024 - 1024)]));

  const response = await fetch(
    `${backend.publicUrl}/cameras/${camera.id}/uplink/passages`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${camera.cameraToken}` },
      body: form,
    },
  );

  expect(response.status).toBe(201);
});
