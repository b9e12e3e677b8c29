import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import {
  expect,
  getVisibleText,
  linkCamera,
  openLiveView,
  test,
  type TestCamera,
} from './support';
import {
  holdTalkButton,
  installToneMicrophone,
  isMicrophoneOpen,
  measureFrequency,
  readCapturedSamples,
  TONE_FREQUENCY_HZ,
} from './support/microphone';

/** Links `camera`, and opens its live view with the microphone granted. */
const prepareToSpeak = async (page: Page, camera: TestCamera) => {
  await installToneMicrophone(page);
  await linkCamera(page, camera);
  await openLiveView(page);
};

/** Holds the button until the camera has received a second of audio, and keeps it held. */
const startSpeaking = async (page: Page, camera: TestCamera) => {
  await holdTalkButton(page);
  await expect
    .poll(async () => (await camera.getSnapshot()).talkDurationMs)
    .toBeGreaterThanOrEqual(1000);
};

const waitForUtterance = async (camera: TestCamera) => {
  await expect
    .poll(async () => (await camera.getSnapshot()).utterances)
    .toHaveLength(1);
  const { utterances } = await camera.getSnapshot();
  return camera.readUtterance(utterances[0]!);
};

test("streams the microphone's audio to the camera while the button is held @acceptance", async ({
  page,
  camera,
}) => {
  await prepareToSpeak(page, camera);

  await startSpeaking(page, camera);
  await page.mouse.up();

  const frequency = measureFrequency(await waitForUtterance(camera));
  expect(Math.abs(frequency - TONE_FREQUENCY_HZ)).toBeLessThan(15);
  await expect.poll(() => isMicrophoneOpen(page)).toBe(false);
});

test('delivers every captured sample in order when the grant takes 500 ms', async ({
  page,
  camera,
}) => {
  await page.routeWebSocket(/socket\.io/, (phone) => {
    const relay = phone.connectToServer();
    relay.onMessage(async (message) => {
      await sleep(500);
      phone.send(message);
    });
  });
  await prepareToSpeak(page, camera);

  await startSpeaking(page, camera);
  await page.mouse.up();

  const { samples } = await waitForUtterance(camera);
  expect(samples).toEqual(Int16Array.from(await readCapturedSamples(page)));
});

test('refuses a second speaker until the first phone disconnects', async ({
  page,
  camera,
  createPhone,
}) => {
  const firstPhone = await createPhone();
  await prepareToSpeak(firstPhone, camera);
  await prepareToSpeak(page, camera);
  await startSpeaking(firstPhone, camera);

  await holdTalkButton(page);

  await expect(
    getVisibleText(page, 'Someone is already speaking'),
  ).toBeVisible();
  await page.mouse.up();

  await firstPhone.close();
  await waitForUtterance(camera);
  await startSpeaking(page, camera);

  await expect(getVisibleText(page, 'Speaking…')).toBeVisible();
});

test('disables the button and offers the system settings when the microphone is denied', async ({
  page,
  camera,
}) => {
  await linkCamera(page, camera);
  await page.evaluate(() =>
    localStorage.setItem('dev.permission.microphone.answer', 'blocked'),
  );
  await page.getByRole('button', { name: 'Watch live' }).click();

  await holdTalkButton(page);
  await page.mouse.up();

  await expect(
    page.getByRole('button', { name: 'Hold to speak' }),
  ).toBeDisabled();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(
    getVisibleText(page, 'A phone opens its system settings here'),
  ).toBeVisible();
});
